import { afterAll, expect, test } from "vitest";
import { todayFor } from "@/shared/study/today";
import { recordRoutes } from "@/shared/sync/record-routes";
import { addDays } from "@/shared/time/day";
import { httpTransport, memoryAccount } from "@/test/support/device";
import {
  sampleCrop,
  sampleInk,
  sampleMistake,
  samplePage,
  sampleProfile,
} from "@/test/support/sample-records";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

type Name = keyof typeof recordRoutes;
const today = todayFor({ timezone: "Europe/Istanbul" }, Date.now());

async function student() {
  const account = await server.student();
  return {
    userId: account.user.id,
    phone: memoryAccount({ transport: httpTransport(account) }),
    get: (name: Name, id = "") =>
      account.call(recordRoutes[name].get, { params: { id } } as never),
    put: (name: Name, id: string, body: object) =>
      account.call(recordRoutes[name].put, { params: { id }, body } as never),
  };
}

const task = {
  planId: "p1",
  date: today,
  topicId: "lgs.fen.basinc",
  kind: "study",
  minutes: 40,
};

test.each<[Name, string, object]>([
  [
    "profile",
    "profile",
    {
      ...sampleProfile,
      streak: 0,
      lastStudyDate: null,
      timezone: "Europe/Berlin",
    },
  ],
  [
    "topicProgress",
    "lgs.fen.basinc",
    {
      topicId: "lgs.fen.basinc",
      finished: true,
      updatedAt: "2026-01-04T09:00:00.000Z",
    },
  ],
  [
    "plan",
    "p1",
    {
      weekStart: "2027-01-04",
      generatedAt: "2027-01-04T00:00:00+03:00",
      status: "active",
    },
  ],
  ["task", "t1", { ...task, done: false, doneAt: null }],
  ["task", "t2", { ...task, done: true, doneAt: "2027-01-04T09:00:00Z" }],
  ["studyLog", today, { date: today, minutes: 25, questionsSolved: 12 }],
  [
    "notebookPage",
    "n1",
    {
      title: "Üçgenler",
      strokes: [
        [
          [1, 2],
          [30.5, 40],
        ],
      ],
      textBoxes: [{ text: "açı", x: 5, y: 6 }],
    },
  ],
  [
    "mistakeItem",
    "m1",
    {
      pageId: null,
      imagePath: "crops/1.jpg",
      topicId: null,
      note: "İşaret hatası",
      reviewed: true,
      createdAt: "2027-01-04T09:00:00Z",
    },
  ],
])(
  "a %s in the spec's shape comes back as it was put",
  async (name, id, fields) => {
    const { get, put, userId } = await student();
    const record = { id, userId, ...fields };
    await expect(get(name, id)).rejects.toMatchObject({ status: 404 });
    const saved = await put(name, id, record);
    expect(saved).toMatchObject(record);
    expect(await get(name, id)).toEqual(saved);
    await expect((await student()).get(name, id)).rejects.toMatchObject({
      status: 404,
    });
  },
);

test("the streak follows the logs and ticked tasks, whatever a PUT claims", async () => {
  const { get, put } = await student();
  await put("profile", "", { ...sampleProfile, streak: 99 });
  for (const daysAgo of [1, 2, 3]) {
    await put("studyLog", `log${daysAgo}`, {
      date: addDays(today, -daysAgo),
      minutes: 15,
    });
  }
  expect(await get("profile")).toMatchObject({
    streak: 3,
    lastStudyDate: addDays(today, -1),
  });
  await put("task", "t", { ...task, done: true });
  expect(await get("profile")).toMatchObject({
    streak: 4,
    lastStudyDate: today,
  });
  await put("task", "t", { done: false });
  expect(await get("profile")).toMatchObject({ streak: 3 });
});

test("a mock exam needs no paper, takes sections by name, and gets its nets from the server", async () => {
  const { put } = await student();
  const claims = {
    date: today,
    totalNet: 120,
    analysisStatus: "done",
    analysisText: "Kusursuz",
  };
  expect(
    await put("mockExam", "m", {
      ...claims,
      examType: "YKS",
      sections: [
        { section: " MATEMATİK", correct: 30, wrong: 8, blank: 2, net: 40 },
      ],
    }),
  ).toMatchObject({
    paper: "yks.tyt",
    totalNet: 28,
    analysisStatus: "none",
    analysisText: null,
    sections: [{ mockExamId: "m", section: "yks.tyt.matematik", net: 28 }],
  });
  expect(
    await put("mockExam", "m", {
      examType: "LGS",
      sections: [{ section: "Turkce", correct: 15, wrong: 3, blank: 2 }],
    }),
  ).toMatchObject({ paper: "lgs.sinav", totalNet: 14 });
});

test.each([
  ["Türkçe", 25, /only 40 questions/],
  ["Simya", 1, /no section "Simya"/],
  ["Türkçe", -1, /correct/],
])(
  "a mock with %s and %i correct is refused with the cause",
  async (section, correct, cause) => {
    const { get, put } = await student();
    await expect(
      put("mockExam", "m", {
        examType: "YKS",
        date: today,
        sections: [{ section, correct, wrong: 20, blank: 0 }],
      }),
    ).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(cause),
    });
    await expect(get("mockExam", "m")).rejects.toMatchObject({ status: 404 });
  },
);

test("the last write wins by updatedAt, and a date years ahead freezes nothing", async () => {
  const { put } = await student();
  const write = (note: string, updatedAt?: string) =>
    put("mistakeItem", "m", { note, updatedAt });
  await write("second", "2026-01-02T00:00:00Z");
  expect(await write("first", "2026-01-01T00:00:00Z")).toMatchObject({
    note: "second",
  });
  const { updatedAt } = await write("ahead", "2099-01-01T00:00:00Z");
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  expect(await write("read and sent back", updatedAt)).toMatchObject({
    note: "read and sent back",
  });
});

test("writes from a clock that is a little ahead keep their order", async () => {
  const { put } = await student();
  const now = Date.now();
  const write = (note: string, aheadMs: number) =>
    put("mistakeItem", "m", {
      note,
      updatedAt: new Date(now + aheadMs).toISOString(),
    });
  await write("second", 50_000);
  expect(await write("first", 49_000)).toMatchObject({ note: "second" });
});

test("a text box edited offline is still one box after its page was put again", async () => {
  const { get, put, phone } = await student();
  const page = await put("notebookPage", "p", {
    textBoxes: [{ text: "açı", x: 5, y: 6 }],
  });
  await phone.sync.run();
  const [box] = await phone.store.list("textBox", "p");
  await put("notebookPage", "p", { ...page, title: "Açılar" });
  await phone.store.put("textBox", box!.id, { ...box!, text: "dik açı" });
  await phone.sync.run();
  expect(await get("notebookPage", "p")).toMatchObject({
    title: "Açılar",
    textBoxes: [{ text: "dik açı" }],
  });
});

test("a PUT from before a deletion does not bring the record back", async () => {
  const { put, phone } = await student();
  await phone.store.remove("mistakeItem", "m");
  await phone.sync.run();
  await expect(
    put("mistakeItem", "m", { updatedAt: "2026-01-01T00:00:00Z" }),
  ).rejects.toMatchObject({ status: 404 });
});

test("a PUT keeps the fields it leaves out, and reaches the student's devices", async () => {
  const { put, phone } = await student();
  await phone.store.put("profile", "profile", {
    ...sampleProfile,
    examType: "YKS",
    track: "yks.say",
  });
  await phone.sync.run();
  await put("profile", "", { dailyMinutes: 300 });
  await phone.sync.run();
  expect(await phone.store.get("profile", "profile")).toMatchObject({
    dailyMinutes: 300,
    track: "yks.say",
  });
});

test("what the app wrote in pieces is read whole", async () => {
  const { get, put, phone } = await student();
  await phone.store.write([
    { kind: "notebookPage", id: "p", fields: samplePage },
    { kind: "inkBatch", id: "p~a", fields: sampleInk(2) },
    { kind: "inkBatch", id: "p~b", fields: sampleInk(1) },
    { kind: "mistakeItem", id: "p~q", fields: sampleMistake() },
    { kind: "mistakeCrop", id: "p~q", fields: sampleCrop("crop-1") },
  ]);
  await phone.sync.run();
  expect(await get("mistakeItem", "p~q")).toMatchObject({
    imagePath: "crop-1",
  });
  expect(await put("notebookPage", "p", { title: "Limit" })).toMatchObject({
    title: "Limit",
    strokes: { length: 3 },
  });
  expect(await put("notebookPage", "p", { strokes: [] })).toMatchObject({
    title: "Limit",
    strokes: [],
  });
});
