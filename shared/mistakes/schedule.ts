import { fsrs, Rating } from "ts-fsrs";
import type { MistakeAttempt } from "@/shared/mistakes/records";
import { addDays, type Day, daysBetween } from "@/shared/time/day";

/** A right answer after this long shows the method was learnt, not the letter. */
export const MASTERY_DAYS = 7;

const memoryModel = fsrs({ enable_short_term: false });
/** Getting the question wrong in the book is its first review. */
const afterMistake = memoryModel.next_state(null, 0, Rating.Again);

export type Outcome = Pick<MistakeAttempt, "day" | "correct">;

export interface Schedule {
  lastSeen: Day;
  /** Null once the question is mastered. */
  due: Day | null;
}

/** Replays a question's attempts, given in any order, to find when it comes back. */
export function scheduleOf(
  added: Day,
  attempts: readonly Outcome[],
  examDate: Day | null,
): Schedule {
  let memory = afterMistake;
  let lastSeen = added;
  let wait = 1;
  let mastered = false;
  for (const { day, correct } of outcomesByDay(attempts)) {
    const elapsed = daysBetween(lastSeen, day);
    if (elapsed < 1) continue;
    const rating = correct ? Rating.Good : Rating.Again;
    memory = memoryModel.next_state(memory, elapsed, rating);
    wait = memoryModel.next_interval(memory.stability, elapsed);
    mastered = correct && (mastered || elapsed >= MASTERY_DAYS);
    lastSeen = day;
  }
  if (mastered) return { lastSeen, due: null };
  const days = Math.min(wait, longestWait(lastSeen, examDate));
  return { lastSeen, due: addDays(lastSeen, days) };
}

/** A day is one review, and is right only if every try on it was. */
function outcomesByDay(attempts: readonly Outcome[]): Outcome[] {
  const days = new Map<Day, boolean>();
  for (const { day, correct } of attempts) {
    days.set(day, correct && (days.get(day) ?? true));
  }
  return [...days]
    .map(([day, correct]) => ({ day, correct }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** A question comes back by the eve of the exam. An exam that is over sets no limit. */
function longestWait(from: Day, examDate: Day | null): number {
  if (examDate === null || examDate <= from) return Infinity;
  return Math.max(1, daysBetween(from, examDate) - 1);
}
