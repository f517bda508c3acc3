import type { Mistake } from "@/shared/mistakes/mistake";
import type { Cause } from "@/shared/mistakes/records";
import { type MistakeState, stateOf } from "@/shared/mistakes/state";
import { findSubject, findTopic } from "@/shared/syllabus/syllabus";
import { foldText } from "@/shared/text/search";
import type { Day } from "@/shared/time/day";

export interface MistakeFilter {
  subjectId?: string;
  topicId?: string;
  cause?: Cause;
  state?: MistakeState;
  query?: string;
}

export function filterMistakes(
  mistakes: readonly Mistake[],
  { subjectId, topicId, cause, state, query = "" }: MistakeFilter,
  today: Day,
): Mistake[] {
  const words = foldText(query).split(" ").filter(Boolean);
  const folded = new Map<string, string>();
  return mistakes.filter(
    (mistake) =>
      (!subjectId || mistake.subjectId === subjectId) &&
      (!topicId || mistake.topicId === topicId) &&
      (!cause || mistake.cause === cause) &&
      (!state || stateOf(mistake, today) === state) &&
      words.every((word) => searchText(mistake, folded).includes(word)),
  );
}

/** Folding thousands of notes on every keystroke would make typing lag. */
const searchTexts = new WeakMap<Mistake, string>();

/** `folded` holds the parts done so far: names and titles repeat, and most notes are empty. */
function searchText(mistake: Mistake, folded: Map<string, string>): string {
  const known = searchTexts.get(mistake);
  if (known !== undefined) return known;
  const { subjectId, topicId } = mistake;
  const parts = [
    (subjectId && findSubject(subjectId)?.name) ?? "",
    (topicId && findTopic(topicId)?.name) ?? "",
    mistake.pageTitle,
    mistake.questionText,
    mistake.note,
    mistake.mentorNote,
  ].map((part) => {
    if (!folded.has(part)) folded.set(part, foldText(part));
    return folded.get(part);
  });
  const text = [mistake.pageNumber, mistake.questionNumber, ...parts].join(" ");
  searchTexts.set(mistake, text);
  return text;
}

export function isNarrowed({
  subjectId,
  topicId,
  cause,
  state,
  query,
}: MistakeFilter): boolean {
  return [subjectId, topicId, cause, state, query?.trim()].some(Boolean);
}
