import type { About } from "@/shared/mentor/messages";
import { mockName } from "@/shared/plan/task";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";

export function topicNameOf(about?: About | null): string | undefined {
  const id = about?.type === "mistake" ? null : about?.topicId;
  return id ? findTopic(id)?.name : undefined;
}

/** The subject or the mock exam of a task that has no topic. */
export function coveredBy(about?: About | null): string | undefined {
  const covers = about?.type === "task" ? about.covers : undefined;
  return covers && (findSubject(covers)?.name ?? mockName(covers));
}
