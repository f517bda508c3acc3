import { lazyScreen, type ScreenTable } from "@/app/navigation/screen-table";
import { HomeScreen } from "@/app/study/home-screen";

export type StudyTabs = { Home: undefined; Topics: undefined };
export const studyTabs: ScreenTable<StudyTabs> = {
  Home: { link: "home", component: HomeScreen },
  Topics: {
    link: "topics",
    component: lazyScreen(
      async () => (await import("./topics-screen")).TopicsScreen,
    ),
  },
};

export type OnboardingParams = { Onboarding: undefined };
export const onboardingScreens: ScreenTable<OnboardingParams> = {
  Onboarding: {
    link: "onboarding",
    component: lazyScreen(
      async () => (await import("./onboarding-screen")).OnboardingScreen,
    ),
  },
};

export type StudyParams = Record<never, never>;
export const studyScreens: ScreenTable<StudyParams> = {};
