import type { CourseSubject, Lesson } from "./course";
import type { DaySheet } from "./day-sheet";
import { paceOf, shareLeft } from "./pace";
import { emphasisOn, isWeak, ratioOf, type Student } from "./student";

const RECENT_STUDY_DAYS = 21;
/** A topic that is under way comes back after this many study days without it. */
const LONGEST_WAIT = 2;
/** An AYT subject starts when no more than this part of its TYT subject is left. */
const FOUNDATION_LEFT = 1 / 3;
const TYPICAL_SITTING_MINUTES = 45;

/** A subject's topics that are still to be studied or practised, next one first. */
export interface SubjectQueue {
  subject: CourseSubject;
  lessons: Lesson[];
}

interface Standing {
  queue: SubjectQueue;
  ratio: number;
  /** Study days since the subject was last studied or practised. */
  waited: number;
  isOverdue: boolean;
  /** Recent minutes against the subject's claim on them. The lowest is furthest behind. */
  served: number;
}

/** The weakest subject, then those with a topic left waiting, then those furthest behind. */
export function subjectsByTurn(sheet: DaySheet): SubjectQueue[] {
  const standings = standingsOf(sheet).sort(
    (a, b) =>
      Number(b.isOverdue) - Number(a.isOverdue) ||
      (a.isOverdue ? b.waited - a.waited : 0) ||
      a.served - b.served,
  );
  const [weakest] = standings
    .filter(({ queue }) => isWeak(sheet.student, queue.subject.id))
    .sort((a, b) => a.ratio - b.ratio);
  const lead = weakest ? [weakest] : [];
  return [...new Set([...lead, ...standings])].map(({ queue }) => queue);
}

function standingsOf(sheet: DaySheet): Standing[] {
  const { student } = sheet;
  const queues = queuesOf(student);
  if (queues.length === 0) return [];
  const claims = claimsOf(sheet, queues);
  const recent = recentWork(sheet);
  return queues.flatMap((queue) => {
    const { id } = queue.subject;
    const claim = claims.get(id);
    if (claim === undefined) return [];
    const { minutes = 0, waited = RECENT_STUDY_DAYS } = recent.get(id) ?? {};
    const isUnderWay = Boolean(
      student.ledger.historyOf(queue.lessons[0]!.topicId)?.learnedOn,
    );
    return {
      queue,
      ratio: ratioOf(student, id),
      waited,
      isOverdue: isUnderWay && waited >= LONGEST_WAIT,
      served:
        (minutes + TYPICAL_SITTING_MINUTES) / (claim * emphasisOn(student, id)),
    };
  });
}

function queuesOf({
  course,
  unfinished,
  ledger,
  pulledOn,
}: Student): SubjectQueue[] {
  const queues = new Map(
    course.subjects.map((subject) => [
      subject.id,
      { subject, lessons: [] as Lesson[] },
    ]),
  );
  const toLearn = unfinished.filter(({ topicId }) =>
    ledger.isLearning(topicId),
  );
  const pulled = toLearn.filter(({ topicId }) => pulledOn.has(topicId));
  for (const lesson of new Set([...pulled, ...toLearn]))
    queues.get(lesson.subjectId)!.lessons.push(lesson);
  return [...queues.values()].filter(({ lessons }) => lessons.length > 0);
}

/**
 * Subjects claim time by the work they have left and the questions at stake;
 * when time is short, by the questions alone. A subject that waits for its
 * foundation lends it its claim.
 */
function claimsOf(
  { student, day }: DaySheet,
  queues: SubjectQueue[],
): Map<string, number> {
  const { fits } = paceOf(student, day);
  const worth = ({ minutes, questions }: Lesson): number =>
    fits ? Math.sqrt(minutes * questions) : questions;
  const claims = new Map<string, number>();
  for (const queue of queues) {
    const claim = queue.lessons.reduce(
      (total, lesson) =>
        total + worth(lesson) * shareLeft(student.ledger, lesson),
      0,
    );
    const { id } = (awaitedFoundation(student, queue, queues) ?? queue).subject;
    claims.set(id, (claims.get(id) ?? 0) + claim);
  }
  return claims;
}

function awaitedFoundation(
  student: Student,
  { subject, lessons }: SubjectQueue,
  queues: SubjectQueue[],
): SubjectQueue | undefined {
  if (isWeak(student, subject.id) || student.pulledOn.has(lessons[0]!.topicId))
    return undefined;
  return queues.find(
    (other) =>
      other.subject.id === subject.foundationId &&
      other.lessons.length > other.subject.lessons.length * FOUNDATION_LEFT,
  );
}

function recentWork(
  sheet: DaySheet,
): Map<string, { minutes: number; waited: number }> {
  const earlier = sheet.student.ledger.studyDaysBefore(
    sheet.day,
    RECENT_STUDY_DAYS,
  );
  const recent = new Map<string, { minutes: number; waited: number }>();
  [sheet.tasks, ...earlier].forEach((day, daysAgo) => {
    for (const work of day) {
      const subjectId =
        work.kind === "review" ? undefined : sheet.subjectOf(work);
      if (!subjectId) continue;
      const entry = recent.get(subjectId) ?? {
        minutes: 0,
        waited: daysAgo - 1,
      };
      entry.minutes += work.minutes;
      recent.set(subjectId, entry);
    }
  });
  return recent;
}
