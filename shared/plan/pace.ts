import { MAX_DAILY_MINUTES } from "@/shared/study/records";
import { daysLeft } from "@/shared/study/today";
import { addDays, type Day } from "@/shared/time/day";
import {
  FINAL_STRETCH_DAYS,
  FINAL_STRETCH_REVIEW_SHARE,
  minutesIn,
  suggestedMocksIn,
  weekdayModes,
} from "./calendar";
import { type Lesson, STEP_SHARE, STEPS } from "./course";
import type { Ledger } from "./ledger";
import type { Student } from "./student";

const SHALLOWEST = 0.6;
const DEEPEST = 2;
/** Where it takes no hurry, topics end this long before the exam, to leave weeks of mock exams. */
const MOCK_SEASON_DAYS = 42;
/** Blocks are rounded up and days get missed, so a part of the time is not counted on. */
const DEPENDABLE_SHARE = 0.9;
const ADVICE_STEP_MINUTES = 15;

export type Pace =
  | { fits: true }
  | {
      fits: false;
      /** Null when even the longest day would not do. */
      neededDailyMinutes: number | null;
    };

/** Whether the remaining topics fit before the exam, and if not, what daily time would. */
export function paceOf(student: Student, day: Day): Pace {
  const needed = remainingMinutes(student) * SHALLOWEST;
  const { dailyMinutes } = student.profile;
  if (timeForTopics(student, day, dailyMinutes) >= needed)
    return { fits: true };

  const first =
    dailyMinutes - (dailyMinutes % ADVICE_STEP_MINUTES) + ADVICE_STEP_MINUTES;
  for (
    let minutes = first;
    minutes <= MAX_DAILY_MINUTES;
    minutes += ADVICE_STEP_MINUTES
  ) {
    if (timeForTopics(student, day, minutes) >= needed)
      return { fits: false, neededDailyMinutes: minutes };
  }
  return { fits: false, neededDailyMinutes: null };
}

/** How much of its unhurried time each topic can have, for all of them to fit. */
export function depthOn(student: Student, day: Day): number {
  const needed = Math.max(1, remainingMinutes(student));
  const depthFrom = (start: Day): number =>
    timeForTopics(student, start, student.profile.dailyMinutes) / needed;
  const toEndEarly = Math.min(
    DEEPEST,
    depthFrom(addDays(day, MOCK_SEASON_DAYS - FINAL_STRETCH_DAYS)),
  );
  return Math.max(SHALLOWEST, Math.min(1, depthFrom(day)), toEndEarly);
}

/** The part of a topic's steps that is still to do, from 0 to 1. */
export function shareLeft(ledger: Ledger, { topicId }: Lesson): number {
  const ended = ledger.historyOf(topicId)?.ended;
  if (!ended) return 1;
  return STEPS.reduce(
    (total, step) => total + (ended[step] ? 0 : STEP_SHARE[step]),
    0,
  );
}

function remainingMinutes({ unfinished, ledger }: Student): number {
  return unfinished.reduce(
    (total, lesson) => total + lesson.minutes * shareLeft(ledger, lesson),
    0,
  );
}

/** The minutes before the exam that mock exams, mistakes and the final review leave. */
function timeForTopics(
  { profile, mistakeMinutes }: Student,
  day: Day,
  dailyMinutes: number,
): number {
  const modes = weekdayModes(profile);
  const perWeek = modes
    .filter((mode) => mode !== "mock")
    .reduce(
      (total, mode) =>
        total + Math.max(0, minutesIn(mode, dailyMinutes) - mistakeMinutes),
      0,
    );

  const days = Math.max(0, daysLeft(profile, day));
  const reviewDays =
    Math.min(days, FINAL_STRETCH_DAYS) * FINAL_STRETCH_REVIEW_SHARE;
  const mockDays = modes.includes("mock") ? 0 : suggestedMocksIn(days);
  return (perWeek / 7) * (days - reviewDays - mockDays) * DEPENDABLE_SHARE;
}
