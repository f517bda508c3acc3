import type { MistakeSummary } from "@/shared/mistakes/summary";
import type { Day } from "@/shared/time/day";

const MINUTES_PER_QUESTION = 1.5;
const LONGEST_SHARE_MINUTES = 60;

export interface DailyShare {
  /** Questions in today's share, solved or not. */
  total: number;
  left: number;
  minutes: number;
}

/** Mistakes take at most a third of the day and at most an hour. The rest wait their turn. */
export function dailyShare(
  { dueByDay, solvedByDay }: MistakeSummary,
  today: Day,
  dailyMinutes: number,
): DailyShare {
  const budget = Math.min(Math.floor(dailyMinutes / 3), LONGEST_SHARE_MINUTES);
  const room = Math.floor(budget / MINUTES_PER_QUESTION);
  const solved = solvedByDay[today] ?? 0;
  const due = Object.entries(dueByDay)
    .filter(([day]) => day <= today)
    .reduce((sum, [, count]) => sum + count, 0);
  const total = Math.min(room, solved + due);
  return {
    total,
    left: Math.max(0, total - solved),
    minutes: minutesFor(total),
  };
}

export function minutesFor(questions: number): number {
  return Math.ceil(questions * MINUTES_PER_QUESTION);
}
