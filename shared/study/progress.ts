import { findSubject } from "@/shared/syllabus/syllabus";
import type { Topic } from "@/shared/syllabus/types";
import type { TopicProgress } from "./records";

export interface Completion {
  finished: number;
  total: number;
  /** Rounded down, so that 100 means all of them. */
  percent: number;
}

export function finishedTopicIds(
  progress: readonly TopicProgress[],
): Set<string> {
  return new Set(
    progress.filter(({ finished }) => finished).map(({ topicId }) => topicId),
  );
}

export function completionOf(
  topics: readonly Topic[],
  finishedIds: ReadonlySet<string>,
): Completion {
  const finished = topics.filter(({ id }) => finishedIds.has(id)).length;
  const total = topics.length;
  return { finished, total, percent: Math.floor((finished * 100) / total) };
}

/** The ids of this topic and those before it in its subject, as far as they are unfinished. */
export function unfinishedUpTo(
  { subjectId, order }: Topic,
  finishedIds: ReadonlySet<string>,
): string[] {
  return findSubject(subjectId)!
    .topics.slice(0, order + 1)
    .map(({ id }) => id)
    .filter((id) => !finishedIds.has(id));
}
