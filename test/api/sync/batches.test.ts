import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { recordHeads } from "@/drizzle/schema/sync";
import { readRecords } from "@/server/sync/read";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import { syncRoutes } from "@/shared/sync/routes";
import { httpTransport } from "@/test/support/device";
import {
  sampleInk,
  sampleMistake,
  sampleMock,
} from "@/test/support/sample-records";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

async function student() {
  const account = await server.student();
  const transport = httpTransport(account);
  async function pages() {
    const found: Envelope[][] = [];
    for (let after: number | null = 0; after !== null;) {
      const { records, next } = await transport.pull({ after });
      found.push(records);
      after = next as number | null;
    }
    return found;
  }
  return { ...account, ...transport, pages };
}

function mistake(
  id: string,
  note: string,
  updatedAt = 1000,
  writeId = "a",
): Envelope {
  return {
    kind: "mistakeItem",
    id,
    updatedAt,
    writeId,
    fields: sampleMistake(note),
  };
}

test("the later write wins whichever arrives first, and the loser is told the winner", async () => {
  const { push } = await student();
  await push([mistake("m", "later", 2000)]);
  const { outcomes } = await push([mistake("m", "earlier", 1000, "z")]);
  expect(outcomes).toMatchObject([
    { status: "stale", current: { fields: { note: "later" } } },
  ]);
});

test("the write id breaks a tie, also within one batch", async () => {
  const { push, pages } = await student();
  await push(
    ["b", "c", "a"].map((writeId) => mistake("m", writeId, 1000, writeId)),
  );
  expect(await pages()).toMatchObject([[{ fields: { note: "c" } }]]);
});

test("a repeated push is confirmed and changes nothing", async () => {
  const { push } = await student();
  const { revision } = await push([mistake("m", "once")]);
  expect(await push([mistake("m", "once")])).toMatchObject({
    outcomes: [{ status: "saved" }],
    revision,
  });
});

test("each bad record is refused with its cause, and the rest are saved", async () => {
  const { push, pages } = await student();
  const { outcomes } = await push([
    { ...mistake("a", ""), kind: "mockExam", fields: sampleMock(99) },
    { ...mistake("b", ""), kind: "entitlement", fields: { premium: true } },
    { ...mistake("c", ""), kind: "constructor", fields: {} },
    { ...mistake("d", ""), kind: "inkBatch", fields: sampleInk(500) },
    mistake("e", "next year", Date.now() + 365 * 86_400_000),
    mistake("f", "good"),
  ]);
  expect(outcomes).toEqual([
    { status: "refused", code: "invalid_input" },
    { status: "refused", code: "unknown_kind" },
    { status: "refused", code: "unknown_kind" },
    { status: "refused", code: "too_large" },
    { status: "ahead", current: null },
    { status: "saved" },
  ]);
  expect(await pages()).toMatchObject([[{ id: "f" }]]);
});

test("a note comes back exactly, with a NUL, half an emoji, quotes and backslashes", async () => {
  const { push, pages } = await student();
  const note = 'İşlem \u0000 \ud83d \\u0000 "x" \\frac \'; -- 😀';
  await push([mistake("m", note)]);
  expect(await pages()).toMatchObject([[{ fields: { note } }]]);
});

test("a pull is cut into pages by count and by size, and skips nothing", async () => {
  const { push, pages } = await student();
  const tombstones = Array.from({ length: 2500 }, (_, index) => ({
    ...mistake(`m${index}`, ""),
    fields: null,
  }));
  const ink = Array.from({ length: 6 }, (_, index) => ({
    ...mistake(`p~${index}`, ""),
    kind: "inkBatch",
    fields: sampleInk(300),
  }));
  const all = [...tombstones, ...ink];
  for (let start = 0; start < all.length; start += 500) {
    await push(all.slice(start, start + 500));
  }
  const found = await pages();
  expect(found.map((page) => page.length)).toEqual([2000, 503, 3, 0]);
  expect(found.flat().map(({ id }) => id)).toEqual(all.map(({ id }) => id));
});

test("a reader that follows the revision misses none of many concurrent writes", async () => {
  const { push, pull } = await student();
  const seen = new Set<string>();
  let after = 0;
  async function follow() {
    const { records, revision } = await pull({ after });
    for (const { id } of records) seen.add(id);
    after = revision;
  }
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 100 }, (_, index) => push([mistake(`m${index}`, "")])),
  ).finally(() => (isWriting = false));
  while (isWriting) await follow();
  await writes;
  await follow();
  expect(seen.size).toBe(100);
});

test("two students' records with the same id stay apart", async () => {
  const [first, second] = [await student(), await student()];
  await first.push([mistake("m", "first's", 2000)]);
  await second.push([mistake("m", "second's", 1000)]);
  expect(await first.pages()).toMatchObject([
    [{ fields: { note: "first's" } }],
  ]);
  expect(await second.pages()).toMatchObject([
    [{ fields: { note: "second's" } }],
  ]);
});

test("a full account is refused more, and gets room back by deleting", async () => {
  const { push, user } = await student();
  await push([mistake("old", "x".repeat(3000))]);
  await server.db
    .update(recordHeads)
    .set({ storedBytes: syncLimits.accountBytes })
    .where(eq(recordHeads.userId, user.id));
  expect((await push([mistake("new", "")])).outcomes).toEqual([
    { status: "refused", code: "storage_full" },
  ]);
  await push([{ ...mistake("old", "", 2000), fields: null }]);
  expect((await push([mistake("new", "")])).outcomes).toEqual([
    { status: "saved" },
  ]);
});

test("a batch past the limits is refused whole", async () => {
  const { push, open } = await student();
  await expect(
    push(Array.from({ length: 501 }, () => mistake("m", ""))),
  ).rejects.toMatchObject({ code: "invalid_input" });
  await expect(
    push([mistake("m", "x".repeat(2_000_001))]),
  ).rejects.toMatchObject({
    code: "too_large",
  });
  expect(
    (await open(syncRoutes.pull, { query: { after: "soon" } })).status,
  ).toBe(400);
});

test("the server reads a kind or one group of it, without what was deleted", async () => {
  const { push, user } = await student();
  await push([
    mistake("p_1~a", "kept"),
    mistake("px1~a", "another page"),
    mistake("p_10~a", "a page with a longer id"),
    { ...mistake("p_1~b", ""), fields: null },
  ]);
  expect(await readRecords(server.db, user.id, "mistakeItem")).toHaveLength(3);
  expect(
    await readRecords(server.db, user.id, "mistakeItem", "p_1"),
  ).toMatchObject([{ id: "p_1~a", note: "kept", updatedAt: 1000 }]);
});

test("a push that loses to one large record 500 times gets a small reply", async () => {
  const { push } = await student();
  const ink = { kind: "inkBatch", id: "page~1", writeId: "a" };
  const large = await push([
    { ...ink, updatedAt: 2000, fields: sampleInk(350) },
  ]);
  expect(large.outcomes).toEqual([{ status: "saved" }]);

  const reply = await push(
    Array(syncLimits.pushRecords).fill({
      ...ink,
      updatedAt: 1000,
      fields: null,
    }),
  );
  expect(JSON.stringify(reply).length).toBeLessThan(syncLimits.pushBytes);
});
