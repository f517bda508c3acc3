import { randomUUID } from "node:crypto";
import { AnswerReader } from "@/dev/answer-reader";
import type { RouteInput } from "@/shared/api/route";
import { mentorRoutes } from "@/shared/mentor/routes";
import type { Account } from "@/test/support/server";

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
