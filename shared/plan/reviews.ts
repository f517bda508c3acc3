import { totalMinutes } from "@/shared/study/totals";
import { addDays, type Day, daysBetween } from "@/shared/time/day";
import { fitBlock, SHORTEST_BLOCK, tidyMinutes } from "./blocks";
import { FINAL_STRETCH_REVIEW_SHARE } from "./calendar";
import { type CourseSubject, type Lesson, stepMinutes } from "./course";
import type { DaySheet } from "./day-sheet";
import { paceOf } from "./pace";
import { emphasisOn } from "./student";
import { activityOf } from "./task";

const REVIEW_AFTER_DAYS = 4;
const REVISION_MINUTES = 30;

export function addMistakeShare(sheet: DaySheet): void {
  const minutes = Math.min(sheet.student.mistakeMinutes, sheet.room);
  if (
    minutes > 0 &&
    !sheet.tasks.some((task) => activityOf(task) === "mistakes")
  ) {
    sheet.add({ topicId: null, kind: "review", minutes });
  }
}

/** Closes topics that were practised some days ago, oldest first. What does not fit waits. */
export function addDueReviews(sheet: DaySheet, minutes: number): void {
  const { unfinished, ledger } = sheet.student;
  const learnedOn = ({ topicId }: Lesson): string =>
    ledger.historyOf(topicId)!.learnedOn!;
  const latest = addDays(sheet.day, -REVIEW_AFTER_DAYS);
  const due = unfinished
    .filter(
      (lesson) =>
        ledger.nextStep(lesson.topicId) === "review" &&
        learnedOn(lesson) <= latest,
    )
    .sort((a, b) => daysBetween(learnedOn(b), learnedOn(a)));

  let room = Math.min(minutes, sheet.room);
  for (const lesson of due) {
    if (room < SHORTEST_BLOCK) return;
    const block = fitBlock(
      Math.min(stepMinutes(lesson, "review", sheet.depth), room),
      sheet.room,
    );
    sheet.add({
      topicId: lesson.topicId,
      kind: "review",
      minutes: block,
      endsStep: true,
    });
    room -= block;
  }
}

/** Goes over topics again: those worth most and unseen longest, one from each subject in turn. */
export function addRevision(
  sheet: DaySheet,
  lessons: readonly Lesson[],
  minutes: number,
): void {
  let room = Math.min(minutes, sheet.room);
  if (room < SHORTEST_BLOCK) return;
  for (const { topicId } of revisionOrder(sheet, lessons)) {
    const block = fitBlock(REVISION_MINUTES, room);
    sheet.add({ topicId, kind: "review", minutes: block });
    room -= block;
    if (room < SHORTEST_BLOCK) return;
  }
}

/** Goes over whole subjects' notes and mistakes. Large and weak subjects come round more often. */
export function addRecaps(sheet: DaySheet, minutes: number): void {
  const { student, day } = sheet;
  const need = ({ id, questions }: CourseSubject): number =>
    student.ledger.daysUncovered(id, day) * questions * emphasisOn(student, id);
  const subjects = student.course.subjects
    .filter(({ id }) => !sheet.holds(id))
    .sort((a, b) => need(b) - need(a));
  let room = Math.min(minutes, sheet.room);
  // A long day of an exam with few subjects goes round them twice.
  for (const { id } of [...subjects, ...subjects]) {
    if (room < SHORTEST_BLOCK) return;
    const block = fitBlock(room, sheet.room);
    sheet.add({ topicId: null, kind: "review", covers: id, minutes: block });
    room -= block;
  }
}

/** Gives review its share of a day in the final stretch. */
export function addFinalReview(sheet: DaySheet): void {
  const share = tidyMinutes(sheet.budget * FINAL_STRETCH_REVIEW_SHARE);
  const owed = (): number => {
    const planned = totalMinutes(
      sheet.tasks.filter(({ kind }) => kind === "review"),
    );
    return Math.max(
      share - planned,
      planned < sheet.budget / 2 ? SHORTEST_BLOCK : 0,
    );
  };
  addDueReviews(sheet, owed());
  addRevision(sheet, finalReviewTopics(sheet), owed());
  addRecaps(sheet, owed());
}

/** What was learned, and a quick look at what there will be no time to learn. */
function finalReviewTopics({ student, day }: DaySheet): Lesson[] {
  const { fits } = paceOf(student, day);
  const hasNextTopic = new Set<string>();
  return student.unfinished.filter(({ topicId, subjectId }) => {
    if (!student.ledger.isLearning(topicId)) return true;
    const isNext = !hasNextTopic.has(subjectId);
    hasNextTopic.add(subjectId);
    return !fits && !isNext;
  });
}

function revisionOrder(
  { student, day }: DaySheet,
  lessons: readonly Lesson[],
): Lesson[] {
  // Hundreds of topics share a few dozen dates, and reading a date is the slow part.
  const ages: Record<Day, number> = {};
  const entries = lessons
    .map((lesson) => {
      const history = student.ledger.historyOf(lesson.topicId);
      const unseen = history
        ? (ages[history.lastDay] ??= daysBetween(history.lastDay, day))
        : REVIEW_AFTER_DAYS;
      const need =
        lesson.minutes *
        emphasisOn(student, lesson.subjectId) *
        Math.sqrt(unseen);
      return { lesson, unseen, need, round: 0 };
    })
    .filter(({ unseen }) => unseen >= REVIEW_AFTER_DAYS)
    .sort((a, b) => b.need - a.need);

  const taken = new Map<string, number>();
  for (const entry of entries) {
    entry.round = taken.get(entry.lesson.subjectId) ?? 0;
    taken.set(entry.lesson.subjectId, entry.round + 1);
  }
  return entries.sort((a, b) => a.round - b.round).map(({ lesson }) => lesson);
}
