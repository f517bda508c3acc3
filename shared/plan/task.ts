import type { Task } from "@/shared/study/records";
import { findSubject } from "@/shared/syllabus/syllabus";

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
