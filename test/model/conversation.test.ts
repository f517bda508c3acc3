// Runs on the real engine: `npm run test:model`. The model is tiny, so it is asked in plain English.
import sharp from "sharp";
import { afterAll, expect, test, vi } from "vitest";
import { mentorRoutes } from "@/shared/mentor/routes";
import { ask, newQuestion, threadOf } from "@/test/support/chat";
import { upload } from "@/test/support/files";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer({
  MENTOR_BIN: process.env.MENTOR_BIN,
  MENTOR_MODEL: process.env.MENTOR_MODEL,
  MENTOR_CONTEXT: "4096",
  MENTOR_SLOTS: "1",
  MENTOR_ANSWER_TOKENS: "96",
  MENTOR_TEMPERATURE: "0",
});
afterAll(server.stop);
const student = await server.premiumStudent();
await vi.waitUntil(
  async () => (await student.call(mentorRoutes.state)).status !== "loading",
  {
    timeout: 300_000,
    interval: 500,
  },
);

test("the backend starts the engine and finds that its model can see", async () => {
  expect(
    await student.call(mentorRoutes.state),
    server.logs.join(""),
  ).toMatchObject({ status: "ready", vision: true });
});

test("a real model holds a conversation, which is saved", async () => {
  const question = newQuestion({
    language: "en",
    text: "What is the capital of France?",
  });
  const first = await ask(student, question);
  expect(first).toEqual({
    text: expect.stringContaining("Paris"),
    outcome: "done",
  });

  const second = await ask(
    student,
    newQuestion({
      threadId: question.threadId,
      language: "en",
      text: "What is the capital of Italy?",
    }),
  );
  expect(second).toEqual({
    text: expect.stringContaining("Rome"),
    outcome: "done",
  });
  const { messages } = await threadOf(student, question);
  expect(messages).toMatchObject([
    {},
    { text: first.text },
    {},
    { text: second.text },
  ]);
});

test("a real vision model reads a photo", async () => {
  const font = {
    font: "Inter Bold 90",
    fontfile: "assets/fonts/Inter-Bold.ttf",
  };
  const photo = await sharp({ text: { text: "TRIANGLE", ...font, rgba: true } })
    .flatten({ background: "white" })
    .extend({ top: 200, bottom: 200, left: 40, right: 40, background: "white" })
    .jpeg()
    .toBuffer();
  const { id: fileId } = await upload(student, photo);
  const question = newQuestion({
    fileId,
    language: "en",
    text: "Which word is written in this image?",
  });
  expect(await ask(student, question)).toEqual({
    text: expect.stringMatching(/triangle/i),
    outcome: "done",
  });
});
