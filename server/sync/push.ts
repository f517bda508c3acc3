import { sql } from "drizzle-orm";
import { recordHeads, records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { dropAnalyses } from "@/server/mocks/analyses";
import { type Held, nameOf, rivalsOf } from "@/server/sync/held";
import { judge } from "@/server/sync/judge";
import { missingFiles } from "@/server/sync/missing-files";
import type { Envelope } from "@/shared/sync/envelope";
import type { PushReply } from "@/shared/sync/routes";

type Head = Omit<typeof recordHeads.$inferSelect, "syncedAt">;
type NewRow = Held & { revision: number };

/**
 * The one way records are written. `prepare` runs under the account's lock,
 * so what it reads cannot change before what it returns is stored.
 */
export function pushRecords(
  db: Database,
  userId: string,
  now: number,
  prepare: (tx: Database) => Envelope[] | Promise<Envelope[]>,
): Promise<PushReply> {
  return db.transaction(async (tx) => {
    const before = await lockHead(tx, userId, new Date(now));
    const pushed = await prepare(tx);
    const current = await rivalsOf(tx, userId, pushed);
    // Never below the clock, so that a server restored from a backup gives out no revision twice.
    const head = { ...before, revision: Math.max(before.revision, now) };
    const changed = new Map<string, NewRow>();
    const namedFiles = new Set<string>();

    const outcomes = pushed.map((record) => {
      const name = nameOf(record);
      const {
        outcome,
        change,
        fileIds = [],
      } = judge(record, changed.get(name) ?? current.get(name), {
        now,
        storedBytes: head.storedBytes,
      });
      for (const id of fileIds) namedFiles.add(id);
      if (change) {
        head.revision += 1;
        head.storedBytes += change.growth;
        changed.set(name, {
          ...change.row,
          revision: head.revision,
        });
      }
      return outcome;
    });

    const rows = [...changed.values()];
    if (rows.length > 0) await save(tx, head, rows);
    await dropAnalyses(tx, userId, deletedMockIds(rows));
    return {
      outcomes,
      missingFileIds: await missingFiles(tx, userId, [...namedFiles]),
      revisionBefore: before.revision,
      revision: changed.size > 0 ? head.revision : before.revision,
      serverTime: now,
    };
  });
}

function deletedMockIds(rows: NewRow[]): string[] {
  return rows
    .filter(({ kind, fields }) => kind === "mockExam" && !fields)
    .map(({ id }) => id);
}

async function lockHead(
  tx: Database,
  userId: string,
  syncedAt: Date,
): Promise<Head> {
  const { rows } = await tx.execute<Head>(sql`
    insert into ${recordHeads} (user_id, synced_at) values (${userId}, ${syncedAt.toISOString()})
    on conflict (user_id) do update set synced_at = excluded.synced_at
    returning user_id as "userId", revision::float8, stored_bytes::float8 as "storedBytes"`);
  return rows[0]!;
}

/** The rows travel as one parameter, so the statement does not grow with the batch. */
async function save(tx: Database, head: Head, rows: NewRow[]): Promise<void> {
  await tx.execute(sql`
    with advanced as (
      update ${recordHeads}
      set revision = ${head.revision}, stored_bytes = ${head.storedBytes}
      where user_id = ${head.userId}
    )
    insert into ${records} (user_id, kind, id, updated_at, write_id, revision, fields, file_ids)
    select ${head.userId}::uuid, * from json_to_recordset(${JSON.stringify(rows)}::text::json) as pushed (
      kind text, id text, "updatedAt" bigint, "writeId" text, revision bigint, fields text, "fileIds" text[]
    )
    on conflict (user_id, kind, id) do update set
      updated_at = excluded.updated_at, write_id = excluded.write_id, revision = excluded.revision,
      fields = excluded.fields, file_ids = excluded.file_ids`);
}
