import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";

export type ParentParams = { ParentAccess: undefined; ParentPanel: undefined };

export const parentScreens: ScreenTable<ParentParams> = {
  ParentAccess: {
    title: "parents:access.title",
    link: "parent-access",
    component: lazyScreen(async () => (await later()).ParentAccessScreen),
  },
  ParentPanel: {
    title: "parents:panel.title",
    link: "parent",
    component: lazyScreen(async () => (await later()).ParentPanelScreen),
  },
};
