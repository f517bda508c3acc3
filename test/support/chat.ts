import { randomUUID } from "node:crypto";
import { AnswerReader } from "@/dev/answer-reader";
import type { Account } from "@/dev/api-client";
import type { RouteInput } from "@/shared/api/route";
import { mentorRoutes } from "@/shared/mentor/routes";
import { PROFILE_ID } from "@/shared/study/ids";
import { DEFAULT_TIMEZONE, type TaskKind } from "@/shared/study/records";
import { todayFor } from "@/shared/study/today";
import type { ExamType } from "@/shared/syllabus/exam-type";
import { trackOf } from "@/shared/syllabus/syllabus";
import { addDays, weekStartOf } from "@/shared/time/day";
import { httpTransport, memoryAccount } from "@/test/support/device";

type Question = RouteInput<typeof mentorRoutes.ask>["body"] & { text: string };

/** A question in a new thread. Its text is unique, so a script can match it alone. */
export function newQuestion(fields: Partial<Question> = {}): Question {
  const id = randomUUID();
  return { id, threadId: randomUUID(), text: `Soru ${id}`, ...fields };
}

export async function send(student: Account, body: Question) {
  return new AnswerReader(await student.open(mentorRoutes.ask, { body }));
}

export async function ask(student: Account, body: Question) {
  return (await send(student, body)).toEnd();
}

export async function resume(student: Account, { id }: Question) {
  return new AnswerReader(
    await student.open(mentorRoutes.resume, { params: { id } }),
  );
}

export async function answerAgain(student: Account, { id }: Question) {
  return new AnswerReader(
    await student.open(mentorRoutes.answerAgain, { params: { id } }),
  );
}

export function threadOf(student: Account, { threadId }: Question) {
  return student.call(mentorRoutes.thread, { params: { id: threadId } });
}

export async function lastMessage(student: Account, question: Question) {
  return (await threadOf(student, question)).messages.at(-1);
}

export interface StudyDay {
  examType: ExamType;
  daysLeft: number;
  dailyMinutes: number;
  todayTasks: {
    topic: string;
    kind: TaskKind;
    minutes: number;
    done: boolean;
  }[];
}

export function topicIdOf(examType: ExamType, name: string): string {
  const { topics } = trackOf({ examType });
  const topic =
    topics.find((it) => it.name === name) ??
    topics.find((it) => it.groupName === name);
  if (!topic) throw new Error(`${examType} has no topic "${name}"`);
  return topic.id;
}

/** Syncs a profile and today's plan from a device of the student's, and gives that device. */
export async function giveStudyDay(student: Account, day: StudyDay) {
  const device = memoryAccount({ transport: httpTransport(student) });
  const { store } = device;
  const date = todayFor({ timezone: DEFAULT_TIMEZONE }, Date.now());
  const weekStart = weekStartOf(date);
  const planId = `${weekStart}~plan`;
  await store.put("profile", PROFILE_ID, {
    ...day,
    examDate: addDays(date, day.daysLeft),
  });
  await store.put("plan", planId, {
    weekStart,
    generatedAt: new Date().toISOString(),
    status: "active",
  });
  for (const [
    position,
    { topic, kind, minutes, done },
  ] of day.todayTasks.entries()) {
    const id = `${weekStart}~${position}`;
    const task = {
      planId,
      date,
      kind,
      minutes,
      position,
      topicId: topicIdOf(day.examType, topic),
    };
    await store.put("task", id, task);
    if (done) await store.put("studyLog", id, { date, minutes, task });
  }
  await device.sync.run();
  return device;
}
