import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";
import type { RoundScope } from "@/shared/mistakes/round";

export type MistakeTabs = {
  Notebook: { show?: "mistakes" | "pages" } | undefined;
};
export const mistakeTabs: ScreenTable<MistakeTabs> = {
  Notebook: {
    title: "mistakes:tab.title",
    link: "notebook",
    component: lazyScreen(async () => (await later()).NotebookScreen),
  },
};

export type MistakeParams = {
  Mistakes: { subjectId?: string; topicId?: string } | undefined;
  Mistake: { mistakeId: string };
  MistakePicture: { mistakeId: string; tool?: "zoom" | "cover" };
  SolveAgain: RoundScope | undefined;
};
export const mistakeScreens: ScreenTable<MistakeParams> = {
  Mistakes: {
    title: "mistakes:title",
    link: "mistakes",
    component: lazyScreen(async () => (await later()).MistakesScreen),
  },
  Mistake: {
    title: "mistakes:question",
    link: "mistakes/:mistakeId",
    component: lazyScreen(async () => (await later()).MistakeScreen),
  },
  MistakePicture: {
    title: "mistakes:question",
    link: "mistakes/:mistakeId/picture",
    component: lazyScreen(async () => (await later()).PictureScreen),
    options: { gestureEnabled: false },
  },
  SolveAgain: {
    title: "mistakes:solve.title",
    link: "solve",
    component: lazyScreen(async () => (await later()).SolveScreen),
    options: { gestureEnabled: false },
  },
};
