import { createStore } from "zustand/vanilla";
import type { Clock } from "@/lib/store/clock";
import type { KeyValueStorage } from "@/lib/store/key-value";
import { recordKey } from "@/lib/store/keys";
import type { Replica } from "@/lib/store/replica";
import {
  type Backfill,
  type Progress,
  readProgress,
  writeProgress,
} from "@/lib/sync/progress";
import { merge } from "@/lib/sync/settle";
import type { SyncTransport } from "@/lib/sync/transport";
import type { PullQuery, PullReply, PushReply } from "@/shared/sync/routes";
import { stageAfter } from "@/shared/sync/stages";

export interface SyncParts {
  replica: Replica;
  storage: KeyValueStorage;
  clock: Clock;
  transport: SyncTransport;
}

/** Brings in the server's records. Progress is saved after the records it covers, never before. */
export class Puller {
  /** Null until it has been read from storage. */
  readonly progress = createStore<Progress | null>(() => null);

  constructor(private readonly parts: SyncParts) {}

  async open(): Promise<void> {
    if (this.progress.getState()) return;
    const { replica, storage, clock } = this.parts;
    const progress = await replica.whenOpen(() => readProgress(storage));
    clock.offset = progress.clockOffset;
    this.progress.setState(progress, true);
  }

  get current(): Progress {
    return this.progress.getState()!;
  }

  /** Fetches what changed since the cursor. Returns the server's latest revision. */
  async catchUp(): Promise<number> {
    for (;;) {
      const { next, revision } = await this.pull({
        after: this.current.cursor,
      });
      if (revision < this.current.cursor) return revision;
      await this.advance({ cursor: next ?? revision });
      if (next === null) return revision;
    }
  }

  /** Returns the server's latest revision. */
  async backfillOnePage(backfill: Backfill): Promise<number> {
    const { next, revision } = await this.pull(backfill);
    const { stage, upTo = revision } = backfill;
    if (backfill.upTo === undefined) {
      await this.advance({ cursor: upTo, backfill: { ...backfill, upTo } });
    }
    // A record edited since the backfill began has left its range, and the stage is not whole without it.
    if (revision > this.current.cursor) await this.catchUp();

    const nextStage = upTo > 0 && (next === null ? stageAfter(stage) : stage);
    await this.advance({
      backfill: nextStage ? { stage: nextStage, after: next ?? 0, upTo } : null,
    });
    return revision;
  }

  /** If nobody else wrote in between, the device need not fetch back what it has just pushed. */
  async skipOwnPush({ revisionBefore, revision }: PushReply): Promise<void> {
    if (revisionBefore === this.current.cursor) {
      await this.advance({ cursor: revision });
    }
  }

  startOver(): Promise<void> {
    return this.advance({ cursor: 0 });
  }

  private async pull(query: PullQuery): Promise<PullReply> {
    const { replica, clock, transport } = this.parts;
    const reply = await clock.learnFrom(() => transport.pull(query));
    const arrived = new Map(
      reply.records.map((record) => [
        recordKey(record.kind, record.id),
        record,
      ]),
    );
    await replica.revise(
      [...arrived.keys()],
      (entry, key) => merge(entry, arrived.get(key)!),
      { keep: false },
    );
    return reply;
  }

  private async advance(change: Partial<Progress>): Promise<void> {
    const { replica, storage, clock } = this.parts;
    const progress = { ...this.current, ...change, clockOffset: clock.offset };
    if (JSON.stringify(progress) === JSON.stringify(this.current)) return;
    await replica.whenOpen(() => writeProgress(storage, progress));
    this.progress.setState(progress, true);
  }
}
