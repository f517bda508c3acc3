import {
  filterMistakes,
  isNarrowed,
  type MistakeFilter,
} from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";
import type { Option } from "@/shared/mistakes/records";
import { dailyShare } from "@/shared/mistakes/share";
import { dueQueue, mistakeStates, stateOf } from "@/shared/mistakes/state";
import { summarize } from "@/shared/mistakes/summary";
import type { Day } from "@/shared/time/day";

/** The length of a round that is not today's share. */
const EXTRA_ROUND = 20;
/** Longer than this on one question, and the student has put the phone down. */
const LONGEST_QUESTION_MS = 6 * 60_000;

/** One mistake, or those that a filter finds. With neither, today's share. */
export interface RoundScope extends MistakeFilter {
  mistakeId?: string;
}

export interface RoundAnswer {
  mistakeId: string;
  /** Null where the student graded themself, or gave up. */
  choice: Option | null;
  correct: boolean;
  elapsedMs: number;
}

export function questionsOfRound(
  mistakes: readonly Mistake[],
  scope: RoundScope,
  today: Day,
  dailyMinutes: number,
): Mistake[] {
  if (scope.mistakeId)
    return mistakes.filter(({ id }) => id === scope.mistakeId);
  if (!isNarrowed(scope)) {
    const { left } = dailyShare(summarize(mistakes), today, dailyMinutes);
    return dueQueue(mistakes, today).slice(0, left || EXTRA_ROUND);
  }
  const urgency = (mistake: Mistake): number =>
    mistakeStates.indexOf(stateOf(mistake, today));
  return filterMistakes(mistakes, scope, today)
    .sort(
      (a, b) =>
        urgency(a) - urgency(b) ||
        Date.parse(a.lastSeen) - Date.parse(b.lastSeen),
    )
    .slice(0, EXTRA_ROUND);
}

export function roundMinutes(answers: readonly RoundAnswer[]): number {
  const ms = answers.reduce(
    (sum, { elapsedMs }) =>
      sum + Math.min(Math.max(1, elapsedMs), LONGEST_QUESTION_MS),
    0,
  );
  return Math.ceil(ms / 60_000);
}
