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
  return mistakes.filter(
    (mistake) =>
      (!subjectId || mistake.subjectId === subjectId) &&
      (!topicId || mistake.topicId === topicId) &&
      (!cause || mistake.cause === cause) &&
      (!state || stateOf(mistake, today) === state) &&
      words.every((word) => searchText(mistake).includes(word)),
  );
}

/** Folding thousands of notes on every keystroke would make typing lag. */
const searchTexts = new WeakMap<Mistake, string>();

function searchText(mistake: Mistake): string {
  const known = searchTexts.get(mistake);
  if (known !== undefined) return known;
  const text = foldText(
    [
      mistake.subjectId && findSubject(mistake.subjectId)?.name,
      mistake.topicId && findTopic(mistake.topicId)?.name,
      mistake.pageTitle,
      mistake.pageNumber,
      mistake.questionNumber,
      mistake.questionText,
      mistake.note,
      mistake.mentorNote,
    ].join(" "),
  );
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
