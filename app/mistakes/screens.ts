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
    link: "mistakes",
    component: lazyScreen(async () => (await later()).MistakesScreen),
  },
  Mistake: {
    link: "mistakes/:mistakeId",
    component: lazyScreen(async () => (await later()).MistakeScreen),
  },
  MistakePicture: {
    link: "mistakes/:mistakeId/picture",
    component: lazyScreen(async () => (await later()).PictureScreen),
    options: { gestureEnabled: false },
  },
  SolveAgain: {
    link: "solve",
    component: lazyScreen(async () => (await later()).SolveScreen),
    options: { gestureEnabled: false },
  },
};
