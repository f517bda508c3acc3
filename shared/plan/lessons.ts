import { addDays } from "@/shared/time/day";
import { fitBlock, LONGEST_BLOCK, SHORTEST_BLOCK, tidyMinutes } from "./blocks";
import { type Lesson, stepMinutes } from "./course";
import type { DaySheet } from "./day-sheet";
import { emphasisOn } from "./student";
import { type SubjectQueue, subjectsByTurn } from "./subject-queues";

/** The minutes from which a day takes a second subject, a third, and so on. */
const ANOTHER_SUBJECT_FROM = [60, 120, 195, 255, 315];
const MIXED_DAY_MINUTES = 90;
const TWO_BLOCKS = 2 * SHORTEST_BLOCK;
const LONGEST_STUB = 30;
const PULL_LASTS_DAYS = 7;

/** Shares the rest of the day among the subjects whose turn it is. */
export function addLessons(sheet: DaySheet): void {
  if (sheet.isFull) return;
  const { queues, count } = lineUp(sheet);
  const weights = queues
    .slice(0, count)
    .map(({ subject }) => emphasisOn(sheet.student, subject.id));
  weights.forEach((weight, turn) => {
    const later = weights.slice(turn + 1);
    const share =
      (sheet.room * weight) /
      later.reduce((total, other) => total + other, weight);
    const most = sheet.room - later.length * SHORTEST_BLOCK;
    const minutes =
      later.length > 0 ? Math.min(tidySitting(share), most - (most % 5)) : most;
    addSitting(sheet, queues[turn]!, minutes);
  });
  // Subjects that ran out of topics leave their time to the others.
  for (const queue of [...queues.slice(count), ...queues])
    addSitting(sheet, queue, sheet.room);
}

/** Topics that the student pulled ahead get a block on the first day with room. */
export function addPulledTopics(sheet: DaySheet): void {
  const { unfinished, pulledOn, ledger } = sheet.student;
  const since = addDays(sheet.day, -PULL_LASTS_DAYS);
  const waiting = unfinished.filter(({ topicId }) => {
    const day = pulledOn.get(topicId);
    return (
      day !== undefined &&
      day > since &&
      day > (ledger.historyOf(topicId)?.lastDay ?? "")
    );
  });
  for (const lesson of waiting) {
    if (sheet.isFull) return;
    const share = tidyMinutes(
      sheet.budget / Math.max(subjectsIn(sheet.budget), waiting.length),
    );
    addBlock(
      sheet,
      lesson,
      fitBlock(Math.min(share, LONGEST_BLOCK), sheet.room),
    );
  }
}

/** What a day must keep for lessons, to hold two subjects if it is long enough for them. */
export function minutesToMix({ budget }: DaySheet): number {
  return budget >= MIXED_DAY_MINUTES ? TWO_BLOCKS : 0;
}

/** Past one block it grows by half hours, so that its second block is no stub. */
function tidySitting(minutes: number): number {
  return minutes > LONGEST_BLOCK
    ? Math.round(minutes / LONGEST_STUB) * LONGEST_STUB
    : tidyMinutes(minutes);
}

function subjectsIn(minutes: number): number {
  return 1 + ANOTHER_SUBJECT_FROM.filter((from) => minutes >= from).length;
}

/** The subjects in turn, and how many of them share the day. A long day gets a second subject. */
function lineUp(sheet: DaySheet): { queues: SubjectQueue[]; count: number } {
  const queues = subjectsByTurn(sheet);
  const count = subjectsIn(sheet.room);
  const held = new Set(
    sheet.tasks.flatMap((task) => sheet.subjectOf(task) ?? []),
  );
  if (count > 1 || held.size > 1 || sheet.budget < MIXED_DAY_MINUTES)
    return { queues, count };
  if (sheet.room >= TWO_BLOCKS) return { queues, count: 2 };
  const isHeld = ({ subject }: SubjectQueue): number =>
    Number(held.has(subject.id));
  return { queues: queues.sort((a, b) => isHeld(a) - isHeld(b)), count };
}

function addSitting(
  sheet: DaySheet,
  { lessons }: SubjectQueue,
  minutes: number,
): void {
  let room = minutes;
  for (const lesson of lessons) {
    while (
      room >= SHORTEST_BLOCK &&
      sheet.student.ledger.isLearning(lesson.topicId)
    ) {
      room -= addBlock(sheet, lesson, room);
    }
    if (room < SHORTEST_BLOCK) return;
  }
}

/** Adds the topic's next block of study or practice, and gives its minutes. */
function addBlock(sheet: DaySheet, lesson: Lesson, room: number): number {
  const { ledger } = sheet.student;
  const { topicId } = lesson;
  const kind = ledger.nextStep(topicId) === "study" ? "study" : "practice";
  const spent = ledger.isLearning(topicId)
    ? (ledger.historyOf(topicId)?.minutes[kind] ?? 0)
    : 0;
  const whole = stepMinutes(lesson, kind, sheet.depth);
  const left = whole - spent;
  // A step runs a little long or short, so that it leaves no stub of itself or of the sitting.
  const stub = Math.min(Math.max(whole / 3, SHORTEST_BLOCK), LONGEST_STUB);
  const most = Math.min(room, LONGEST_BLOCK);
  const minutes = fitBlock(
    room - left < stub ? most : Math.min(left, most),
    sheet.room,
  );
  sheet.add({ topicId, kind, minutes, endsStep: left - minutes < stub });
  return minutes;
}
