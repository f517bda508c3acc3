import { addDays, daysBetween } from "@/shared/time/day";
import { fitBlock, SHORTEST_BLOCK } from "./blocks";
import { type CourseSubject, type Lesson, stepMinutes } from "./course";
import type { DaySheet } from "./day-sheet";
import { emphasisOn } from "./student";
import { activityOf } from "./task";

export const REVIEW_AFTER_DAYS = 4;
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

/**
 * Goes over topics again: those worth most and unseen longest, one from each
 * subject in turn. Topics that were never studied come last.
 */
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

/** Fills the day with whole subjects' notes and mistakes. Large and weak subjects come round more often. */
export function addRecaps(sheet: DaySheet): void {
  const { student, day } = sheet;
  const need = ({ id, questions }: CourseSubject): number =>
    student.ledger.daysUncovered(id, day) * questions * emphasisOn(student, id);
  const subjects = student.course.subjects
    .filter(({ id }) => !sheet.holds(id))
    .sort((a, b) => need(b) - need(a));
  for (const { id } of subjects) {
    if (sheet.isFull) return;
    sheet.add({
      topicId: null,
      kind: "review",
      covers: id,
      minutes: fitBlock(sheet.room, sheet.room),
    });
  }
}

function revisionOrder(sheet: DaySheet, lessons: readonly Lesson[]): Lesson[] {
  const { student, day } = sheet;
  const taken = new Map<string, number>();
  return lessons
    .map((lesson) => {
      const history = student.ledger.historyOf(lesson.topicId);
      const unseen = history
        ? daysBetween(history.lastDay, day)
        : REVIEW_AFTER_DAYS;
      const need =
        lesson.minutes *
        emphasisOn(student, lesson.subjectId) *
        Math.sqrt(unseen);
      return { lesson, unseen, need, isNew: !history?.learnedOn };
    })
    .filter(({ unseen }) => unseen >= REVIEW_AFTER_DAYS)
    .sort((a, b) => Number(a.isNew) - Number(b.isNew) || b.need - a.need)
    .map((entry) => {
      const round = taken.get(entry.lesson.subjectId) ?? 0;
      taken.set(entry.lesson.subjectId, round + 1);
      return { ...entry, round };
    })
    .sort((a, b) => a.round - b.round)
    .map(({ lesson }) => lesson);
}
