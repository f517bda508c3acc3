import { type Day, daysBetween } from "@/shared/time/day";
import { DEFAULT_TIMEZONE, type Profile } from "./records";

/** 0 on the exam day, and negative after it. */
export function daysLeft(
  { examDate }: Pick<Profile, "examDate">,
  today: Day,
): number {
  return daysBetween(today, examDate);
}

/** The student's calendar day, for the server. A device uses its own clock, with `localDay`. */
export function todayFor(
  { timezone }: Pick<Profile, "timezone">,
  now: Date | number,
): Day {
  try {
    return dayIn(timezone, now);
  } catch {
    // A phone can name a zone that is newer than the server's time zone data.
    return dayIn(DEFAULT_TIMEZONE, now);
  }
}

function dayIn(timeZone: string, now: Date | number): Day {
  // Swedish writes dates as YYYY-MM-DD.
  return new Date(now).toLocaleDateString("sv-SE", { timeZone });
}
