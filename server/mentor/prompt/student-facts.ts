import type { AgendaTask } from "@/shared/plan/agenda";
import type { MockExam } from "@/shared/mocks/records";
import { subjectRatios, weakSubjects } from "@/shared/mocks/weakness";
import {
  type Activity,
  activityOf,
  mockName,
  type Work,
} from "@/shared/plan/task";
import type { Profile, TaskKind } from "@/shared/study/records";
import { daysLeft, isExamDay } from "@/shared/study/today";
import type { ExamType } from "@/shared/syllabus/exam-type";
import {
  examOf,
  findSubject,
  findTopic,
  trackOf,
} from "@/shared/syllabus/syllabus";
import type { Day } from "@/shared/time/day";

export interface Student {
  profile: Profile;
  today: Day;
  tasks: AgendaTask[];
  mocks: MockExam[];
  openMistakes: Record<string, number>;
}

const LISTED = 5;

const candidates: Record<ExamType, string> = {
  LGS: "an eighth grader of about 13",
  YKS: "a high-school student or graduate",
  KPSS: "an adult applying for public service",
  ALES: "an adult applying to graduate school",
  DGS: "an adult with a two-year degree",
  YDS: "an adult sitting a foreign-language exam",
};

const verbs: Record<TaskKind, string> = {
  study: "learn",
  practice: "solve questions on",
  review: "review",
};

export function topicName(id: string | null): string | undefined {
  const topic = id ? findTopic(id) : undefined;
  return topic && `${topic.name} (${findSubject(topic.subjectId)?.name})`;
}

export function describeTask(task: Work): string {
  const { topicId, kind, minutes, covers = "" } = task;
  const activities: Record<Activity, string> = {
    topic: `${verbs[kind]} ${topicName(topicId) ?? "a topic"}`,
    mock: `sit a mock exam ${mockName(covers)}`.trim(),
    mockReview: `go over the mock exam ${mockName(covers)}`.trim(),
    recap: `review ${findSubject(covers)?.name}`,
    mistakes: "solve the due questions in the mistake notebook",
  };
  return `${activities[activityOf(task)]}, ${minutes} min`;
}

function describeCountdown(profile: Profile, today: Day): string {
  if (isExamDay(profile, today)) return "Today is an exam day.";
  const days = daysLeft(profile, today);
  return days < 0 ? "The exam date has passed." : `Days left: ${days}.`;
}

function describeExam({ profile, today }: Student): string {
  const exam = examOf(profile.examType);
  const track = exam.tracks.length > 1 ? ` (${trackOf(profile).name})` : "";
  return [
    `The student is ${candidates[exam.examType]}, preparing for ${exam.examType}${track}.`,
    describeCountdown(profile, today),
    `Daily study time: ${profile.dailyMinutes} min.`,
    exam.pointsPerCorrect
      ? "Wrong answers cost nothing in its official score."
      : `${exam.wrongAnswersPerPenalty} wrong answers cancel a correct one.`,
  ].join(" ");
}

function listed(title: string, items: string[]): string[] {
  return items.length > 0
    ? [`${title}: ${items.slice(0, LISTED).join(", ")}.`]
    : [];
}

/** What the mentor knows of a student. It holds no name or address. */
export function describeStudent(student: Student): string {
  const { profile, mocks, openMistakes } = student;
  const tasks = student.tasks.map(
    (task) => `- ${describeTask(task)}${task.done ? " (done)" : ""}`,
  );
  const ratios = subjectRatios(profile.examType, mocks);
  const weak = weakSubjects(trackOf(profile), ratios, new Set()).map(
    ({ subject, ratio }) => `${subject.name} (net ${Math.round(ratio * 100)}%)`,
  );
  const mistaken = Object.entries(openMistakes)
    .filter(([id]) => findTopic(id)?.examType === profile.examType)
    .sort(([a, inA], [b, inB]) => inB - inA || (a < b ? -1 : 1))
    .map(([id, count]) => `${count} in ${topicName(id)}`);
  return [
    describeExam(student),
    tasks.length > 0 ? "Today's tasks:" : "The plan has no tasks today.",
    ...tasks,
    ...listed("Weak in recent mock exams", weak),
    ...listed("Open mistakes", mistaken),
  ].join("\n");
}
