import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { chatThreads } from "@/drizzle/schema/mentor";
import { MAX_TURNS_PER_THREAD } from "@/server/mentor/chat/questions";
import { MAX_MESSAGE_LENGTH } from "@/shared/mentor/messages";
import { mentorRoutes as routes } from "@/shared/mentor/routes";
import { recordRoutes } from "@/shared/sync/record-routes";
import { answerAgain, ask, newQuestion, threadOf } from "@/test/support/chat";
import { startTestServer } from "@/test/support/server";

let model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
afterAll(() => Promise.all([server.stop(), model.close()]));

test("what a student in danger wrote shows nowhere in the list", async () => {
  const student = await server.premiumStudent();
  await ask(student, newQuestion({ text: "ölmek istiyorum", language: "tr" }));
  expect(await student.call(routes.threads)).toMatchObject([
    { title: "Sohbet", preview: "" },
  ]);
});

test("threads are titled by their question, listed newest first, renamed and deleted", async () => {
  const student = await server.premiumStudent();
  const titles = async () =>
    (await student.call(routes.threads)).map(({ title }) => title);
  const first = newQuestion({ text: "  Türev\nnedir? " });
  const params = { id: first.threadId };
  await ask(student, first);
  await ask(student, newQuestion({ text: "uzun soru ".repeat(20) }));
  expect(await titles()).toEqual([
    `${"uzun soru ".repeat(5)}uzun…`,
    "Türev nedir?",
  ]);

  await student.call(routes.renameThread, { params, body: { title: "Türev" } });
  await ask(
    student,
    newQuestion({
      threadId: first.threadId,
      text: "İpucu ver",
      intent: "hint",
    }),
  );
  expect((await student.call(routes.threads))[0]).toMatchObject({
    title: "Türev",
    preview: "Türev nedir?",
  });

  await student.call(routes.deleteThread, { params });
  expect(await titles()).toHaveLength(1);
  await expect(
    student.call(routes.resume, { params: first }),
  ).rejects.toMatchObject({ code: "not_found" });
});

test("another student who uses the same ids gets a thread of their own", async () => {
  const [owner, other] = [
    await server.premiumStudent(),
    await server.premiumStudent(),
  ];
  const question = newQuestion();
  await ask(owner, question);
  await expect(threadOf(other, question)).rejects.toMatchObject({
    code: "not_found",
  });
  await ask(other, { ...question, text: "Başka bir soru" });
  expect(JSON.stringify((await model.requests()).at(-1))).not.toContain(
    question.text,
  );
  await other.call(routes.deleteThread, { params: { id: question.threadId } });
  expect((await threadOf(owner, question)).messages).toMatchObject([
    { text: question.text },
    { status: "done" },
  ]);
});

test("an empty or overlong message, a reused id and a full thread are refused, and leave nothing", async () => {
  const student = await server.premiumStudent();
  const { id, threadId } = newQuestion();
  await ask(student, newQuestion({ id, threadId }));
  await server.db
    .update(chatThreads)
    .set({ turnCount: MAX_TURNS_PER_THREAD })
    .where(eq(chatThreads.id, threadId));
  for (const [fields, code] of [
    [{ text: " \n" }, "invalid_input"],
    [{ text: "ş".repeat(MAX_MESSAGE_LENGTH + 1) }, "invalid_input"],
    [{ id }, "invalid_input"],
    [{ threadId }, "thread_full"],
  ] as const) {
    await expect(
      student.call(routes.ask, { body: newQuestion(fields) }),
    ).rejects.toMatchObject({ code });
  }
  expect(await student.call(routes.threads)).toHaveLength(1);
});

test("a question or a title with a NUL or half an emoji is taken", async () => {
  const student = await server.premiumStudent();
  const question = newQuestion({ text: "Gra\0fik \ud83d" });
  expect((await ask(student, question)).outcome).toBe("done");
  await student.call(routes.renameThread, {
    params: { id: question.threadId },
    body: { title: "Gra\0fik" },
  });
  expect(await threadOf(student, question)).toMatchObject({
    title: "Grafik",
    messages: [{ text: "Grafik \ufffd" }, { status: "done" }],
  });
});

test("half an emoji in a mistake's note does not reach the engine", async () => {
  const student = await server.premiumStudent();
  await student.call(recordRoutes.mistakeItem.put, {
    params: { id: "m" },
    body: { note: "Zordu \ud83d" },
  } as never);
  const question = newQuestion({ about: { type: "mistake", mistakeId: "m" } });
  await ask(student, question);
  const [request] = await model.requests(question.text);
  expect(request!.messages.at(-1)!.text).toContain("Zordu \ufffd");
});

test("with its model dead, the server says so, and answers again once the model is back", async ({
  onTestFinished,
}) => {
  const student = await server.premiumStudent();
  await model.close();
  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const state = () => twin.as(student).call(routes.state);
  const question = newQuestion();
  expect(await ask(student, question)).toEqual({
    text: "",
    outcome: "mentor_unavailable",
  });
  await expect
    .poll(state, { timeout: 30_000 })
    .toMatchObject({ status: "unavailable" });
  expect(twin.logs.join()).toContain("No model server answers at MENTOR_URL");

  model = await startScriptedModel({ port: Number(new URL(model.url).port) });
  await expect
    .poll(state, { timeout: 30_000 })
    .toMatchObject({ status: "ready", vision: true });
  expect((await (await answerAgain(student, question)).toEnd()).outcome).toBe(
    "done",
  );
});
