import type { Database } from "@/server/database/database";
import type { Context } from "@/server/feature";
import type { Run } from "@/server/mentor/chat/run";
import {
  readThread,
  replacePlaceholderTitle,
} from "@/server/mentor/chat/threads";
import { titleOfAnswer } from "@/server/mentor/chat/titles";
import { readTurns, type Turn } from "@/server/mentor/chat/turns";
import { MentorError } from "@/server/mentor/failure";
import type { TunedEndpoint } from "@/server/mentor/model/generate";
import { mentorModel, type Model } from "@/server/mentor/model/model";
import { ReplyThread } from "@/server/mentor/model/reply-thread";
import { Attachments } from "@/server/mentor/prompt/attachments";
import { exchangesOf } from "@/server/mentor/prompt/exchanges";
import { type Exchange, fitThread } from "@/server/mentor/prompt/fit";
import { instructionsFor } from "@/server/mentor/prompt/instructions";
import { describeStudent } from "@/server/mentor/prompt/student-facts";
import { Students } from "@/server/mentor/prompt/students";
import { readSubject } from "@/server/mentor/prompt/subject";
import { careFor, WATCHFUL_MESSAGES } from "@/server/mentor/safety/care";
import { hasCode } from "@/shared/api/error";

const INSTRUCTION_TOKENS = 800;
/** Token counts are estimates. When the engine refuses a prompt, a smaller one is tried. */
const ROOM_SHARES = [1, 0.6, 0.35];

/** Writes the answer to one question. */
export class Mentor {
  readonly students: Students;
  readonly replies = new ReplyThread();
  private readonly db: Database;
  private readonly model: Model;
  private readonly attachments: Attachments;

  constructor(context: Context) {
    this.db = context.db;
    this.model = mentorModel(context);
    this.students = new Students(context.db);
    this.attachments = new Attachments(context);
  }

  async answer(run: Run): Promise<void> {
    const { userId, threadId, position, language } = run.turn;
    const latest = await readTurns(this.db, userId, threadId, [
      position - WATCHFUL_MESSAGES,
      position,
    ]);
    const care = careFor(
      latest.map(({ text }) => text),
      language,
    );
    if (care.instead) return run.write(care.instead);
    if (care.before) run.write(care.before);

    await this.model.inTurn(
      userId,
      run.cancel.signal,
      async (endpoint, signal) => {
        const exchanges = await this.gather(run, endpoint);
        await this.stream(run, exchanges, endpoint, signal);
      },
    );
    const title = position === 1 && !care.before && titleOfAnswer(run.text);
    if (title) await replacePlaceholderTitle(this.db, userId, threadId, title);
  }

  /** A finished answer is not given up for one that cannot be written. */
  async requireReplaceable({
    userId,
    threadId,
    position,
    outcome,
  }: Turn): Promise<void> {
    if (outcome !== "done") return;
    if (this.model.state().status !== "ready")
      throw new MentorError("mentor_unavailable");
    if (position > 1) return;
    const { about } = await readThread(this.db, userId, threadId);
    if (!(await readSubject(this.db, userId, about)))
      throw new MentorError("attachment_missing");
  }

  private async gather(
    run: Run,
    { vision }: TunedEndpoint,
  ): Promise<Exchange[]> {
    const { userId, threadId, position } = run.turn;
    const [student, { about }, earlier] = await Promise.all([
      this.students.read(userId, new Date()),
      readThread(this.db, userId, threadId),
      readTurns(this.db, userId, threadId, [1, position - 1]),
    ]);
    const subject = await readSubject(this.db, userId, about);
    run.facts = student ? describeStudent(student) : "";
    const exchanges = exchangesOf(
      [...earlier, { ...run.turn, facts: run.facts }],
      subject,
      (source) => this.attachments.pagesOf(userId, source),
    );

    // Earlier material may be gone or unreadable, but not the question's own.
    const asked = exchanges.at(-1)!;
    const { pages } = await asked.material();
    if (
      (position === 1 && !subject) ||
      (asked.hasMaterial && pages.length === 0)
    ) {
      throw new MentorError("attachment_missing");
    }
    if (
      asked.hasMaterial &&
      vision === false &&
      pages.every(({ text }) => !text.trim())
    ) {
      throw new MentorError("mentor_no_vision");
    }
    return exchanges;
  }

  private async stream(
    run: Run,
    exchanges: Exchange[],
    endpoint: TunedEndpoint,
    signal: AbortSignal,
  ): Promise<void> {
    const { contextTokens, answerTokens: maxTokens, vision } = endpoint;
    const room = contextTokens - maxTokens - INSTRUCTION_TOKENS;
    for (const share of ROOM_SHARES) {
      const messages = await fitThread(
        exchanges,
        room * share,
        vision !== false,
      );
      messages.unshift({
        role: "system",
        content: instructionsFor(run.turn.language),
      });
      try {
        await this.replies.stream(
          endpoint,
          { messages, maxTokens },
          signal,
          (text) => run.write(text),
        );
        return;
      } catch (error) {
        if (!hasCode(error, "question_too_long")) throw error;
      }
    }
    throw new MentorError("question_too_long");
  }
}
