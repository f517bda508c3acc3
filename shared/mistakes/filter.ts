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
  const fold = cachedFoldFor(mistakes);
  return mistakes.filter(
    (mistake) =>
      (!subjectId || mistake.subjectId === subjectId) &&
      (!topicId || mistake.topicId === topicId) &&
      (!cause || mistake.cause === cause) &&
      (!state || stateOf(mistake, today) === state) &&
      words.every((word) => mentions(mistake, word, fold)),
  );
}

/** Folding thousands of notes on every keystroke would make typing lag. */
const foldedTexts = new WeakMap<object, Map<string, string>>();

function cachedFoldFor(mistakes: readonly Mistake[]): typeof foldText {
  const folded = foldedTexts.get(mistakes) ?? new Map<string, string>();
  foldedTexts.set(mistakes, folded);
  return (text) => {
    if (!folded.has(text)) folded.set(text, foldText(text));
    return folded.get(text)!;
  };
}

function mentions(
  mistake: Mistake,
  word: string,
  fold: typeof foldText,
): boolean {
  const isIn = (text: string | undefined): boolean =>
    !!text && fold(text).includes(word);
  return (
    isIn(mistake.pageTitle) ||
    isIn(mistake.questionText) ||
    isIn(mistake.note) ||
    isIn(mistake.mentorNote) ||
    isIn(findTopic(mistake.topicId ?? "")?.name) ||
    isIn(findSubject(mistake.subjectId ?? "")?.name) ||
    isIn(mistake.pageNumber?.toString()) ||
    isIn(mistake.questionNumber?.toString())
  );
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
