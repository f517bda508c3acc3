import type { Paper } from "@/shared/syllabus/types";
import { fitBlock, LONGEST_BLOCK, SHORTEST_BLOCK, tidyMinutes } from "./blocks";
import { allowsMock } from "./calendar";
import type { Lesson } from "./course";
import type { DaySheet } from "./day-sheet";
import { emphasisOn, type Student } from "./student";
import { activityOf } from "./task";

const REVIEW_SHARE = 1 / 3;
const BEGUN_SHARE = 1 / 3;
const MOST_SECTIONS_A_DAY = 2;
const DAYS_BETWEEN_WHOLE_PAPERS = 4;

interface Mock {
  id: string;
  minutes: number;
  questions: number;
  worth: number;
  isWholePaper: boolean;
}

/** A whole paper where it fits, and otherwise timed sections, each with a look at its wrong answers. */
export function addMocks(sheet: DaySheet, minutes: number): void {
  const { student, day } = sheet;
  if (!allowsMock(student.profile, day)) return;
  if (sheet.tasks.some((task) => activityOf(task) === "mock")) return;

  let allowance = minutes;
  for (let count = 0; count < MOST_SECTIONS_A_DAY; count += 1) {
    const room = Math.min(allowance, sheet.room);
    const mock = nextMock(sheet, room);
    if (!mock || room < SHORTEST_BLOCK) return;
    const timed = mock.isWholePaper
      ? mock.minutes
      : Math.min(mock.minutes, room, beforeReview(sheet.room));
    // Only the day's first mock is worth cutting short.
    if (count > 0 && timed < mock.minutes) return;
    addMock(sheet, mock, timed);
    if (mock.isWholePaper) return;
    allowance -= timed;
  }
}

/** The part of the room that leaves time to go over the answers. */
function beforeReview(room: number): number {
  return Math.max(
    SHORTEST_BLOCK,
    room - tidyMinutes((room * REVIEW_SHARE) / (1 + REVIEW_SHARE)),
  );
}

function addMock(sheet: DaySheet, mock: Mock, minutes: number): void {
  const covers = mock.id;
  const questions = Math.round((mock.questions * minutes) / mock.minutes);
  sheet.add({ topicId: null, kind: "practice", covers, minutes, questions });
  if (sheet.isFull) return;
  const review = Math.min(minutes * REVIEW_SHARE, LONGEST_BLOCK);
  sheet.add({
    topicId: null,
    kind: "review",
    covers,
    minutes: fitBlock(review, sheet.room),
  });
}

/** Large and weak sections come round more often. */
function nextMock(sheet: DaySheet, room: number): Mock | undefined {
  const { student, day } = sheet;
  const need = ({ id, worth }: Mock): number =>
    student.ledger.daysUncovered(id, day) * worth;
  return student.track.papers
    .filter((paper, index) => index === 0 || isBegun(student, paper))
    .flatMap((paper) =>
      paper.durationMinutes <= room &&
      student.ledger.daysUncovered(paper.id, day) >= DAYS_BETWEEN_WHOLE_PAPERS
        ? paperMock(paper)
        : sectionMocks(student, paper),
    )
    .filter(({ id }) => !sheet.holds(id))
    .sort((a, b) => need(b) - need(a))[0];
}

/** A second paper is worth sitting once the student has learned a fair part of it. */
function isBegun(
  { course, unfinished, ledger }: Student,
  paper: Paper,
): boolean {
  const subjectIds = new Set(
    paper.sections.flatMap(({ parts }) =>
      parts.map(({ subjectId }) => subjectId),
    ),
  );
  const isOnPaper = ({ subjectId }: Lesson): boolean =>
    subjectIds.has(subjectId);
  const toLearn = unfinished.filter(
    (lesson) => isOnPaper(lesson) && ledger.isLearning(lesson.topicId),
  );
  return (
    toLearn.length <=
    [...course.lessons.values()].filter(isOnPaper).length * (1 - BEGUN_SHARE)
  );
}

function paperMock({ id, durationMinutes, questions }: Paper): Mock {
  return {
    id,
    minutes: durationMinutes,
    questions,
    worth: questions,
    isWholePaper: true,
  };
}

function sectionMocks(student: Student, paper: Paper): Mock[] {
  return paper.sections.map(({ id, questions, parts }) => ({
    id,
    minutes: tidyMinutes((paper.durationMinutes * questions) / paper.questions),
    questions,
    worth: parts.reduce(
      (total, part) =>
        total + part.questions * emphasisOn(student, part.subjectId),
      0,
    ),
    isWholePaper: false,
  }));
}
