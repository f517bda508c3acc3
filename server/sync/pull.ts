import { sql } from "drizzle-orm";
import { recordHeads, records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { type Row, toEnvelope } from "@/server/sync/judge";
import { syncLimits } from "@/shared/sync/envelope";
import type { PullQuery, PullReply } from "@/shared/sync/routes";
import { kindsOf } from "@/shared/sync/stages";

type Page = {
  revision: number;
  rows: (Row & { revision: number; lengthSoFar: number })[] | null;
};

/** One page of changes. It is one statement, so the records and the revision are of the same moment. */
export async function pullRecords(
  db: Database,
  userId: string,
  { after, upTo = Number.MAX_SAFE_INTEGER, stage }: PullQuery,
  now: number,
): Promise<PullReply> {
  const ofStage = stage ? sql`and kind in ${kindsOf(stage)}` : sql``;
  const result = await db.execute<Page>(sql`
    select revision::float8, (
      select json_agg(page order by revision) from (
        select kind, id, updated_at as "updatedAt", write_id as "writeId", fields, revision,
          coalesce(sum(octet_length(fields)) over (order by revision), 0) as "lengthSoFar"
        from ${records}
        where user_id = ${userId} and revision > ${after} and revision <= ${upTo} ${ofStage}
        order by revision
        limit ${syncLimits.pullRecords}
      ) as page
      where "lengthSoFar" - coalesce(octet_length(fields), 0) < ${syncLimits.batchLength}
    ) as rows
    from ${recordHeads} where user_id = ${userId}`);

  const [page] = result.rows;
  const rows = page?.rows ?? [];
  const last = rows.at(-1);
  const isFull =
    last &&
    (rows.length === syncLimits.pullRecords ||
      last.lengthSoFar >= syncLimits.batchLength);
  return {
    records: rows.map(toEnvelope),
    next: isFull ? last.revision : null,
    revision: page?.revision ?? 0,
    serverTime: now,
  };
}
