import { eq, sql } from "drizzle-orm";
import { afterAll, describe, expect, test, vi } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { chatTurns } from "@/drizzle/schema/mentor";
import { mentorModel } from "@/server/mentor/model/model";
import { authRoutes } from "@/shared/auth/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import {
  answerAgain,
  ask,
  lastMessage,
  newQuestion,
  resume,
  send,
  threadOf,
} from "@/test/support/chat";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
const student = await server.premiumStudent();
afterAll(() => Promise.all([server.stop(), model.close()]));

const patiently = { timeout: 30_000 };
const firstHalf = "1. adım: işaretleri değiştir.";
const whole = `${firstHalf} 2. adım: böl.`;

async function halfAnswered(asker = student) {
  const question = newQuestion();
  await model.script({
    match: question.text,
    text: whole,
    holdAfter: firstHalf,
  });
  const stream = await send(asker, question);
  await stream.until(/değiştir\./);
  return { question, stream, finish: () => model.release(question.text) };
}

function expectAbandoned({ text }: { text: string }) {
  return expect
    .poll(() => model.requests(text), patiently)
    .toMatchObject([{ abandoned: true }]);
}

test("an answer streams in before the model has finished, and is saved", async () => {
  const { question, stream, finish } = await halfAnswered();
  await expect
    .poll(() => lastMessage(student, question), patiently)
    .toMatchObject({ status: "streaming", text: firstHalf });
  await finish();
  expect(await stream.toEnd()).toEqual({ text: whole, outcome: "done" });
  expect((await threadOf(student, question)).messages).toMatchObject([
    { role: "user", text: question.text, status: "done" },
    { role: "mentor", text: whole, status: "done" },
  ]);
});

test("an answer goes on after its connection drops, and can be picked up", async () => {
  const { question, stream, finish } = await halfAnswered();
  await stream.hangUp();
  const again = await resume(student, question);
  expect(await again.until(/değiştir\./)).toEqual({
    text: firstHalf,
    outcome: null,
  });
  await finish();
  expect(await again.toEnd()).toEqual({ text: whole, outcome: "done" });
  expect(await (await resume(student, question)).toEnd()).toEqual({
    text: whole,
    outcome: "done",
  });
});

test("sending twice, even at once, makes one message and one model call", async () => {
  const question = newQuestion();
  await model.script({ match: question.text, text: whole, wordDelayMs: 10 });
  const answers = await Promise.all(
    [1, 2, 3].map(() => ask(student, question)),
  );
  answers.push(await ask(student, question));
  expect(answers).toEqual(Array(4).fill({ text: whole, outcome: "done" }));
  expect((await threadOf(student, question)).messages).toHaveLength(2);
  expect(await model.requests(question.text)).toHaveLength(1);
});

test.each(["cut", "length", "error"] as const)(
  "a reply that ends by %s is failed, also on reopening, and Retry replaces it",
  async (end) => {
    const question = newQuestion();
    const text = "2. adım: her iki tarafı";
    await model.script({ match: question.text, text: whole });
    await model.script({
      match: question.text,
      text,
      end,
      wordDelayMs: 20,
      times: 1,
    });
    expect(await ask(student, question)).toEqual({
      text,
      outcome: "answer_cut",
    });
    expect(await lastMessage(student, question)).toMatchObject({
      text,
      status: "failed",
      failure: "answer_cut",
    });

    expect(await (await answerAgain(student, question)).toEnd()).toEqual({
      text: whole,
      outcome: "done",
    });
    expect((await threadOf(student, question)).messages).toHaveLength(2);
  },
);

test.each([
  [{ status: 500 }, "mentor_failed"],
  [{ status: 503 }, "mentor_loading"],
  [{ text: "" }, "mentor_failed"],
])("a model that gives %o ends in %s", async (script, outcome) => {
  const question = newQuestion();
  await model.script({ match: question.text, ...script });
  expect(await ask(student, question)).toEqual({ text: "", outcome });
  expect(server.logs.join()).not.toContain(question.text);
});

test("Regenerate does not show the model the answer that it replaces", async () => {
  const question = newQuestion();
  await ask(student, question);
  await (await answerAgain(student, question)).toEnd();
  const [first, second] = await model.requests(question.text);
  expect(second?.messages).toEqual(first?.messages);
  expect(second?.messages.at(-1)?.role).toBe("user");
});

test("Regenerate keeps a finished answer while the model is away", async () => {
  const question = newQuestion();
  const { text } = await ask(student, question);
  vi.spyOn(mentorModel(server.context), "state").mockReturnValueOnce({
    status: "loading",
  });
  await expect(answerAgain(student, question)).rejects.toThrow("503");
  expect(await lastMessage(student, question)).toMatchObject({
    text,
    status: "done",
  });
});

test("Retry during an answer joins it", async () => {
  const { question, finish } = await halfAnswered();
  const joined = await answerAgain(student, question);
  await finish();
  expect(await joined.toEnd()).toEqual({ text: whole, outcome: "done" });
  expect(await model.requests(question.text)).toHaveLength(1);
});

test("Stop keeps the text so far and frees the model", async () => {
  const { question, stream } = await halfAnswered();
  await student.call(mentorRoutes.stop, { params: question });
  expect(await lastMessage(student, question)).toMatchObject({
    text: firstHalf,
    status: "failed",
    failure: "stopped",
  });
  expect(await stream.toEnd()).toEqual({ text: firstHalf, outcome: "stopped" });
  await expectAbandoned(question);
});

test("deleting the account during an answer frees the model", async () => {
  const leaver = await server.premiumStudent();
  const { question, stream } = await halfAnswered(leaver);
  await leaver.call(authRoutes.deleteAccount);
  expect((await stream.toEnd()).outcome).toBe("stopped");
  await expectAbandoned(question);
});

test("a silent model is covered by heartbeats", async () => {
  const body = newQuestion();
  await model.script({ match: body.text, text: whole, holdAfter: "" });
  const response = await student.open(mentorRoutes.ask, { body });
  expect(response.headers.get("content-type")).toContain("text/event-stream");
  expect(response.headers.get("x-accel-buffering")).toBe("no");
  let received = "";
  for await (const text of response.body!.pipeThrough(
    new TextDecoderStream(),
  )) {
    received += text;
    if (received.length > ": ping\n\n".length) break;
  }
  expect(received).toMatch(/^(: ping\n\n){2,}$/);
  await model.release(body.text);
});

test("a NUL from the model does not stop its answer from being saved", async () => {
  const question = newQuestion();
  await model.script({ match: question.text, text: "a\0b" });
  expect(await ask(student, question)).toEqual({ text: "ab", outcome: "done" });
});

describe("two servers on one database", () => {
  test("one resumes and stops what the other writes", async ({
    onTestFinished,
  }) => {
    const twin = await server.startTwin();
    onTestFinished(twin.stop);
    const resumed = await halfAnswered();
    const elsewhere = await resume(twin.as(student), resumed.question);
    expect(await elsewhere.until(/değiştir\./)).toEqual({
      text: firstHalf,
      outcome: null,
    });
    await resumed.finish();
    expect(await elsewhere.toEnd()).toEqual({ text: whole, outcome: "done" });

    const stopped = await halfAnswered();
    await twin
      .as(student)
      .call(mentorRoutes.stop, { params: stopped.question });
    expect((await stopped.stream.toEnd()).outcome).toBe("stopped");
    await expectAbandoned(stopped.question);
  });

  test("a server that stops leaves its answers failed", async () => {
    const twin = await server.startTwin();
    const { question, stream } = await halfAnswered(twin.as(student));
    await twin.stop();
    expect(await stream.toEnd()).toEqual({
      text: firstHalf,
      outcome: "answer_cut",
    });
    expect(await lastMessage(student, question)).toMatchObject({
      text: firstHalf,
      status: "failed",
    });
  });

  test("an answer whose server died is failed, and can be retried", async () => {
    const question = newQuestion();
    await ask(student, question);
    await server.db
      .update(chatTurns)
      .set({
        answer: firstHalf,
        outcome: null,
        aliveAt: sql`now() - interval '14 seconds'`,
      })
      .where(eq(chatTurns.id, question.id));
    expect(await (await resume(student, question)).toEnd()).toEqual({
      text: firstHalf,
      outcome: "answer_cut",
    });
    expect((await (await answerAgain(student, question)).toEnd()).outcome).toBe(
      "done",
    );
  });
});
