import { and, eq, sql } from "drizzle-orm";
import { files } from "@/drizzle/schema/files";
import type { Database } from "@/server/database/database";

/** Those of the ids that name no file of the account. A device that still has such a file sends it again. */
export async function missingFiles(
  db: Database,
  userId: string,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const held = await db
    .select({ id: files.id })
    .from(files)
    .where(
      and(eq(files.userId, userId), sql`${files.id} = any(${sql.param(ids)})`),
    );
  const heldIds = new Set(held.map(({ id }) => id));
  return ids.filter((id) => !heldIds.has(id));
}
