import { and, between, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { chatTurns } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import { AppError } from "@/shared/api/error";
import { answerIdOf, type Message } from "@/shared/mentor/messages";

export type Turn = typeof chatTurns.$inferSelect;
export type Outcome = NonNullable<Turn["outcome"]>;

/** An answer that no server has renewed for this long died with its server. */
const ABANDONED_AFTER_SECONDS = 15;

/** Null while the answer is being written. It goes by the database's clock, which all servers share. */
export const currentOutcome = sql<Outcome | null>`coalesce(
  ${chatTurns.outcome},
  case when ${chatTurns.aliveAt} < now() - make_interval(secs => ${ABANDONED_AFTER_SECONDS})
    then 'answer_cut' end
)`;

const turnColumns = { ...getTableColumns(chatTurns), outcome: currentOutcome };

export function isTurn(userId: string, id: string): SQL | undefined {
  return and(eq(chatTurns.userId, userId), eq(chatTurns.id, id));
}

export async function findTurn(
  db: Database,
  userId: string,
  id: string,
): Promise<Turn | undefined> {
  const [turn] = await db
    .select(turnColumns)
    .from(chatTurns)
    .where(isTurn(userId, id));
  return turn;
}

export async function readTurn(
  db: Database,
  userId: string,
  id: string,
): Promise<Turn> {
  const turn = await findTurn(db, userId, id);
  if (!turn) throw new AppError(404, "not_found", "There is no such message.");
  return turn;
}

/** Oldest first. */
export function readTurns(
  db: Database,
  userId: string,
  threadId: string,
  positions?: [first: number, last: number],
): Promise<Turn[]> {
  return db
    .select(turnColumns)
    .from(chatTurns)
    .where(
      and(
        eq(chatTurns.userId, userId),
        eq(chatTurns.threadId, threadId),
        positions && between(chatTurns.position, ...positions),
      ),
    )
    .orderBy(chatTurns.position);
}

/** A turn as the spec's two messages. */
export function messagesOf(turn: Turn, reported: boolean): Message[] {
  const { id, outcome } = turn;
  const failure = outcome === "done" ? null : outcome;
  const both = {
    threadId: turn.threadId,
    questionId: id,
    createdAt: turn.createdAt.toISOString(),
  };
  return [
    {
      ...both,
      id,
      role: "user",
      text: turn.text,
      attachmentPath: turn.fileId,
      attachmentType: turn.fileType,
      attachmentPages: turn.filePages,
      pick: turn.pick,
      intent: turn.intent,
      status: "done",
      failure: null,
      reported: false,
    },
    {
      ...both,
      id: answerIdOf(id),
      role: "mentor",
      text: turn.answer,
      attachmentPath: null,
      attachmentType: null,
      attachmentPages: null,
      pick: null,
      intent: null,
      status: failure ? "failed" : outcome ? "done" : "streaming",
      failure,
      reported,
    },
  ];
}
