import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { AnswerReader } from "@/dev/answer-reader";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { authRoutes } from "@/shared/auth/routes";
import { mentorRoutes } from "@/shared/mentor/routes";
import { download, pageFixture, upload } from "@/test/support/files";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const first = await startTestServer({ MENTOR_URL: model.url });
const second = await first.startTwin();
afterAll(() => second.stop().finally(first.stop).finally(model.close));

test("a session begun on one server works on the other, and ends on both", async () => {
  const student = await first.student();
  await second.as(student).call(authRoutes.signOut);
  expect((await student.open(authRoutes.me)).status).toBe(401);
});

test("a file sent to one server is served by the other", async () => {
  const student = await first.student();
  const { id } = await upload(student, pageFixture("two-columns.jpg"));
  expect(
    (await download(second.as(student), id)).equals(
      await download(student, id),
    ),
  ).toBe(true);
});

test("a rate limit counts the calls to both", async () => {
  const statuses = [];
  for (let attempt = 0; attempt < 12; attempt++) {
    const { anyone } = attempt % 2 ? first : second;
    statuses.push(
      (
        await anyone.open(authRoutes.signIn, {
          body: { email: "a@example.com", password: "wrong" },
        })
      ).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
});

test("an answer that one server is writing can be picked up at the other", async () => {
  const student = await first.premiumStudent();
  const id = randomUUID();
  await model.script({
    match: id,
    text: "İlk yarı. İkinci yarı.",
    holdAfter: "İlk yarı. ",
  });
  const dropped = new AnswerReader(
    await student.open(mentorRoutes.ask, {
      body: { id, threadId: id, text: id },
    }),
  );
  await dropped.until(/İlk/);
  await dropped.hangUp();

  const resumed = new AnswerReader(
    await second.as(student).open(mentorRoutes.resume, { params: { id } }),
  );
  await model.release(id);
  expect(await resumed.toEnd()).toEqual({
    text: "İlk yarı. İkinci yarı.",
    outcome: "done",
  });
});
