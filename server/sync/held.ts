import { sql } from "drizzle-orm";
import { records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { type Envelope, syncLimits } from "@/shared/sync/envelope";
import { wins } from "@/shared/sync/version";

type Named = Pick<Envelope, "kind" | "id">;

/** What a push needs to know of a stored record, or tombstone. */
export interface Held extends Omit<Envelope, "fields"> {
  /** JSON. Absent unless it was asked for. */
  fields?: string | null;
  fieldBytes: number;
  fileIds: string[] | null;
}

export function nameOf({ kind, id }: Named): string {
  return `${kind}/${id}`;
}

/** The stored rows of these records, by `nameOf`. */
export async function currentRows(
  tx: Database,
  userId: string,
  pushed: Named[],
  { withFields = false } = {},
): Promise<Map<string, Held>> {
  if (pushed.length === 0) return new Map();
  const names = JSON.stringify(pushed.map(({ kind, id }) => ({ kind, id })));
  // The limit makes it one index look-up a record, however the planner misjudges a large account.
  const { rows } = await tx.execute<{ row: Held }>(sql`
    select to_json(found) as row
    from json_to_recordset(${names}::text::json) as pushed (kind text, id text),
    lateral (
      select kind, id, updated_at as "updatedAt", write_id as "writeId", file_ids as "fileIds",
        coalesce(octet_length(fields), 0) as "fieldBytes" ${sql`, fields`.if(withFields)}
      from ${records}
      where user_id = ${userId} and kind = pushed.kind and id = pushed.id
      limit 1
    ) as found`);
  return new Map(rows.map(({ row }) => [nameOf(row), row]));
}

/** As `currentRows`, with the fields of the rows that beat the push, as far as they fit one reply. */
export async function rivalsOf(
  tx: Database,
  userId: string,
  pushed: Envelope[],
): Promise<Map<string, Held>> {
  const rivals = await currentRows(tx, userId, pushed);
  let room = syncLimits.pushBytes;
  const unsent = new Set<string>();
  const beaten = pushed.filter((record) => {
    const rival = rivals.get(nameOf(record));
    if (!rival || !wins(rival, record)) return false;
    room -= rival.fieldBytes;
    if (room < 0) unsent.add(nameOf(record));
    return true;
  });
  // By name, since a record named many times would be sent back as often.
  const sent = beaten.filter((record) => !unsent.has(nameOf(record)));
  const winners = await currentRows(tx, userId, sent, { withFields: true });
  return new Map([...rivals, ...winners]);
}
