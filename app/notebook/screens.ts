import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";

export type NotebookParams = {
  /** `paper` opens a page that is saved only with its first change. */
  Page: { pageId: string; questionId?: string; paper?: "blank" };
};

export const notebookScreens: ScreenTable<NotebookParams> = {
  Page: {
    title: "notebook:page.title",
    link: "pages/:pageId",
    options: { gestureEnabled: false },
    component: lazyScreen(async () => (await later()).PageScreen),
  },
};
