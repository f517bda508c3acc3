import { and, isNull } from "drizzle-orm";
import type { Logger } from "pino";
import { chatTurns } from "@/drizzle/schema/mentor";
import type { Database } from "@/server/database/database";
import { type Progress, Run } from "@/server/mentor/chat/run";
import { saveRuns } from "@/server/mentor/chat/save-runs";
import {
  findTurn,
  isTurn,
  type Outcome,
  type Turn,
} from "@/server/mentor/chat/turns";
import { MentorError } from "@/server/mentor/failure";
import { pause } from "@/server/mentor/model/host";

const SAVE_EVERY_MS = 1000;
const POLL_EVERY_MS = 500;

/** Writes answers apart from any connection, and saves them as they grow. */
export class Answers {
  private readonly runs = new Map<string, Run>();
  private readonly timer = setInterval(() => this.save(), SAVE_EVERY_MS);
  private lastSave = Promise.resolve();
  private isSaveQueued = false;

  constructor(
    private readonly db: Database,
    private readonly log: Logger,
    private readonly write: (run: Run) => Promise<void>,
  ) {}

  begin(turn: Turn): void {
    const run = new Run(turn);
    this.runs.set(turn.runId, run);
    this.write(run).then(
      () => this.end(run, "done"),
      (err: unknown) => {
        const isExpected = err instanceof MentorError;
        if (!isExpected || err.cause) this.log.warn({ err }, "answer failed");
        return this.end(run, isExpected ? err.failure : "mentor_failed");
      },
    );
  }

  /** The answer so far, again and again until it has an outcome, whichever server writes it. */
  follow(turn: Turn, signal: AbortSignal): AsyncGenerator<Progress> {
    return this.runs.get(turn.runId)?.follow(signal) ?? this.poll(turn, signal);
  }

  async stop(turn: Turn): Promise<void> {
    const run = this.runs.get(turn.runId);
    if (run) return this.end(run, "stopped");
    await this.db
      .update(chatTurns)
      .set({ outcome: "stopped" })
      .where(and(isTurn(turn.userId, turn.id), isNull(chatTurns.outcome)));
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(
      [...this.runs.values()].map((run) => this.end(run, "answer_cut")),
    );
  }

  private async *poll(
    turn: Turn,
    signal: AbortSignal,
  ): AsyncGenerator<Progress> {
    let progress: Progress = { text: turn.answer, outcome: turn.outcome };
    while (!progress.outcome) {
      yield progress;
      await pause(POLL_EVERY_MS, signal);
      if (signal.aborted) return;
      progress = await this.savedProgress(turn);
    }
    yield progress;
  }

  private async savedProgress({ userId, id, runId }: Turn): Promise<Progress> {
    const saved = await findTurn(this.db, userId, id);
    return saved?.runId === runId
      ? { text: saved.answer, outcome: saved.outcome }
      : { text: "", outcome: "stopped" };
  }

  private end(run: Run, outcome: Outcome): Promise<void> {
    run.outcome ??= outcome;
    run.cancel.abort(new MentorError("stopped"));
    return this.save();
  }

  /** Saves run one at a time, and all who ask during one share the next. */
  private save(): Promise<void> {
    if (this.isSaveQueued) return this.lastSave;
    this.isSaveQueued = true;
    this.lastSave = this.lastSave
      .then(() => {
        this.isSaveQueued = false;
        return this.saveAll();
      })
      .catch((err: unknown) => this.log.warn({ err }, "answers not saved yet"));
    return this.lastSave;
  }

  /** Followers hear how a run ended only once the database knows. */
  private async saveAll(): Promise<void> {
    const snapshots = [...this.runs.values()].map((run) => ({ ...run, run }));
    if (snapshots.length === 0) return;
    const saved = await saveRuns(this.db, snapshots);
    for (const { run, turn, text, outcome } of snapshots) {
      run.savedLength = text.length;
      const settledAs = saved.has(turn.runId) ? outcome : "stopped";
      if (!settledAs) continue;
      this.runs.delete(turn.runId);
      run.cancel.abort(new MentorError("stopped"));
      run.settle(settledAs);
    }
  }
}
