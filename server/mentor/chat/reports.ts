import { desc, eq } from "drizzle-orm";
import { answerReports } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import type { Turn } from "@/server/mentor/chat/turns";
import type { FiledReport, Report } from "@/shared/mentor/routes";

export async function fileReport(
  db: Database,
  { userId, runId, text, answer }: Turn,
  report: Report,
): Promise<void> {
  await db
    .insert(answerReports)
    .values({ userId, runId, question: text, answer, ...report })
    .onConflictDoUpdate({
      target: [answerReports.userId, answerReports.runId],
      set: { answer, ...report },
    });
}

export async function reportedRuns(
  db: Database,
  userId: string,
): Promise<Set<string>> {
  const rows = await db
    .select({ runId: answerReports.runId })
    .from(answerReports)
    .where(eq(answerReports.userId, userId));
  return new Set(rows.map(({ runId }) => runId));
}

/** Newest first, and without the student's name. */
export async function listReports(
  db: Database,
  limit: number,
): Promise<FiledReport[]> {
  const { reason, comment, question, answer, createdAt } = answerReports;
  const rows = await db
    .select({ createdAt, reason, comment, question, answer })
    .from(answerReports)
    .orderBy(desc(createdAt))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
