import { lazyScreen, type ScreenTable } from "@/app/navigation/screen-table";

export type MentorTabs = { Mentor: undefined };
export const mentorTabs: ScreenTable<MentorTabs> = {
  Mentor: {
    link: "mentor",
    component: lazyScreen(
      async () => (await import("./mentor-screen")).MentorScreen,
    ),
  },
};

export type MentorParams = Record<never, never>;
export const mentorScreens: ScreenTable<MentorParams> = {};
