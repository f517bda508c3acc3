import { and, eq, lt, not, sql } from "drizzle-orm";
import { files } from "@/drizzle/schema/files";
import { chatTurns } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import { straightPageId } from "@/server/pages/file-ids";
import { fileIdsInRecords } from "@/server/sync/read";

const CHECK_EVERY_MS = 30 * 86_400_000;
const ACCOUNTS_PER_SWEEP = 200;

async function idsInUse(db: Database, userId: string): Promise<string[]> {
  const attachments = await db
    .selectDistinct({ fileId: chatTurns.fileId })
    .from(chatTurns)
    .where(eq(chatTurns.userId, userId));
  const named = [
    ...(await fileIdsInRecords(db, userId)),
    ...attachments.flatMap(({ fileId }) => fileId ?? []),
  ];
  return [...named, ...named.map(straightPageId)];
}

/**
 * Deletes files that no record or message named at two checks a month apart. One check
 * would not do: a deletion can be undone, or overruled by a device that was offline.
 */
export async function sweepFiles(db: Database, now: Date): Promise<void> {
  const isDue = lt(files.checkedAt, new Date(now.getTime() - CHECK_EVERY_MS));
  const accounts = await db
    .selectDistinct({ userId: files.userId })
    .from(files)
    .where(isDue)
    .limit(ACCOUNTS_PER_SWEEP);
  for (const { userId } of accounts) {
    const due = and(eq(files.userId, userId), isDue);
    const unused = not(
      sql`${files.id} = any(${sql.param(await idsInUse(db, userId))}::text[])`,
    );
    await db.delete(files).where(and(due, unused, files.unused));
    await db.update(files).set({ checkedAt: now, unused }).where(due);
  }
}
