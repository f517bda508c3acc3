import { and, eq, inArray, isNotNull, isNull, lt, ne, or } from "drizzle-orm";
import { analyses } from "@/drizzle/schema/mocks";
import type { Database } from "@/server/database/database";
import type { Analysis } from "@/shared/mocks/routes";

/** Advice that takes longer has failed, or its server has died. */
export const ANALYSIS_LIMIT_MS = 5 * 60_000;

export type Attempt = Omit<typeof analyses.$inferSelect, "advice" | "failure">;

/** Advice on an earlier version of the mock counts as none. */
export async function analysisOf(
  db: Database,
  userId: string,
  mock: { id: string; updatedAt: number },
  now = Date.now(),
): Promise<Analysis> {
  const [row] = await db
    .select()
    .from(analyses)
    .where(
      and(
        eq(analyses.userId, userId),
        eq(analyses.mockId, mock.id),
        eq(analyses.mockVersion, new Date(mock.updatedAt)),
      ),
    );
  if (!row)
    return {
      analysisStatus: "none",
      analysisText: null,
      analysisFailure: null,
    };
  if (row.advice)
    return {
      analysisStatus: "done",
      analysisText: row.advice,
      analysisFailure: null,
    };
  const analysisFailure =
    row.failure ??
    (now - row.startedAt.getTime() > ANALYSIS_LIMIT_MS ? "timeout" : null);
  return {
    analysisStatus: analysisFailure ? "failed" : "pending",
    analysisText: null,
    analysisFailure,
  };
}

/** False if advice on the same facts is already written, or being written by any server. */
export async function claimAttempt(
  db: Database,
  attempt: Attempt,
): Promise<boolean> {
  const abandoned = and(
    isNull(analyses.advice),
    lt(
      analyses.startedAt,
      new Date(attempt.startedAt.getTime() - ANALYSIS_LIMIT_MS),
    ),
  );
  const claimed = await db
    .insert(analyses)
    .values(attempt)
    .onConflictDoUpdate({
      target: [analyses.userId, analyses.mockId],
      set: { ...attempt, advice: null, failure: null },
      setWhere: or(
        ne(analyses.basis, attempt.basis),
        ne(analyses.mockVersion, attempt.mockVersion),
        isNotNull(analyses.failure),
        abandoned,
      ),
    })
    .returning();
  return claimed.length > 0;
}

export async function dropAnalyses(
  db: Database,
  userId: string,
  mockIds: string[],
): Promise<void> {
  if (mockIds.length === 0) return;
  await db
    .delete(analyses)
    .where(and(eq(analyses.userId, userId), inArray(analyses.mockId, mockIds)));
}

export async function finishAttempt(
  db: Database,
  { userId, mockId, startedAt }: Attempt,
  outcome: { advice: string } | { failure: string },
): Promise<void> {
  await db
    .update(analyses)
    .set(outcome)
    .where(
      and(
        eq(analyses.userId, userId),
        eq(analyses.mockId, mockId),
        eq(analyses.startedAt, startedAt),
      ),
    );
}
