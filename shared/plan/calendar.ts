import type { DayMode, Profile } from "@/shared/study/records";
import { daysLeft } from "@/shared/study/today";
import { type Day, weekdayOf } from "@/shared/time/day";
import { tidyMinutes } from "./blocks";

export const FINAL_STRETCH_DAYS = 14;
export const FINAL_STRETCH_REVIEW_SHARE = 2 / 3;

const WEEKLY_MOCK_WEEKS = 8;
const WEEKS_BETWEEN_EARLY_MOCKS = 3;
const MOCK_FREE_LAST_DAYS = 2;

export function weekdayModes({
  weekdays,
}: Pick<Profile, "weekdays">): DayMode[] {
  return weekdays ?? Array<DayMode>(7).fill("full");
}

export function minutesIn(mode: DayMode, dailyMinutes: number): number {
  return mode === "light" ? tidyMinutes(dailyMinutes / 2) : dailyMinutes;
}

/** The plan pauses from the exam day on. */
export function budgetOn(profile: Profile, day: Day): number {
  if (day >= profile.examDate) return 0;
  return minutesIn(
    weekdayModes(profile)[weekdayOf(day)]!,
    profile.dailyMinutes,
  );
}

export function isChosenMockDay(profile: Profile, day: Day): boolean {
  return weekdayModes(profile)[weekdayOf(day)] === "mock";
}

/** Without a mock day of the student's own, the week's last full day is one now and then. */
export function isSuggestedMockDay(profile: Profile, day: Day): boolean {
  const modes = weekdayModes(profile);
  return (
    !modes.includes("mock") &&
    modes.lastIndexOf("full") === weekdayOf(day) &&
    hasSuggestedMock(Math.floor(daysLeft(profile, day) / 7))
  );
}

export function suggestedMocksIn(days: number): number {
  const weeks = days / 7;
  return (
    Math.min(weeks, WEEKLY_MOCK_WEEKS) +
    Math.max(0, weeks - WEEKLY_MOCK_WEEKS) / WEEKS_BETWEEN_EARLY_MOCKS
  );
}

function hasSuggestedMock(weeksLeft: number): boolean {
  return (
    weeksLeft < WEEKLY_MOCK_WEEKS || weeksLeft % WEEKS_BETWEEN_EARLY_MOCKS === 0
  );
}

/** A bad mock on the eve of the exam can only shake the student. */
export function allowsMock(profile: Profile, day: Day): boolean {
  return daysLeft(profile, day) > MOCK_FREE_LAST_DAYS;
}
