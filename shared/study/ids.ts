import { type Day, weekStartOf } from "@/shared/time/day";

/** An id in the group of the day's week. */
export function idInWeek(day: Day, key: string): string {
  return `${weekStartOf(day)}~${key}`;
}
