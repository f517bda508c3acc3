import { addDays, type Day } from "@/shared/time/day";
import type { StudyLog } from "./records";

export const STREAK_MINUTES = 15;

export interface Streak {
  streak: number;
  lastStudyDate: Day | null;
}

/** A day counts if a task is done or 15 minutes are logged. The streak is 0 once a whole day is missed. */
export function streakOf(logs: readonly StudyLog[], today: Day): Streak {
  const counted = countedDays(logs, today);
  let streak = 0;
  let day = counted.has(today) ? today : addDays(today, -1);
  while (counted.has(day)) {
    streak += 1;
    day = addDays(day, -1);
  }
  return { streak, lastStudyDate: [...counted].sort().at(-1) ?? null };
}

function countedDays(logs: readonly StudyLog[], today: Day): Set<Day> {
  const minutesOn = new Map<Day, number>();
  const counted = new Set<Day>();
  for (const log of logs) {
    if (log.date > today) continue;
    const minutes = (minutesOn.get(log.date) ?? 0) + log.minutes;
    minutesOn.set(log.date, minutes);
    if (log.task || minutes >= STREAK_MINUTES) counted.add(log.date);
  }
  return counted;
}
