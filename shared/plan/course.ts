import type { TaskKind } from "@/shared/study/records";
import type { Subject, Track } from "@/shared/syllabus/types";
import { LONGEST_BLOCK, tidyMinutes } from "./blocks";

/** A topic as the plan sees it. */
export interface Lesson {
  topicId: string;
  subjectId: string;
  /** What the topic is worth to this track, in questions per exam. */
  questions: number;
  /** Study, practice and review together, at an unhurried pace. */
  minutes: number;
}

export interface CourseSubject {
  id: string;
  questions: number;
  lessons: Lesson[];
  /** The TYT subject that an AYT subject builds on. */
  foundationId: string | null;
}

export interface Course {
  subjects: CourseSubject[];
  lessons: Map<string, Lesson>;
}

export const STEPS: readonly TaskKind[] = ["study", "practice", "review"];
export const STEP_SHARE: Record<TaskKind, number> = {
  study: 0.4,
  practice: 0.45,
  review: 0.15,
};

/** A topic that no recent exam asked about can still come up. */
const FEWEST_QUESTIONS = 0.05;
const MINUTES_FOR_ANY_TOPIC = 75;
const MINUTES_FOR_ONE_QUESTION = 105;

const courses: Record<string, Course> = {};

export function courseOf(track: Track): Course {
  return (courses[track.id] ??= buildCourse(track));
}

function buildCourse(track: Track): Course {
  const worth = questionsBySubject(track);
  const subjects = track.subjects.map((subject) => {
    const questions = worth.get(subject.id) ?? 0;
    const foundationId = subject.id.replace(".ayt-", ".tyt-");
    return {
      id: subject.id,
      questions,
      lessons: lessonsOf(subject, questions),
      foundationId:
        foundationId !== subject.id && worth.has(foundationId)
          ? foundationId
          : null,
    };
  });
  const lessons = subjects.flatMap((subject) => subject.lessons);
  return {
    subjects,
    lessons: new Map(lessons.map((lesson) => [lesson.topicId, lesson])),
  };
}

/** A hurry shortens every step; time to spare goes to solving questions. */
export function stepMinutes(
  lesson: Lesson,
  step: TaskKind,
  depth: number,
): number {
  const spare = step === "practice" ? Math.max(0, depth - 1) : 0;
  const minutes = tidyMinutes(
    lesson.minutes * (STEP_SHARE[step] * Math.min(1, depth) + spare),
  );
  return step === "review" ? Math.min(minutes, LONGEST_BLOCK) : minutes;
}

function lessonsOf(subject: Subject, subjectQuestions: number): Lesson[] {
  const totalWeight = subject.topics.reduce(
    (total, topic) => total + topic.weight,
    0,
  );
  return subject.topics.map((topic) => {
    const questions = Math.max(
      FEWEST_QUESTIONS,
      (subjectQuestions * topic.weight) / totalWeight,
    );
    // A topic that is asked four times as often is not four times as long to learn.
    const minutes =
      MINUTES_FOR_ANY_TOPIC + MINUTES_FOR_ONE_QUESTION * Math.sqrt(questions);
    return { topicId: topic.id, subjectId: subject.id, questions, minutes };
  });
}

/** Where the official score weights its sections, a question counts by that weight. */
function questionsBySubject(track: Track): Map<string, number> {
  const sections = track.papers.flatMap((paper) => paper.sections);
  const meanWeight =
    sections.reduce((total, { weight = 1 }) => total + weight, 0) /
    sections.length;
  const worth = new Map<string, number>();
  for (const { parts, weight = 1 } of sections) {
    for (const { subjectId, questions } of parts) {
      worth.set(
        subjectId,
        (worth.get(subjectId) ?? 0) + (questions * weight) / meanWeight,
      );
    }
  }
  return worth;
}
