import type { ScreenTable } from "@/app/navigation/screen-table";

export type NotebookParams = Record<never, never>;
export const notebookScreens: ScreenTable<NotebookParams> = {};
