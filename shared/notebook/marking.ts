import type { Box } from "@/shared/geometry/box";
import {
  idsOf,
  isBlock,
  type PageQuestion,
  type SavedMark,
} from "@/shared/notebook/questions";
import type { QuestionMark } from "@/shared/notebook/records";

/** Null fields delete the mark. */
export interface MarkWrite {
  id: string;
  fields: QuestionMark | null;
}

/** Changes every mark of the question alike, so that no twin contradicts it. */
function change(
  question: PageQuestion,
  marks: readonly SavedMark[],
  changes: Partial<QuestionMark>,
): MarkWrite[] {
  const own = marks.filter(
    ({ id, state }) => state !== "removed" && idsOf(question).includes(id),
  );
  // A block moves as the student writes on, so its mark holds the box.
  const first: SavedMark = {
    id: question.id,
    pin: null,
    box: isBlock(question) ? question.box : null,
    state: "plain",
  };
  return (own.length > 0 ? own : [first]).map(({ id, pin, box, state }) => ({
    id,
    fields: { pin, box, state, ...changes },
  }));
}

export function toggleWrong(
  question: PageQuestion,
  marks: readonly SavedMark[],
): MarkWrite[] {
  if (!question.isWrong) return change(question, marks, { state: "wrong" });
  if (!question.box || isBlock(question))
    return [{ id: question.id, fields: null }];
  return change(question, marks, { state: "plain" });
}

export function resizeQuestion(
  question: PageQuestion,
  marks: readonly SavedMark[],
  box: Box,
): MarkWrite[] {
  return change(question, marks, question.box ? { box } : { box, pin: null });
}

export function removeQuestion(
  question: PageQuestion,
  marks: readonly SavedMark[],
): MarkWrite[] {
  const wasOffered = isBlock(question) || question.isFound;
  // Only a box that the app would offer again needs a record of its removal.
  return wasOffered
    ? change(question, marks, { state: "removed" })
    : [{ id: question.id, fields: null }];
}
