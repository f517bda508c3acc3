import type { Attachment } from "@/lib/mentor/turns";
import { topicNameOf } from "@/shared/mentor/about";
import type { About } from "@/shared/mentor/messages";
import type { ResolvedItem } from "@/shared/mistakes/mistake";
import { coversOn, isCut } from "@/shared/mistakes/picture";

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

/** A mistake's picture with its covers lifted. Null where nothing on it is covered. */
export function uncovered({
  pictures,
  covers,
}: ResolvedItem): Attachment | null {
  const picture = pictures.findLast(
    (each) => coversOn(each, covers).length > 0,
  );
  if (!picture?.fileId) return null;
  const pick = isCut(picture) ? null : { page: 1, box: picture.box };
  return { fileId: picture.fileId, type: "image", pages: 1, pick };
}
