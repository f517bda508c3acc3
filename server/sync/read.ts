import { and, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import { records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";
import type { Kind, Stored } from "@/shared/sync/kinds";

async function select<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
  filter: SQL | undefined,
): Promise<Stored<K>[]> {
  const { id, updatedAt, fields } = records;
  const rows = await db
    .select({ id, updatedAt, fields })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.kind, kind),
        isNotNull(fields),
        filter,
      ),
    );
  return rows.map(({ fields, ...envelope }) => ({
    ...JSON.parse(fields!),
    ...envelope,
  }));
}

/** A student's live records of one kind, or one group of them, in no order. */
export function readRecords<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
  group?: string,
): Promise<Stored<K>[]> {
  const inGroup =
    group === undefined
      ? undefined
      : sql`starts_with(${records.id}, ${group + GROUP_SEPARATOR})`;
  return select(db, userId, kind, inGroup);
}

export async function readRecord<K extends Kind>(
  db: Database,
  userId: string,
  kind: K,
  id: string,
): Promise<Stored<K> | null> {
  const [record] = await select(db, userId, kind, eq(records.id, id));
  return record ?? null;
}

/** The files that a student's live records name. */
export async function fileIdsInRecords(
  db: Database,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ fileId: sql<string>`unnest(${records.fileIds})` })
    .from(records)
    .where(eq(records.userId, userId));
  return rows.map(({ fileId }) => fileId);
}
