import fc from "fast-check";
import { expect, test } from "vitest";
import type { Change, KeyValueStorage } from "@/lib/store/key-value";
import { withPacks } from "@/lib/store/packs";
import { MemoryStorage } from "@/test/support/device";

function write(storage: KeyValueStorage, changes: Change[]) {
  return storage.update(
    changes.map(([key]) => key),
    () => changes,
  );
}

test("packed storage answers as plain storage does, while values grow, shrink and go", async () => {
  const keys = [
    "r/a/p~1/",
    "r/a/p~2/",
    "r/a/p~2~x/",
    "r/a/p2~1/",
    "r/a/p/",
    "r/b/p~1/",
    "c/a~",
    "c/a~b",
  ];
  const prefixes = [
    "r/",
    "r/a/",
    "r/a/p~",
    "r/a/p~2~",
    "r/a/p~2/",
    "r/a/p/",
    "c/",
  ];
  const value = fc
    .tuple(fc.json({ maxDepth: 1 }), fc.constantFrom(0, 0, 2000))
    .map(([json, length]) => json.padEnd(length));
  const changes = fc.uniqueArray(
    fc.tuple(fc.constantFrom(...keys), fc.option(value)),
    { selector: ([key]) => key },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(changes), async (updates) => {
      const [plain, packed] = [
        new MemoryStorage(),
        withPacks(new MemoryStorage()),
      ];
      for (const update of updates) {
        await Promise.all([write(plain, update), write(packed, update)]);
        expect(await packed.get(keys)).toEqual(await plain.get(keys));
      }
      for (const prefix of prefixes) {
        expect((await packed.scan(prefix)).sort()).toEqual(
          (await plain.scan(prefix)).sort(),
        );
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a group's small records share a row, which stops growing well below Android's limit", async () => {
  const rows = new MemoryStorage();
  const packed = withPacks(rows);
  const records = Array.from({ length: 20_000 }, (_, index): Change => [
    `r/a/p~${index}/`,
    "x".repeat(200),
  ]);
  await write(packed, records.slice(0, 100));
  expect(rows.values.size).toBe(1);
  await write(packed, records);
  expect(rows.values.get("r/a/p~")!.length).toBeLessThan(70_000);
  expect(await packed.scan("r/a/p~")).toHaveLength(20_000);
});
