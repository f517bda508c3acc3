import { GROUP_SEPARATOR } from "@/shared/sync/groups";
import { type Day, weekStartOf } from "@/shared/time/day";

/** A student has one profile, under this id. */
export const PROFILE_ID = "profile";

/** An id in the group of the day's week. */
export function idInWeek(day: Day, key: string): string {
  return `${weekStartOf(day)}${GROUP_SEPARATOR}${key}`;
}
