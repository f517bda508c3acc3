import { type Param, sql } from "drizzle-orm";
import { chatTurns } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import type { Run } from "@/server/mentor/chat/run";

export type RunSnapshot = Pick<
  Run,
  "turn" | "text" | "facts" | "outcome" | "savedLength"
>;

function hasGrown({ text, savedLength }: RunSnapshot): boolean {
  return text.length > savedLength;
}

/**
 * Saves and renews all of a server's answers in one statement, and gives the ids of the runs saved.
 * The others were stopped, replaced or deleted meanwhile, perhaps through another server.
 */
export async function saveRuns(
  db: Database,
  runs: RunSnapshot[],
): Promise<Set<string>> {
  const column = (pick: (run: RunSnapshot) => string | null): Param =>
    sql.param(runs.map(pick));
  const { rows } = await db.execute<{ run_id: string }>(sql`
    update ${chatTurns} as turn
    set answer = coalesce(run.answer, turn.answer),
      facts = coalesce(run.facts, turn.facts),
      outcome = run.outcome,
      alive_at = now()
    from unnest(
      ${column(({ turn }) => turn.userId)}::uuid[],
      ${column(({ turn }) => turn.id)}::uuid[],
      ${column(({ turn }) => turn.runId)}::uuid[],
      ${column((run) => (hasGrown(run) ? run.text : null))}::text[],
      ${column((run) => (hasGrown(run) ? run.facts : null))}::text[],
      ${column(({ outcome }) => outcome)}::text[]
    ) as run (user_id, id, run_id, answer, facts, outcome)
    where (turn.user_id, turn.id, turn.run_id) = (run.user_id, run.id, run.run_id)
      and turn.outcome is null
    returning turn.run_id
  `);
  return new Set(rows.map((row) => row.run_id));
}
