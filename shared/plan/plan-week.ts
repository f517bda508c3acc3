import { daysLeft } from "@/shared/study/today";
import { type Day, weekOf } from "@/shared/time/day";
import { tidyMinutes } from "./blocks";
import {
  FINAL_STRETCH_DAYS,
  FINAL_STRETCH_REVIEW_SHARE,
  isChosenMockDay,
  isSuggestedMockDay,
} from "./calendar";
import { DaySheet } from "./day-sheet";
import { addLessons, addPulledTopics, minutesToMix } from "./lessons";
import { addMocks } from "./mocks";
import {
  addDueReviews,
  addFinalReview,
  addMistakeShare,
  addRecaps,
  addRevision,
} from "./reviews";
import { type PlanInput, ratioOf, studentOf } from "./student";
import { activityOf, type PlannedTask } from "./task";

const DUE_REVIEW_SHARE = 1 / 3;
const STUDY_DAYS_BEFORE_FIRST_MOCK = 7;

/** What today already holds. */
export interface StartedDay {
  /** These stay, and their logs are among the input's. */
  done: readonly PlannedTask[];
  /** These stay as far as they fit, unless their topic has been ticked. */
  pending: readonly PlannedTask[];
}

const NOT_STARTED: StartedDay = { done: [], pending: [] };

/** The tasks from today to Sunday. */
export function planWeek(
  input: PlanInput,
  started = NOT_STARTED,
): PlannedTask[] {
  const student = studentOf(input);
  const isPlanned = (day: Day): boolean =>
    day >= input.today && day < input.profile.examDate;
  return weekOf(input.today)
    .filter(isPlanned)
    .flatMap((day) => {
      const { done, pending } = day === input.today ? started : NOT_STARTED;
      const sheet = new DaySheet(student, day, done);
      fillDay(sheet, pending);
      return inDayOrder(sheet);
    });
}

function fillDay(sheet: DaySheet, pending: readonly PlannedTask[]): void {
  const { profile, unfinished, ledger } = sheet.student;
  const isFinalStretch = daysLeft(profile, sheet.day) <= FINAL_STRETCH_DAYS;

  addMistakeShare(sheet);
  addPulledTopics(sheet);
  keepPending(sheet, pending);
  if (isMockDay(sheet)) addMocks(sheet, sheet.room);

  if (isFinalStretch) addFinalReview(sheet);
  else addDueReviews(sheet, timeForDueReviews(sheet));
  addLessons(sheet);
  if (sheet.isFull) return;

  // Nothing new is left to learn.
  addMocks(
    sheet,
    isFinalStretch
      ? Math.floor(sheet.budget * (1 - FINAL_STRETCH_REVIEW_SHARE))
      : sheet.room,
  );
  addDueReviews(sheet, sheet.room);
  const closed = unfinished.filter(
    ({ topicId }) => ledger.nextStep(topicId) === null,
  );
  addRevision(sheet, closed, sheet.room);
  addRecaps(sheet, sheet.room);
}

function timeForDueReviews(sheet: DaySheet): number {
  return Math.min(
    tidyMinutes(sheet.room * DUE_REVIEW_SHARE),
    sheet.room - minutesToMix(sheet),
  );
}

function keepPending(sheet: DaySheet, pending: readonly PlannedTask[]): void {
  const unfinished = new Set(
    sheet.student.unfinished.map(({ topicId }) => topicId),
  );
  const valid = pending.filter((task) =>
    task.topicId
      ? unfinished.has(task.topicId) &&
        !sheet.tasks.some(({ id }) => id === task.id)
      : activityOf(task) !== "mistakes",
  );
  for (const task of valid) {
    if (task.minutes > sheet.room) return;
    sheet.keep(task);
  }
}

function isMockDay({ student: { profile, ledger }, day }: DaySheet): boolean {
  if (isChosenMockDay(profile, day)) return true;
  return (
    isSuggestedMockDay(profile, day) &&
    ledger.studyDaysBefore(day, STUDY_DAYS_BEFORE_FIRST_MOCK).length ===
      STUDY_DAYS_BEFORE_FIRST_MOCK
  );
}

/** A mock exam while the mind is fresh; then topics by weakness and syllabus order; then the rest. */
function inDayOrder(sheet: DaySheet): PlannedTask[] {
  const { student } = sheet;
  const subjectIds = student.course.subjects
    .map(({ id }) => id)
    .sort((a, b) => ratioOf(student, a) - ratioOf(student, b));
  const rank = (task: PlannedTask): number => {
    if (activityOf(task) === "mistakes") return subjectIds.length;
    return subjectIds.indexOf(sheet.subjectOf(task) ?? task.covers ?? "");
  };
  return sheet.tasks
    .map((task) => ({ task, rank: rank(task) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ task }, position) => ({ ...task, position }));
}
