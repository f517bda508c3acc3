import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";
import { HomeScreen } from "@/app/study/home-screen";

export type StudyTabs = { Home: undefined; Topics: undefined };
export const studyTabs: ScreenTable<StudyTabs> = {
  Home: { title: "study:home.title", link: "home", component: HomeScreen },
  Topics: {
    title: "study:topics.title",
    link: "topics",
    component: lazyScreen(async () => (await later()).TopicsScreen),
  },
};

export type OnboardingParams = { Onboarding: undefined };
export const onboardingScreens: ScreenTable<OnboardingParams> = {
  Onboarding: {
    title: "study:settings.title",
    link: "onboarding",
    component: lazyScreen(async () => (await later()).OnboardingScreen),
  },
};

export type StudyParams = {
  Plan: undefined;
  /** `part` says what the student came to change, which is then on top. */
  ExamSettings: { part?: "time" } | undefined;
};
export const studyScreens: ScreenTable<StudyParams> = {
  Plan: {
    title: "study:plan.title",
    link: "plan",
    component: lazyScreen(async () => (await later()).PlanScreen),
  },
  ExamSettings: {
    title: "study:settings.title",
    link: "exam",
    component: lazyScreen(async () => (await later()).ExamSettingsScreen),
  },
};
