import { expect, test, vi } from "vitest";
import { scopePrefix } from "@/lib/store/keys";
import {
  memoryAccount,
  memoryFolder,
  MemoryStorage,
} from "@/test/support/device";
import {
  sampleInk,
  sampleMistake,
  sampleMock,
} from "@/test/support/sample-records";

const MISTAKES = scopePrefix("mistakeItem");

function device() {
  const storage = new MemoryStorage();
  const restart = () => memoryAccount({ storage });
  return { ...restart(), storage, restart };
}

test("a write shows at once, and survives a restart once its promise resolves", async () => {
  const { store, views, restart } = device();
  expect(views.snapshot(MISTAKES)).toBeUndefined();
  expect(await store.list("mistakeItem")).toEqual([]);
  const saving = store.put("mistakeItem", "m", sampleMistake("sign error"));
  expect(views.snapshot(MISTAKES)).toMatchObject([
    { id: "m", note: "sign error" },
  ]);
  await saving;

  const restarted = restart();
  expect(await restarted.store.get("mistakeItem", "m")).toMatchObject({
    note: "sign error",
  });
  expect(restarted.status.getState().pending).toBe(1);
});

test("writes made while a list is loading are in it when it arrives", async () => {
  const { store, restart } = device();
  await store.put("mistakeItem", "deleted", sampleMistake());
  const restarted = restart().store;
  const loading = restarted.list("mistakeItem");
  void restarted.remove("mistakeItem", "deleted");
  void restarted.put("mistakeItem", "added", sampleMistake());
  expect(await loading).toMatchObject([{ id: "added" }]);
});

test("a list and its records keep their identity until they change", async () => {
  const { store } = device();
  await store.put("mistakeItem", "a", sampleMistake());
  const before = await store.list("mistakeItem");
  await store.put("mockExam", "m", sampleMock());
  expect(await store.list("mistakeItem")).toBe(before);
  await store.put("mistakeItem", "b", sampleMistake());
  expect((await store.list("mistakeItem"))[0]).toBe(before[0]);
  expect(await store.get("mistakeItem", "a")).toBe(before[0]);
});

test("a group is read alone, and again after it has left memory", async () => {
  const { store, storage } = device();
  await store.write(
    ["p1~a", "p10~a", "p1"].map((id) => ({
      kind: "inkBatch",
      id,
      fields: sampleInk(),
    })),
  );
  const scan = vi.spyOn(storage, "scan");
  expect(await store.list("inkBatch", "p1")).toMatchObject([{ id: "p1~a" }]);
  await store.list("inkBatch", "p1");
  expect(scan.mock.calls).toEqual([["r/inkBatch/p1~"]]);

  for (let page = 0; page < 50; page++)
    await store.list("inkBatch", `other${page}`);
  expect(await store.list("inkBatch", "p1")).toHaveLength(1);
  expect(scan).toHaveBeenLastCalledWith("r/inkBatch/p1~");
});

test("an edit is dated after the version it replaces, though the clock went back", async () => {
  let now = 5000;
  const { store } = memoryAccount({ now: () => now });
  await store.put("mistakeItem", "m", sampleMistake("first"));
  now = 1000;
  await store.put("mistakeItem", "m", sampleMistake("second"));
  expect(await store.get("mistakeItem", "m")).toMatchObject({
    note: "second",
    updatedAt: 5001,
  });
});

test.each([
  ["a bad id", { kind: "mistakeItem", id: "a/b", fields: sampleMistake() }],
  ["impossible fields", { kind: "mockExam", id: "m", fields: sampleMock(99) }],
  ["too much ink", { kind: "inkBatch", id: "p~a", fields: sampleInk(500) }],
] as const)(
  "a call with %s writes nothing, and the student is told",
  async (_, bad) => {
    const { store, status } = device();
    const good = {
      kind: "mistakeItem",
      id: "good",
      fields: sampleMistake(),
    } as const;
    await expect(store.write([good, bad])).rejects.toMatchObject({
      code: "save_invalid",
    });
    expect(await store.list("mistakeItem")).toEqual([]);
    expect(status.getState().saveFailed).toBe("save_invalid");
  },
);

test.each([
  ["isFull", "device_full"],
  ["isUnreadable", "save_failed"],
] as const)(
  "when storage %s, the student is told, and the change is saved once it can be",
  async (fault, code) => {
    const { store, storage, status, sync, restart } = device();
    await store.put("mistakeItem", "earlier", sampleMistake());
    await store.list("mistakeItem");
    storage[fault] = true;
    await expect(
      store.put("mistakeItem", "later", sampleMistake()),
    ).rejects.toMatchObject({ code });
    expect(status.getState().saveFailed).toBe(code);
    expect(await store.list("mistakeItem")).toHaveLength(2);

    storage[fault] = false;
    await sync.run();
    expect(status.getState().saveFailed).toBeNull();
    expect(await restart().store.list("mistakeItem")).toHaveLength(2);
  },
);

test("a device that is full from the start says so too", async () => {
  const { store, storage, status } = device();
  storage.isFull = true;
  await expect(
    store.put("mistakeItem", "m", sampleMistake()),
  ).rejects.toMatchObject({ code: "device_full" });
  expect(status.getState().saveFailed).toBe("device_full");
});

test("a failed read is an error and never an empty page, and the next read tries again", async () => {
  const { store, storage, restart } = device();
  await store.put("inkBatch", "p~a", sampleInk());
  const restarted = restart().store;
  storage.isUnreadable = true;
  await expect(restarted.list("inkBatch", "p")).rejects.toThrow(
    "disk I/O error",
  );
  storage.isUnreadable = false;
  expect(await restarted.list("inkBatch", "p")).toHaveLength(1);
});

test("a watcher hears of changes to kinds that nobody has loaded", async () => {
  const { store } = device();
  const watcher = vi.fn();
  const stop = store.watch(watcher);
  await store.remove("mistakeItem", "m");
  stop();
  await store.remove("mistakeItem", "n");
  expect(watcher.mock.calls).toEqual([[[{ kind: "mistakeItem", id: "m" }]]]);
});

test("a wiped account leaves nothing on the device, not even by a late write", async () => {
  const [storage, folder] = [new MemoryStorage(), memoryFolder()];
  const account = memoryAccount({ storage, folder });
  const writeAll = () =>
    Promise.allSettled([
      account.store.put("mistakeItem", "m", sampleMistake()),
      account.cache.set("draft", "Bu soruyu"),
      account.files.save("crop", {
        bytes: new Uint8Array(1),
        type: "image/jpeg",
      }),
    ]);
  await writeAll();
  expect(await folder.ids()).toEqual(["crop"]);
  await account.wipe();
  await writeAll();
  expect(storage.values.size).toBe(0);
  expect(await folder.ids()).toEqual([]);
});
