import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { parentLinks } from "@/drizzle/schema/parents";
import { invite } from "@/server/parents/links";
import { authRoutes } from "@/shared/auth/routes";
import { parentRoutes } from "@/shared/parents/routes";
import { todayFor } from "@/shared/study/today";
import { addDays } from "@/shared/time/day";
import { httpTransport, memoryAccount } from "@/test/support/device";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

const put = (student, status, id = randomUUID()) =>
  student.call(parentRoutes.putLink, { params: { id }, body: { status } });
const redeem = (parent, code) =>
  parent.call(parentRoutes.redeem, { body: { code } });

async function family() {
  const [student, parent] = await Promise.all([
    server.student(),
    server.parent(),
  ]);
  return { student, parent, link: await put(student, "pending") };
}

test("a code is taken in any letter case and with stray spaces, and the panel holds the four figures alone", async () => {
  const { student, parent, link } = await family();
  const date = todayFor({ timezone: "Europe/Istanbul" }, Date.now());
  const device = memoryAccount({ transport: httpTransport(student) });
  await device.store.put("profile", "profile", {
    examType: "LGS",
    examDate: addDays(date, 90),
    dailyMinutes: 60,
  });
  await device.store.put("studyLog", "now", {
    date,
    minutes: 40,
    questionsSolved: 25,
  });
  await device.store.put("studyLog", "old", {
    date: addDays(date, -8),
    minutes: 99,
    questionsSolved: 9,
  });
  await device.sync.run();

  await redeem(
    parent,
    ` ${link.code.slice(0, 3)} ${link.code.slice(3)}\n`.toLowerCase(),
  );
  expect(await parent.call(parentRoutes.panel)).toEqual([
    {
      linkId: link.id,
      email: student.user.email,
      syncedAt: expect.any(String),
      minutesThisWeek: 40,
      questionsSolved: 25,
      streak: 1,
      weakTopics: null,
    },
  ]);

  const sections = [
    { section: "lgs.sinav.fen", correct: 5, wrong: 3, blank: 12 },
    { section: "lgs.sinav.turkce", correct: 18, wrong: 0, blank: 2 },
  ];
  await device.store.put("mockExam", "mock", {
    examType: "LGS",
    paper: "lgs.sinav",
    date,
    sections,
  });
  await device.sync.run();
  const [{ weakTopics }] = await parent.call(parentRoutes.panel);
  expect(
    weakTopics.map(({ subject, topics }) => [subject, topics.length]),
  ).toEqual([["Fen Bilimleri", 3]]);
});

test("of parents who race for one code, exactly one gets it", async () => {
  const { link } = await family();
  const parents = await Promise.all([1, 2, 3, 4].map(server.parent));
  const outcomes = await Promise.allSettled(
    parents.map((parent) => redeem(parent, link.code)),
  );
  expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(
    1,
  );
});

test("a code lasts 48 hours", async () => {
  const { parent, link } = await family();
  expect((Date.parse(link.expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(
    48,
    1,
  );
  await server.db
    .update(parentLinks)
    .set({ expiresAt: new Date(Date.now() - 1) })
    .where(eq(parentLinks.id, link.id));
  await expect(redeem(parent, link.code)).rejects.toMatchObject({
    code: "code_unknown",
  });
});

test("a repeated request keeps the code, and a new code replaces it", async () => {
  const { student, parent, link } = await family();
  expect(await put(student, "pending", link.id)).toEqual(link);
  const renewed = await put(student, "pending");
  expect(await student.call(parentRoutes.links)).toEqual([renewed]);
  await expect(redeem(parent, link.code)).rejects.toMatchObject({
    code: "code_unknown",
  });
});

test("of codes asked for at once, one stays open", async () => {
  const student = await server.student();
  await Promise.all(
    ["a", "b", "c"].map((id) =>
      invite(server.db, student.user.id, id, new Date()),
    ),
  );
  expect(await student.call(parentRoutes.links)).toHaveLength(1);
});

test("a link in the spec's shape takes any id, and its code and expiry are the server's", async () => {
  const student = await server.student();
  const link = await student.call(parentRoutes.putLink, {
    params: { id: "link-1" },
    body: {
      id: "link-1",
      studentId: student.user.id,
      parentId: null,
      code: "ABC123",
      expiresAt: "2099-01-01T00:00:00Z",
      status: "pending",
    },
  });
  expect(link).toMatchObject({ id: "link-1", status: "pending" });
  expect(link.code).not.toBe("ABC123");
  expect(link.expiresAt).not.toContain("2099");
});

test("a parent who lost the reply can send the code again, until the link is revoked", async () => {
  const { student, parent, link } = await family();
  await redeem(parent, link.code);
  await redeem(parent, link.code);
  expect(await parent.call(parentRoutes.panel)).toHaveLength(1);
  await put(student, "revoked", link.id);
  await expect(redeem(parent, link.code)).rejects.toMatchObject({
    code: "code_unknown",
  });
});

test("after five wrong codes, even the right one must wait", async () => {
  const { parent, link } = await family();
  for (const letter of "ABCDE")
    await expect(redeem(parent, letter.repeat(6))).rejects.toMatchObject({
      code: "code_unknown",
    });
  await expect(redeem(parent, link.code)).rejects.toMatchObject({
    status: 429,
  });
});

test("revoking is final, also for a parent who linked twice", async () => {
  const { student, parent, link } = await family();
  await redeem(parent, link.code);
  const second = await put(student, "pending");
  await redeem(parent, second.code);
  await put(student, "revoked", second.id);

  expect(await put(student, "pending", second.id)).toMatchObject({
    status: "revoked",
  });
  await expect(put(student, "active", second.id)).rejects.toMatchObject({
    status: 400,
  });
  expect(await parent.call(parentRoutes.panel)).toEqual([]);
});

test("another student can neither read nor end a link, and deleting the account ends it", async () => {
  const { student, parent, link } = await family();
  await redeem(parent, link.code);
  const stranger = await server.student();
  await expect(put(stranger, "revoked", link.id)).rejects.toMatchObject({
    status: 404,
  });
  expect(await put(stranger, "pending", link.id)).toMatchObject({
    studentId: stranger.user.id,
    parentId: null,
  });
  await put(stranger, "revoked", link.id);
  expect(await parent.call(parentRoutes.panel)).toHaveLength(1);
  await student.call(authRoutes.deleteAccount);
  expect(await parent.call(parentRoutes.panel)).toEqual([]);
});
