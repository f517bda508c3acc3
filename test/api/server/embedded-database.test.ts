import fs from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { beforeAll, expect, test, vi } from "vitest";
import { users } from "@/drizzle/schema/auth";
import { openEmbedded } from "@/server/database/embedded";
import { scratchFolder } from "@/test/support/scratch-folder";

const dataDir = scratchFolder();

beforeAll(() => {
  // What a first start leaves behind if it is interrupted.
  fs.mkdirSync(join(dataDir, "database.new"));
  fs.writeFileSync(join(dataDir, "database.new/PG_VERSION"), "");
});

test("every commit is flushed to the disk before it is acknowledged", async ({
  onTestFinished,
}) => {
  const { db, close } = await openEmbedded(dataDir);
  onTestFinished(close);
  const flush = vi.spyOn(fs, "fsyncSync");
  for (let commit = 0; commit < 20; commit++) {
    flush.mockClear();
    await db
      .insert(users)
      .values({ email: `${commit}@example.com`, passwordHash: "" });
    expect(flush).toHaveBeenCalled();
  }
});

test("upkeep lets a table that is often rewritten reuse its space", async ({
  onTestFinished,
}) => {
  const { db, tidy, close } = await openEmbedded(dataDir);
  onTestFinished(close);
  await db.execute(
    sql`create table busy as select generate_series(1, 5000) as n`,
  );
  const size = async () =>
    (
      await db.execute<{ bytes: number }>(
        sql`select pg_relation_size('busy')::int as bytes`,
      )
    ).rows[0]!.bytes;
  const fresh = await size();
  for (let round = 0; round < 6; round++) {
    await db.execute(sql`update busy set n = n + 1`);
    await tidy?.();
  }
  expect(await size()).toBeLessThanOrEqual(2 * fresh);
});

test("data from a later release is refused, not misread", async () => {
  const { db, close } = await openEmbedded(dataDir);
  await db.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9999999999999)`,
  );
  await close();
  await expect(openEmbedded(dataDir)).rejects.toThrow(
    "Install a newer Sorudaş",
  );
});
