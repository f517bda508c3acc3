import { lazyScreen, type ScreenTable } from "@/app/navigation/screen-table";

export type MockParams = {
  MockExams: undefined;
  NewMock: { paper?: string } | undefined;
  EditMock: { mockId: string };
  Analysis: { mockId: string };
};

export const mockScreens: ScreenTable<MockParams> = {
  MockExams: {
    link: "mocks",
    component: lazyScreen(
      async () => (await import("./mock-exams-screen")).MockExamsScreen,
    ),
  },
  NewMock: {
    link: "mocks/new",
    component: lazyScreen(
      async () => (await import("./mock-entry-screen")).NewMockScreen,
    ),
  },
  EditMock: {
    link: "mocks/:mockId/edit",
    component: lazyScreen(
      async () => (await import("./mock-entry-screen")).EditMockScreen,
    ),
  },
  Analysis: {
    link: "mocks/:mockId",
    component: lazyScreen(
      async () => (await import("./analysis-screen")).AnalysisScreen,
    ),
  },
};
