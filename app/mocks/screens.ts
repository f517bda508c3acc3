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
    title: "mocks:title",
    link: "mocks",
    component: lazyScreen(async () => (await later()).MockExamsScreen),
  },
  NewMock: {
    title: "mocks:newTitle",
    link: "mocks/new",
    component: lazyScreen(async () => (await later()).NewMockScreen),
  },
  EditMock: {
    title: "mocks:editTitle",
    link: "mocks/:mockId/edit",
    component: lazyScreen(async () => (await later()).EditMockScreen),
  },
  Analysis: {
    title: "mocks:analysis",
    link: "mocks/:mockId",
    component: lazyScreen(async () => (await later()).AnalysisScreen),
  },
};
