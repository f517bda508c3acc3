import { eq } from "drizzle-orm";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { sessions } from "@/drizzle/schema/auth";
import { recordHeads, records } from "@/drizzle/schema/sync";
import type { Device } from "@/lib/sync/account";
import { readRecords } from "@/server/sync/read";
import { authRoutes } from "@/shared/auth/routes";
import { syncLimits } from "@/shared/sync/envelope";
import {
  httpTransport,
  memoryAccount,
  MemoryStorage,
  offline,
} from "@/test/support/device";
import {
  sampleInk,
  sampleMistake,
  sampleMock,
  sampleProfile,
} from "@/test/support/sample-records";
import {
  type Account,
  startTestServer,
  testPassword,
} from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

const MINUTE = 60_000;

async function signedIn(student: Account, device: Partial<Device> = {}) {
  const account = memoryAccount({
    transport: httpTransport(student),
    ...device,
  });
  await account.sync.run();
  return account;
}

async function notesOnServer({ user }: Account) {
  const items = await readRecords(server.db, user.id, "mistakeItem");
  return items.map(({ note }) => note).sort();
}

test.each(["tablet", "phone"])(
  "an item edited offline and deleted elsewhere five minutes later stays gone when the %s syncs first",
  async (first) => {
    const student = await server.student();
    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => void vi.useRealTimers());
    const phone = await signedIn(student);
    await phone.store.put("mistakeItem", "m", sampleMistake());
    await phone.sync.run();
    const tablet = await signedIn(student);
    await tablet.store.put("mistakeItem", "m", sampleMistake("edited"));
    vi.advanceTimersByTime(5 * MINUTE);
    await phone.store.remove("mistakeItem", "m");

    const order = first === "tablet" ? [tablet, phone] : [phone, tablet];
    for (const device of [...order, ...order]) await device.sync.run();
    for (const device of [...order, await signedIn(student)]) {
      expect(await device.store.list("mistakeItem")).toEqual([]);
    }
    expect(await notesOnServer(student)).toEqual([]);
  },
);

test("changes that met a 401 reach the server after the student signs in again", async () => {
  const student = await server.student();
  const storage = new MemoryStorage();
  const phone = await signedIn(student, { storage });
  await phone.store.put("mockExam", "m", sampleMock());
  await server.db.delete(sessions).where(eq(sessions.userId, student.user.id));
  await phone.sync.run();
  expect(phone.status.getState()).toMatchObject({
    problem: "unauthorized",
    pending: 1,
  });

  const body = { email: student.user.email, password: testPassword };
  await signedIn(
    server.as(await server.anyone.call(authRoutes.signIn, { body })),
    { storage },
  );
  expect(
    await readRecords(server.db, student.user.id, "mockExam"),
  ).toHaveLength(1);
});

test("an edit made with a clock years ahead is kept, and loses to a later one from a device that never saw it", async () => {
  const student = await server.student();
  vi.useFakeTimers({ toFake: ["Date"] });
  onTestFinished(() => void vi.useRealTimers());
  let clockError = 0;
  const wrong = await signedIn(student, { now: () => Date.now() + clockError });
  const right = await signedIn(student);
  clockError = 5 * 365 * 24 * 60 * MINUTE;
  await wrong.store.put("mistakeItem", "m", sampleMistake("from the future"));
  await wrong.sync.run();
  expect(await notesOnServer(student)).toEqual(["from the future"]);
  vi.advanceTimersByTime(1000);
  await right.store.put("mistakeItem", "m", sampleMistake("later"));
  await right.sync.run();
  expect(await notesOnServer(student)).toEqual(["later"]);
});

test("a new device is ready to plan before its notebooks arrive, and goes on from there after a restart", async () => {
  const student = await server.student();
  const old = await signedIn(student);
  await old.store.put("inkBatch", "p~a", sampleInk());
  await old.store.put("mistakeItem", "m", sampleMistake());
  await old.store.put("profile", "profile", sampleProfile);
  await old.sync.run();

  const [storage, transport] = [new MemoryStorage(), httpTransport(student)];
  const pull = vi
    .fn(transport.pull)
    .mockImplementation(offline)
    .mockImplementationOnce(transport.pull);
  const interrupted = await signedIn(student, {
    storage,
    transport: { ...transport, pull },
  });
  expect(interrupted.status.getState()).toMatchObject({
    ready: true,
    listsReady: false,
  });
  expect(await interrupted.store.get("profile", "profile")).toMatchObject(
    sampleProfile,
  );

  pull.mockClear().mockImplementation(transport.pull);
  const resumed = await signedIn(student, {
    storage,
    transport: { ...transport, pull },
  });
  expect(pull.mock.calls.map(([{ stage }]) => stage)).toEqual(["lists", "ink"]);
  expect(resumed.status.getState().complete).toBe(true);
  expect(await resumed.store.list("inkBatch", "p")).toHaveLength(1);
});

test("a new device that cannot reach the server is not ready", async () => {
  const account = memoryAccount();
  await account.sync.run();
  expect(account.status.getState()).toMatchObject({
    ready: false,
    phase: "offline",
  });
});

test("a device that writes alone fetches nothing back", async () => {
  const student = await server.student();
  const transport = httpTransport(student);
  const phone = await signedIn(student, { transport });
  const pull = vi.spyOn(transport, "pull");
  await phone.store.put("inkBatch", "p~a", sampleInk());
  await phone.sync.run();
  expect(pull).not.toHaveBeenCalled();
  await phone.sync.run();
  expect(pull).toHaveResolvedWith(expect.objectContaining({ records: [] }));
});

test("a full device still gets its changes to the server", async () => {
  const student = await server.student();
  const storage = new MemoryStorage();
  const phone = await signedIn(student, { storage });
  storage.isFull = true;
  void phone.store.put("mistakeItem", "m", sampleMistake("in memory only"));
  await phone.sync.run();
  expect(phone.status.getState()).toMatchObject({
    saveFailed: "device_full",
    pending: 0,
  });
  expect(await notesOnServer(student)).toEqual(["in memory only"]);
});

test("refused records are set aside without blocking others, until they are sent again or given up", async () => {
  const student = await server.student();
  const storage = new MemoryStorage();
  const setStoredBytes = (storedBytes: number) =>
    server.db
      .update(recordHeads)
      .set({ storedBytes })
      .where(eq(recordHeads.userId, student.user.id));
  let phone = await signedIn(student, { storage });
  const write = (id: string, note: string) =>
    phone.store.put("mistakeItem", id, sampleMistake(note));
  await Promise.all([write("a", "a1"), write("b", "b1"), write("c", "c1")]);
  await phone.sync.run();

  await setStoredBytes(syncLimits.accountBytes);
  await Promise.all([
    write("a", "a longer"),
    write("b", "b longer"),
    write("c", "c2"),
  ]);
  await phone.sync.run();
  expect(await notesOnServer(student)).toEqual(["a1", "b1", "c2"]);

  phone = await signedIn(student, { storage });
  const { refused } = phone.status.getState();
  expect(refused).toEqual(
    ["a", "b"].map((id) => ({ kind: "mistakeItem", id, code: "storage_full" })),
  );
  await phone.giveUp(refused[0]!);
  expect(await phone.store.get("mistakeItem", "a")).toMatchObject({
    note: "a1",
  });
  await setStoredBytes(0);
  await phone.retryRefused();
  expect(await notesOnServer(student)).toEqual(["a1", "b longer", "c2"]);
  expect(phone.status.getState().pending).toBe(0);
});

test("a server restored from a backup gets the later work back from a device", async () => {
  const student = await server.student();
  const { db } = server;
  const phone = await signedIn(student);
  await phone.store.put("mistakeItem", "a", sampleMistake("before the backup"));
  await phone.sync.run();
  const ofStudent = eq(recordHeads.userId, student.user.id);
  const [head] = await db.select().from(recordHeads).where(ofStudent);
  await phone.store.put(
    "mistakeItem",
    "lost",
    sampleMistake("after the backup"),
  );
  await phone.sync.run();

  await db.delete(records).where(eq(records.id, "lost"));
  await db.update(recordHeads).set(head!).where(ofStudent);
  await phone.sync.run();
  expect(await notesOnServer(student)).toEqual([
    "after the backup",
    "before the backup",
  ]);
});

test("a device whose deletions lost to more large records than fit one reply still gets them all", async () => {
  const student = await server.student();
  const ids = Array.from({ length: 12 }, (_, place) => `page~${place}`);
  const phone = await signedIn(student);
  for (const id of ids) await phone.store.put("inkBatch", id, sampleInk());
  await phone.sync.run();

  const transport = httpTransport(student);
  const statuses = new Set<string>();
  const tablet = await signedIn(student, {
    transport: {
      ...transport,
      async push(batch) {
        const updatedAt = Date.now() + 1000;
        for (const record of batch) {
          await transport.push([
            { ...record, updatedAt, fields: sampleInk(350) },
          ]);
        }
        const reply = await transport.push(batch);
        for (const { status } of reply.outcomes) statuses.add(status);
        return reply;
      },
    },
  });
  for (const id of ids) await tablet.store.remove("inkBatch", id);
  await tablet.sync.run();
  await tablet.sync.run();

  expect([...statuses]).toEqual(["stale", "refused"]);
  const batches = await tablet.store.list("inkBatch", "page");
  expect(batches.map(({ strokes }) => strokes.length)).toEqual(
    ids.map(() => 350),
  );
});
