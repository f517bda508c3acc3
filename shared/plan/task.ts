import type { Task } from "@/shared/study/records";
import {
  findPaper,
  findSection,
  findSubject,
} from "@/shared/syllabus/syllabus";
import type { Paper } from "@/shared/syllabus/types";

/** A task before it is given to a plan. */
export type PlannedTask = Omit<Task, "planId"> & { id: string };

/** What a task asks for, apart from when. */
export type Work = Omit<Task, "planId" | "date" | "position">;

export type Activity = "topic" | "mock" | "mockReview" | "recap" | "mistakes";

export function activityOf({ topicId, kind, covers }: Work): Activity {
  if (topicId !== null) return "topic";
  if (kind === "practice") return "mock";
  if (covers === undefined) return "mistakes";
  return findSubject(covers) ? "recap" : "mockReview";
}

/** The paper that a mock exam is, or is a section of. */
export function paperOf(covers: string): Paper | undefined {
  return (
    findPaper(covers) ?? findPaper(covers.slice(0, covers.lastIndexOf(".")))
  );
}

/** "TYT" for a whole paper, and "TYT Türkçe" for a section. */
export function mockName(covers: string): string {
  const paper = paperOf(covers)?.name ?? "";
  const section = findSection(covers)?.name;
  if (!section) return paper;
  return paper.includes(section) ? section : `${paper} ${section}`;
}

/** Round counts that span what a student solves in this many minutes. */
export function likelyQuestionCounts(minutes: number): number[] {
  const step = minutes > 30 ? 10 : 5;
  return [1, 2, 3, 4, 5].map((times) => times * step);
}
