import type { Database } from "@/server/database/database";
import type { Handler } from "@/server/http/implement";
import { analysisOf } from "@/server/mocks/analyses";
import { documentHandlers } from "@/server/sync/documents/document";
import { netScore, totalNet } from "@/shared/mocks/net";
import type { MockExam } from "@/shared/mocks/records";
import { examOf } from "@/shared/syllabus/syllabus";
import type { Paper } from "@/shared/syllabus/types";
import { recordRoutes } from "@/shared/sync/record-routes";
import { foldText, searchFor } from "@/shared/text/search";

/** By id, by name, or by words that only one name has, as "Matematik" finds "Temel Matematik". */
function named<Item extends { id: string; name: string }>(
  items: Item[],
  text: string,
): Item | undefined {
  const exact = items.find(
    ({ id, name }) => id === text || foldText(name) === foldText(text),
  );
  const partial = items.filter(({ name }) => searchFor(text)(name));
  return exact ?? (partial.length === 1 ? partial[0] : undefined);
}

function sectionId({ sections }: Paper, text: string): string | undefined {
  const parts = sections.flatMap((section) => section.parts);
  return (named(sections, text) ?? named(parts, text))?.id;
}

/** Puts ids in place of names. A mock that names no paper is of the first that has all its sections. */
function withIds(mock: Partial<MockExam>): Partial<MockExam> {
  const { examType, sections = [] } = mock;
  const papers = examType ? examOf(examType).papers : [];
  const paper = mock.paper
    ? named(papers, mock.paper)
    : (papers.find((candidate) =>
        sections.every(({ section }) => sectionId(candidate, section)),
      ) ?? papers[0]);
  if (!paper) return mock;
  return {
    ...mock,
    paper: paper.id,
    sections: sections.map((entry) => ({
      ...entry,
      section: sectionId(paper, entry.section) ?? entry.section,
    })),
  };
}

export function mockExamHandlers(db: Database): Handler[] {
  return documentHandlers(db, {
    kind: "mockExam",
    routes: recordRoutes.mockExam,
    show: async (mock, { db, userId, now }) => ({
      ...mock,
      ...(await analysisOf(db, userId, mock, now)),
      totalNet: totalNet(mock),
      sections: mock.sections.map((section) => ({
        ...section,
        mockExamId: mock.id,
        net: netScore(mock.examType, section),
      })),
    }),
    async split(given, stored, { id, now }) {
      const isOtherExam = given.examType && given.examType !== stored?.examType;
      const paper = isOtherExam ? undefined : stored?.paper;
      return [
        {
          kind: "mockExam",
          id,
          fields: withIds({
            ...(stored ?? { createdAt: new Date(now).toISOString() }),
            paper,
            ...given,
          }),
        },
      ];
    },
  });
}
