import { lazyScreen, type ScreenTable } from "@/app/navigation/screen-table";

export type MistakeTabs = { Notebook: undefined };
export const mistakeTabs: ScreenTable<MistakeTabs> = {
  Notebook: {
    link: "notebook",
    component: lazyScreen(
      async () => (await import("./notebook-screen")).NotebookScreen,
    ),
  },
};

export type MistakeParams = Record<never, never>;
export const mistakeScreens: ScreenTable<MistakeParams> = {};
