import {
  later,
  lazyScreen,
  type ScreenTable,
} from "@/app/navigation/screen-table";

export type MockParams = {
  MockExams: undefined;
  NewMock: { paper?: string } | undefined;
  EditMock: { mockId: string };
  Analysis: { mockId: string };
};

export const mockScreens: ScreenTable<MockParams> = {
  MockExams: {
    link: "mocks",
    component: lazyScreen(async () => (await later()).MockExamsScreen),
  },
  NewMock: {
    link: "mocks/new",
    component: lazyScreen(async () => (await later()).NewMockScreen),
  },
  EditMock: {
    link: "mocks/:mockId/edit",
    component: lazyScreen(async () => (await later()).EditMockScreen),
  },
  Analysis: {
    link: "mocks/:mockId",
    component: lazyScreen(async () => (await later()).AnalysisScreen),
  },
};
