import { and, desc, eq, inArray, type SQL } from "drizzle-orm";
import { chatThreads } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import { placeholderTitles } from "@/server/mentor/chat/titles";
import { AppError } from "@/shared/api/error";
import type { Thread } from "@/shared/mentor/messages";

export function isThread(userId: string, id: string): SQL | undefined {
  return and(eq(chatThreads.userId, userId), eq(chatThreads.id, id));
}

function toThread(row: typeof chatThreads.$inferSelect | undefined): Thread {
  if (!row) throw new AppError(404, "not_found", "There is no such thread.");
  const { id, title, preview, about, updatedAt } = row;
  return { id, title, preview, about, updatedAt: updatedAt.toISOString() };
}

export async function listThreads(
  db: Database,
  userId: string,
): Promise<Thread[]> {
  const rows = await db
    .select()
    .from(chatThreads)
    .where(eq(chatThreads.userId, userId))
    .orderBy(desc(chatThreads.updatedAt));
  return rows.map(toThread);
}

export async function readThread(
  db: Database,
  userId: string,
  id: string,
): Promise<Thread> {
  const [row] = await db.select().from(chatThreads).where(isThread(userId, id));
  return toThread(row);
}

export async function renameThread(
  db: Database,
  userId: string,
  id: string,
  title: string,
): Promise<Thread> {
  const [row] = await db
    .update(chatThreads)
    .set({ title })
    .where(isThread(userId, id))
    .returning();
  return toThread(row);
}

export async function replacePlaceholderTitle(
  db: Database,
  userId: string,
  id: string,
  title: string,
): Promise<void> {
  await db
    .update(chatThreads)
    .set({ title })
    .where(
      and(isThread(userId, id), inArray(chatThreads.title, placeholderTitles)),
    );
}

export async function deleteThread(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  await db.delete(chatThreads).where(isThread(userId, id));
}
