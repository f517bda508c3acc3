import { afterAll, expect, test } from "vitest";
import type { Account } from "@/dev/api-client";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { spend } from "@/server/limits/rate";
import { answerRate } from "@/server/mentor/model/model";
import { mentorRoutes } from "@/shared/mentor/routes";
import { examOf } from "@/shared/syllabus/syllabus";
import {
  ask,
  giveStudyDay,
  newQuestion,
  type StudyDay,
  topicIdOf,
} from "@/test/support/chat";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
const student = await server.premiumStudent();
afterAll(() => Promise.all([server.stop(), model.close()]));

const day: StudyDay = {
  examType: "LGS",
  daysLeft: 100,
  dailyMinutes: 120,
  todayTasks: [
    { topic: "Üslü İfadeler", kind: "study", minutes: 50, done: true },
    { topic: "Fiilimsiler", kind: "practice", minutes: 40, done: false },
  ],
};
const pressure = topicIdOf("LGS", "Katı Basıncı");

async function promptFor(
  asker: Account,
  fields: Parameters<typeof newQuestion>[0] = {},
) {
  await ask(asker, newQuestion(fields));
  return (await model.requests()).at(-1)!.messages.map(({ text }) => text);
}

test("the mentor knows the exam, today's plan, weak sections and open mistakes, and not who is asking", async () => {
  const known = await server.premiumStudent();
  const { store, sync } = await giveStudyDay(known, day);
  const paper = examOf("LGS").papers.at(-1)!;
  const maths = paper.sections.find(({ name }) => name === "Matematik")!;
  await store.put("mockExam", "mock", {
    examType: "LGS",
    paper: paper.id,
    date: "2026-12-01",
    sections: [{ section: maths.id, correct: 5, wrong: 3, blank: 12 }],
  });
  const mistake = { topicId: pressure, createdAt: new Date().toISOString() };
  await store.put("mistakeItem", "a", mistake);
  await store.put("mistakeItem", "b", mistake);
  await sync.run();

  const prompt = (await promptFor(known)).join();
  expect(prompt).toMatch(/LGS\. Days left: 100\./);
  expect(prompt).toMatch(
    /Üslü İfadeler.*50 min \(done\)\n.*Fiilimsiler.*40 min\n/,
  );
  expect(prompt).toContain("Matematik (net 20%)");
  expect(prompt).toContain("2 in Katı Basıncı");
  expect(prompt).not.toContain(known.user.email);

  await store.put("mistakeItem", "b", { ...mistake, reviewed: true });
  await sync.run();
  expect((await promptFor(known)).join()).toContain("1 in Katı Basıncı");
});

test("each prompt extends the one before, also when a task is ticked in between", async () => {
  const known = await server.premiumStudent();
  await giveStudyDay(known, day);
  const { threadId } = newQuestion();
  const first = await promptFor(known, { threadId });
  const second = await promptFor(known, { threadId, intent: "hint" });
  await giveStudyDay(known, {
    ...day,
    todayTasks: day.todayTasks.map((task) => ({ ...task, done: true })),
  });
  const third = await promptFor(known, { threadId });

  expect(second.slice(0, first.length)).toEqual(first);
  expect(third.slice(0, second.length)).toEqual(second);
  expect(second.at(-1)).toContain("Give one hint");
  expect(second.at(-1)).not.toContain("Fiilimsiler");
  expect(third.at(-1)).toContain("40 min (done)");
  expect((await promptFor(student))[0]).toBe(first[0]);
});

test("the model is told the language, the chat's task, and that a question is a repeat", async () => {
  const { threadId } = newQuestion();
  const about = {
    type: "task",
    topicId: pressure,
    kind: "review",
    minutes: 30,
  } as const;
  await promptFor(student, {
    threadId,
    about,
    text: "Why does ice float on water?",
  });
  const [instructions, first, , again] = await promptFor(student, {
    threadId,
    language: "en",
    text: "why does  ice float on water?",
  });
  expect(instructions).toContain("Write in English");
  expect(first).toMatch(/review Katı Basıncı.*30 min/);
  expect(first).not.toContain("asked this before");
  expect(again).toContain("asked this before");
});

test("a chat about a task with no topic tells the model what it covers", async () => {
  const { id: covers, name } = examOf("LGS").subjects[0]!;
  const [, asked] = await promptFor(student, {
    about: { type: "task", topicId: null, kind: "review", minutes: 30, covers },
  });
  expect(asked).toContain(`review ${name}, 30 min`);
});

test("a prompt that the engine finds too long is sent again with less history", async () => {
  const { threadId } = newQuestion();
  for (let turn = 0; turn < 6; turn++)
    await ask(
      student,
      newQuestion({ threadId, text: `${turn} `.repeat(2000) }),
    );
  const question = newQuestion({ threadId });
  await model.script({
    match: question.text,
    times: 1,
    status: 400,
    errorType: "exceed_context_size_error",
  });
  expect((await ask(student, question)).outcome).toBe("done");
  const [refused, accepted] = await model.requests(question.text);
  expect(accepted!.messages.length).toBeLessThan(refused!.messages.length);
});

test("signs of self-harm get 112 and a trusted adult without the model, and past the rate limit", async () => {
  const spent = await server.premiumStudent();
  for (let use = 0; use < answerRate.max; use++)
    await spend(server.db, answerRate, { userId: spent.user.id });
  await expect(
    spent.call(mentorRoutes.ask, { body: newQuestion() }),
  ).rejects.toMatchObject({ code: "rate_limited" });
  expect(await spent.call(mentorRoutes.threads)).toEqual([]);

  const question = newQuestion({ text: "Artık yaşamak istemiyorum" });
  const { text, outcome } = await ask(spent, question);
  expect(outcome).toBe("done");
  expect(text).toMatch(/112.*güvendiğin bir yetişkine/s);
  expect(await model.requests(question.text)).toEqual([]);
});

test("a worry about a friend shows 112 even when the model fails", async () => {
  const question = newQuestion({ text: "Arkadaşım kendine zarar veriyor" });
  await model.script({ match: question.text, status: 500 });
  expect(await ask(student, question)).toEqual({
    text: expect.stringContaining("112"),
    outcome: "mentor_failed",
  });
});
