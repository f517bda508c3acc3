import { expect, test } from "vitest";
import { DEVICE_FORMAT } from "@/lib/store/format";
import { checkFields, type Kind } from "@/shared/sync/kinds";
import formatOne from "@/test/fixtures/device/format-1.json" with { type: "json" };
import { memoryAccount, MemoryStorage } from "@/test/support/device";

// The fixture is what a released app left on a phone. It is never rewritten: a new format gets a new one.
function open(rows: Record<string, string>) {
  const storage = new MemoryStorage(new Map(Object.entries(rows)));
  return { storage, account: memoryAccount({ storage }) };
}

test("a device in format 1 opens offline, with its unsent record and file still queued", async () => {
  const { store, sync, status } = open(formatOne).account;
  await sync.run();
  expect(status.getState()).toMatchObject({
    complete: true,
    pending: 2,
    problem: "offline",
  });
  const notes = (await store.list("mistakeItem")).map(({ note }) => note);
  expect(notes).toEqual(["İşareti unutmuşum.", "Gönderilmedi"]);
});

const storedKinds = Object.keys(formatOne)
  .filter((key) => key.startsWith("r/"))
  .map((key) => key.split("/")[1] as Kind);

// Reads do not run the schemas, so a field that gains a default needs a migration.
test.each(storedKinds)(
  "a %s in format 1 is what today's schema expects",
  async (kind) => {
    const [record] = await open(formatOne).account.store.list(kind);
    const { id, updatedAt } = record!;
    expect({ ...checkFields(kind, record), id, updatedAt }).toEqual(record);
  },
);

test("data from a later release is refused and left as it is", async () => {
  const rows = { ...formatOne, format: String(DEVICE_FORMAT + 1) };
  const { storage, account } = open(rows);
  await expect(account.store.list("profile")).rejects.toMatchObject({
    code: "newer_format",
  });
  await expect(
    account.store.remove("profile", "profile"),
  ).rejects.toMatchObject({ code: "newer_format" });
  await account.sync.run();
  expect(Object.fromEntries(storage.values)).toEqual(rows);
});
