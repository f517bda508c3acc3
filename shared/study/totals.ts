import { addDays, type Day, weekStartOf } from "@/shared/time/day";
import type { StudyLog } from "./records";

export interface StudyTotals {
  minutes: number;
  questionsSolved: number;
}

export function totalMinutes(items: readonly { minutes: number }[]): number {
  return items.reduce((total, item) => total + item.minutes, 0);
}

export function totalsOf(logs: readonly StudyLog[]): StudyTotals {
  return {
    minutes: totalMinutes(logs),
    questionsSolved: logs.reduce(
      (total, log) => total + log.questionsSolved,
      0,
    ),
  };
}

export function dayTotals(logs: readonly StudyLog[], day: Day): StudyTotals {
  return totalsOf(logs.filter((log) => log.date === day));
}

/** Monday to Sunday of the week that holds the day. */
export function weekTotals(logs: readonly StudyLog[], day: Day): StudyTotals {
  const monday = weekStartOf(day);
  const sunday = addDays(monday, 6);
  return totalsOf(logs.filter(({ date }) => date >= monday && date <= sunday));
}
