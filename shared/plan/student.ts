import { WEAK_BELOW } from "@/shared/mocks/weakness";
import { finishedTopicIds } from "@/shared/study/progress";
import type { Profile, StudyLog, TopicProgress } from "@/shared/study/records";
import { trackOf } from "@/shared/syllabus/syllabus";
import type { Track } from "@/shared/syllabus/types";
import { addDays, type Day } from "@/shared/time/day";
import { type Course, courseOf, type Lesson } from "./course";
import { Ledger } from "./ledger";

const OFFER_DAYS = 14;

/** Everything that a plan is built from. */
export interface PlanInput {
  profile: Profile;
  today: Day;
  progress: readonly TopicProgress[];
  logs: readonly StudyLog[];
  /** Each subject's net ratio in the latest mock exams. */
  ratios: ReadonlyMap<string, number>;
  /** Today's share of the mistake notebook. */
  mistakeMinutes: number;
}

/** The same, arranged for the planner's questions. */
export interface Student extends Pick<
  PlanInput,
  "profile" | "ratios" | "mistakeMinutes"
> {
  track: Track;
  course: Course;
  ledger: Ledger;
  /** In syllabus order. */
  unfinished: Lesson[];
  pulledOn: ReadonlyMap<string, Day>;
}

export function studentOf({
  profile,
  progress,
  logs,
  ratios,
  mistakeMinutes,
}: PlanInput): Student {
  const track = trackOf(profile);
  const course = courseOf(track);
  const finished = finishedTopicIds(progress);
  return {
    profile,
    ratios,
    mistakeMinutes: Math.ceil(mistakeMinutes / 5) * 5,
    track,
    course,
    ledger: new Ledger(logs),
    unfinished: [...course.lessons.values()].filter(
      ({ topicId }) => !finished.has(topicId),
    ),
    pulledOn: new Map(
      progress.flatMap(({ topicId, pulledOn }) =>
        pulledOn ? [[topicId, pulledOn]] : [],
      ),
    ),
  };
}

/** A subject that no mock exam has measured comes after those that have room to grow. */
export function ratioOf({ ratios }: Student, subjectId: string): number {
  return ratios.get(subjectId) ?? 1;
}

export function isWeak(student: Student, subjectId: string): boolean {
  return ratioOf(student, subjectId) < WEAK_BELOW;
}

/** A weak subject gets twice the time. */
export function emphasisOn(student: Student, subjectId: string): number {
  return isWeak(student, subjectId) ? 2 : 1;
}

/** Unticked topics whose tasks were all done lately. */
export function topicsReadyToTick(
  { unfinished, ledger }: Student,
  today: Day,
): string[] {
  const since = addDays(today, -OFFER_DAYS);
  return unfinished
    .map(({ topicId }) => topicId)
    .filter(
      (id) =>
        ledger.nextStep(id) === null && ledger.historyOf(id)!.lastDay >= since,
    );
}
