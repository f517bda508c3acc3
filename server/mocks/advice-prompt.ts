import {
  compareMock,
  historyOf,
  type SectionResult,
} from "@/shared/mocks/comparison";
import { subjectRatios, weakSubjects } from "@/shared/mocks/weakness";
import { findPaper, trackOf } from "@/shared/syllabus/syllabus";
import type { Stored } from "@/shared/sync/kinds";
import type { Language } from "@/shared/text/language";

export function adviceInstructions(language: Language): string {
  return [
    `You are a warm, honest exam coach. Write advice on a student's mock exam, in ${language === "tr" ? 'Turkish, addressing them as "sen"' : "English"}.`,
    "Use only the findings given. The student already sees every figure, so state no nets, scores or percentages.",
    "Begin with one sentence on what went well. Then give up to three bullet points, weakest section first, each with one concrete thing to do this week.",
    "Keep it under 120 words.",
  ].join("\n");
}

function direction(change: number | null): string {
  if (change === null) return "nothing earlier to compare with";
  return change > 0
    ? "up on the last mock"
    : change < 0
      ? "down on the last mock"
      : "same as the last mock";
}

function describe({ name, weak, change }: SectionResult): string {
  return `- ${name}: ${weak ? "weak" : "strong"}; ${direction(change)}`;
}

/** The comparison in words. The model gets no figures, so it cannot misquote one. */
export function findingsOn(
  mock: Stored<"mockExam">,
  all: Stored<"mockExam">[],
  track: string | null,
  finished: ReadonlySet<string>,
): string {
  const { change, sections } = compareMock(mock, all);
  const weak = weakSubjects(
    trackOf({ examType: mock.examType, track }),
    subjectRatios(mock.examType, historyOf(mock, all)),
    finished,
  );
  return [
    `Exam: ${mock.examType}, paper: ${findPaper(mock.paper)?.name}. Total net: ${direction(change)}.`,
    "Sections, weakest first:",
    ...sections.sort((a, b) => a.ratio - b.ratio).map(describe),
    ...weak.map(
      ({ subject, topics }) =>
        `Topics to start with in ${subject.name}: ${topics.map(({ name }) => name).join("; ")}`,
    ),
  ].join("\n");
}
