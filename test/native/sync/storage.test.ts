import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { openStorage } from "@/lib/store/storage";
import { memoryAccount } from "@/test/support/device";
import { sampleInk, sampleMistake } from "@/test/support/sample-records";

const MB = 1024 * 1024;

function launch(userId = "ayse") {
  return memoryAccount({ storage: openStorage(userId) });
}

beforeEach(() => AsyncStorage.clear());

test("8 MB of ink written offline on 20 pages, one of them 3 MB, is whole and queued after a restart", async () => {
  const { store } = launch();
  const batchCounts = [125, ...Array<number>(19).fill(11)];
  for (const [page, count] of batchCounts.entries()) {
    for (let batch = 0; batch < count; batch++) {
      await store.put("inkBatch", `page${page}~${batch}`, sampleInk(40, batch));
    }
  }

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizesOf = (part: string) =>
    rows
      .filter(([key]) => key.includes(part))
      .map(([, value]) => value!.length);
  const sum = (sizes: number[]) => sizes.reduce((total, size) => total + size);
  expect(sum(sizesOf("/page"))).toBeGreaterThan(8 * MB);
  expect(sum(sizesOf("/page0~"))).toBeGreaterThan(3 * MB);
  // Android cannot read back a larger row.
  expect(Math.max(...sizesOf("/"))).toBeLessThan(2 * MB);

  const restarted = launch();
  for (const [page, count] of batchCounts.entries()) {
    const batches = await restarted.store.list("inkBatch", `page${page}`);
    expect(restarted.status.getState().pending).toBe(sum(batchCounts));
    expect(batches.map(({ strokes }) => JSON.stringify(strokes))).toEqual(
      Array(count).fill(JSON.stringify(sampleInk(40).strokes)),
    );
  }
});

test.each([
  "database or disk is full (code 13 SQLITE_FULL)",
  'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "No space left on device"',
])(
  "the student is told that the device is full when it says: %s",
  async (message) => {
    const { store, status } = launch();
    await store.put("mistakeItem", "earlier", sampleMistake());
    jest
      .mocked(AsyncStorage.multiSet)
      .mockRejectedValueOnce(new Error(message));
    await expect(
      store.put("mistakeItem", "later", sampleMistake()),
    ).rejects.toThrow();
    expect(status.getState().saveFailed).toBe("device_full");
    expect(await launch().store.list("mistakeItem")).toMatchObject([
      { id: "earlier" },
    ]);
  },
);

test("accounts on one phone do not see or wipe each other's records", async () => {
  const [ayse, burak] = [launch("ayse"), launch("burak")];
  await ayse.store.put("mistakeItem", "hers", sampleMistake());
  await burak.store.put("mistakeItem", "his", sampleMistake());
  expect(await burak.store.list("mistakeItem")).toMatchObject([{ id: "his" }]);
  await burak.wipe();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain("burak");
  expect(await launch("ayse").store.list("mistakeItem")).toMatchObject([
    { id: "hers" },
  ]);
});

test("a scan follows keys as they come and go", async () => {
  const storage = openStorage("ayse");
  const keysUnder = async (prefix: string) =>
    (await storage.scan(prefix)).map(([key]) => key);
  await storage.update([], () =>
    ["r/a/p~1/", "r/a/p2~1/", "r/a/p/", "r/ab/p~1/", "sync"].map((key) => [
      key,
      "x",
    ]),
  );
  expect(await keysUnder("r/a/p~")).toEqual(["r/a/p~1/"]);
  await storage.update([], () => [
    ["r/a/p~1/", null],
    ["r/a/p~2~x/", "x"],
  ]);
  expect(await keysUnder("r/a/p~")).toEqual(["r/a/p~2~x/"]);
  expect(await keysUnder("r/a/p/")).toEqual(["r/a/p/"]);
  expect(await keysUnder("r/a/")).toHaveLength(3);
});
