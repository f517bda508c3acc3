import { type Day, daysBetween, weekdayOf } from "@/shared/time/day";
import { DEFAULT_TIMEZONE, type Profile } from "./records";

const SATURDAY = 5;
const TYT_ONLY = "yks.track.tyt";

/** 0 on the exam day, and negative after it. */
export function daysLeft(
  { examDate }: Pick<Profile, "examDate">,
  today: Day,
): number {
  return daysBetween(today, examDate);
}

/** YKS takes a weekend: TYT on Saturday, then AYT and YDT on Sunday. */
export function isExamDay(
  profile: Pick<Profile, "examType" | "track" | "examDate">,
  today: Day,
): boolean {
  const hasSecondDay =
    profile.examType === "YKS" &&
    profile.track !== TYT_ONLY &&
    weekdayOf(profile.examDate) === SATURDAY;
  const left = daysLeft(profile, today);
  return left === 0 || (hasSecondDay && left === -1);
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
