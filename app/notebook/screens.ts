import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";

export type NotebookParams = {
  Page: { pageId: string; questionId?: string };
};

export const notebookScreens: ScreenTable<NotebookParams> = {
  Page: {
    link: "pages/:pageId",
    options: { gestureEnabled: false },
    component: lazyScreen(async () => (await later()).PageScreen),
  },
};
