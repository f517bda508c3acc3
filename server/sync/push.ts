import { sql } from "drizzle-orm";
import { recordHeads, records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { judge, type Row } from "@/server/sync/judge";
import { missingFiles } from "@/server/sync/missing-files";
import type { Envelope } from "@/shared/sync/envelope";
import type { PushReply } from "@/shared/sync/routes";

type Head = typeof recordHeads.$inferSelect;
type Named = Pick<Envelope, "kind" | "id">;
type NewRow = Row & { revision: number; fileIds: string[] | null };

export function nameOf({ kind, id }: Named): string {
  return `${kind}/${id}`;
}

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
    const current = await currentRows(tx, userId, pushed);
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
          fileIds: fileIds.length > 0 ? fileIds : null,
        });
      }
      return outcome;
    });

    if (changed.size > 0) await save(tx, head, [...changed.values()]);
    return {
      outcomes,
      missingFileIds: await missingFiles(tx, userId, [...namedFiles]),
      revisionBefore: before.revision,
      revision: changed.size > 0 ? head.revision : before.revision,
      serverTime: now,
    };
  });
}

async function lockHead(
  tx: Database,
  userId: string,
  syncedAt: Date,
): Promise<Head> {
  const [head] = await tx
    .insert(recordHeads)
    .values({ userId, syncedAt })
    .onConflictDoUpdate({ target: recordHeads.userId, set: { syncedAt } })
    .returning();
  return head!;
}

/** The stored rows of these records, tombstones included, by `nameOf`. */
export async function currentRows(
  tx: Database,
  userId: string,
  pushed: Named[],
): Promise<Map<string, Row>> {
  const names = JSON.stringify(pushed.map(({ kind, id }) => ({ kind, id })));
  // The limit makes it one index look-up a record, however the planner misjudges a large account.
  const { rows } = await tx.execute<{ row: Row }>(sql`
    select to_json(found) as row
    from json_to_recordset(${names}::text::json) as pushed (kind text, id text),
    lateral (
      select kind, id, updated_at as "updatedAt", write_id as "writeId", fields
      from ${records}
      where user_id = ${userId} and kind = pushed.kind and id = pushed.id
      limit 1
    ) as found`);
  return new Map(rows.map(({ row }) => [nameOf(row), row]));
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
