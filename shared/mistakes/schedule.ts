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
  const reviews = reviewsOf(added, attempts);
  const lastSeen = reviews.at(-1)?.day ?? added;
  const sinceWrong = reviews.slice(
    reviews.findLastIndex(({ correct }) => !correct) + 1,
  );
  if (sinceWrong.some(({ elapsed }) => elapsed >= MASTERY_DAYS))
    return { lastSeen, due: null };

  let memory = afterMistake;
  for (const { elapsed, correct } of reviews) {
    memory = memoryModel.next_state(
      memory,
      elapsed,
      correct ? Rating.Good : Rating.Again,
    );
  }
  const wait = Math.min(
    memoryModel.next_interval(memory.stability, 0),
    longestWait(lastSeen, examDate),
  );
  return { lastSeen, due: addDays(lastSeen, wait) };
}

interface Review extends Outcome {
  /** Days since the review before. */
  elapsed: number;
}

/** A day is one review, and is right only if every try on it was. */
function reviewsOf(added: Day, attempts: readonly Outcome[]): Review[] {
  const inOrder = attempts
    .filter(({ day }) => day > added)
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  const reviews: Review[] = [];
  for (const { day, correct } of inOrder) {
    const last = reviews.at(-1);
    if (last?.day === day) last.correct &&= correct;
    else
      reviews.push({
        day,
        correct,
        elapsed: daysBetween(last?.day ?? added, day),
      });
  }
  return reviews;
}

/** A question comes back by the eve of the exam. An exam that is over sets no limit. */
function longestWait(from: Day, examDate: Day | null): number {
  if (examDate === null || examDate <= from) return Infinity;
  return Math.max(1, daysBetween(from, examDate) - 1);
}
