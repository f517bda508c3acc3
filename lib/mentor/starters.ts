import type { About } from "@/shared/mentor/messages";
import { findTopic } from "@/shared/syllabus/syllabus";

const STARTERS = {
  anything: ["today", "weak", "explain", "net", "quiz", "focus"],
  attachment: ["together", "where", "slip"],
  mistake: ["together", "why", "where"],
  study: ["teach", "example", "traps"],
  practice: ["practise", "example", "traps"],
  review: ["summary", "practise", "traps"],
  untitledTask: ["approach", "weak"],
} as const;

export type Starter = (typeof STARTERS)[keyof typeof STARTERS][number];

export function topicNameOf(
  about: { topicId: string | null } | About | undefined,
): string | undefined {
  const id = about && "topicId" in about ? about.topicId : null;
  return id ? findTopic(id)?.name : undefined;
}

/** First messages that fit what the chat is about. */
export function startersFor(
  about: About | undefined,
  hasAttachment: boolean,
): readonly Starter[] {
  if (hasAttachment) return STARTERS.attachment;
  if (!about) return STARTERS.anything;
  if (about.type === "mistake") return STARTERS.mistake;
  if (!topicNameOf(about)) return STARTERS.untitledTask;
  return STARTERS[about.type === "task" ? about.kind : "study"];
}
