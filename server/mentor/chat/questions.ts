import { randomUUID } from "node:crypto";
import { and, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import { chatThreads, chatTurns } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import { requireFile, requirePage } from "@/server/files/store";
import { type NamedRate, spend } from "@/server/limits/rate";
import { isThread } from "@/server/mentor/chat/threads";
import { titleOfQuestion } from "@/server/mentor/chat/titles";
import {
  currentOutcome,
  findTurn,
  isTurn,
  readTurn,
  type Turn,
} from "@/server/mentor/chat/turns";
import { answerRate } from "@/server/mentor/model/model";
import { concernIn } from "@/server/mentor/safety/concern";
import { clip, oneLine } from "@/server/mentor/text";
import { AppError } from "@/shared/api/error";
import type { Question } from "@/shared/mentor/messages";

export const MAX_TURNS_PER_THREAD = 500;
const MAX_THREADS = 10_000;
const PREVIEW_LENGTH = 120;

type FiledQuestion = Question & Pick<Turn, "fileType" | "filePages">;

export interface Claim {
  turn: Turn;
  /** Whether the caller must write the answer. If not, it is written or being written. */
  isOurs: boolean;
}

function newRun(): Pick<Turn, "runId" | "answer" | "outcome"> & {
  aliveAt: SQL;
} {
  return {
    runId: randomUUID(),
    answer: "",
    outcome: null,
    aliveAt: sql`now()`,
  };
}

/** A student in danger is answered even after using up their questions. */
function rateFor(text: string): NamedRate {
  return concernIn(text) === "danger"
    ? { ...answerRate, name: "mentor care" }
    : answerRate;
}

/** Makes the thread if it is new, and holds its row until the transaction ends. */
async function lockThread(
  tx: Database,
  userId: string,
  question: FiledQuestion,
): Promise<typeof chatThreads.$inferSelect> {
  const [thread] = await tx
    .insert(chatThreads)
    .values({
      userId,
      id: question.threadId,
      title: titleOfQuestion(question),
      preview: "",
      about: question.about,
      turnCount: 0,
    })
    .onConflictDoUpdate({
      target: [chatThreads.userId, chatThreads.id],
      set: { turnCount: sql`${chatThreads.turnCount}` },
    })
    .returning();
  return thread!;
}

async function requireRoom(
  tx: Database,
  userId: string,
  turnCount: number,
): Promise<void> {
  if (turnCount >= MAX_TURNS_PER_THREAD) {
    throw new AppError(
      409,
      "thread_full",
      "This thread is full. Start a new one.",
    );
  }
  if (turnCount > 0) return;
  if (
    (await tx.$count(chatThreads, eq(chatThreads.userId, userId))) > MAX_THREADS
  ) {
    throw new AppError(
      409,
      "too_many_threads",
      "Delete some old threads first.",
    );
  }
}

/** Saves a question once, however often it is sent. */
export async function addQuestion(
  db: Database,
  userId: string,
  sent: Question,
): Promise<Claim> {
  const { id, threadId, text, intent, fileId, pick } = sent;
  const file = fileId ? await requireFile(db, userId, fileId) : null;
  if (file && pick) requirePage(file, pick.page);
  const question = {
    ...sent,
    pick: file && pick,
    fileType: file && file.type,
    filePages: file && file.pages,
  };
  return db.transaction(async (tx) => {
    const { turnCount, preview } = await lockThread(tx, userId, question);
    const known = await findTurn(tx, userId, id);
    if (known) {
      if (known.threadId === threadId.toLowerCase()) {
        return { turn: known, isOurs: false };
      }
      throw new AppError(400, "invalid_input", "id: Used in another thread");
    }
    await requireRoom(tx, userId, turnCount);
    await spend(tx, rateFor(text), { userId });
    await tx
      .update(chatThreads)
      .set({
        turnCount: turnCount + 1,
        preview:
          intent || concernIn(text) === "danger"
            ? preview
            : clip(oneLine(text), PREVIEW_LENGTH),
        updatedAt: sql`now()`,
      })
      .where(isThread(userId, threadId));
    const [turn] = await tx
      .insert(chatTurns)
      .values({ ...question, ...newRun(), userId, position: turnCount + 1 })
      .returning();
    return { turn: turn!, isOurs: true };
  });
}

/** Clears a question's answer for another try, unless one is under way. */
export function reopenQuestion(
  db: Database,
  userId: string,
  id: string,
): Promise<Claim> {
  return db.transaction(async (tx) => {
    const [turn] = await tx
      .update(chatTurns)
      .set(newRun())
      .where(and(isTurn(userId, id), isNotNull(currentOutcome)))
      .returning();
    if (!turn) return { turn: await readTurn(tx, userId, id), isOurs: false };
    await spend(tx, rateFor(turn.text), { userId });
    return { turn, isOurs: true };
  });
}
