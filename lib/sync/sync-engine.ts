import { createStore } from "zustand/vanilla";
import type { UploadQueue } from "@/lib/files/upload-queue";
import { isSaveError, saveError } from "@/lib/store/save-error";
import { coalesce } from "@/lib/sync/coalesce";
import { Puller, type SyncParts } from "@/lib/sync/puller";
import { nextBatch, settleBatch } from "@/lib/sync/push";
import { requeueAll } from "@/lib/sync/requeue";

interface Activity {
  runs: number;
  /** The code of the failure that ended the last run. */
  problem: string | null;
}

/** Pushes, pulls, and then uploads files: the server frees a file that no record names. */
export class SyncEngine {
  readonly activity = createStore<Activity>(() => ({ runs: 0, problem: null }));
  readonly progress: Puller["progress"];
  private readonly puller: Puller;
  /** Records alone, for a caller that cannot wait for photos. Unlike `run`, it rejects. */
  readonly syncRecords = coalesce(() => this.exchange());

  constructor(
    private readonly parts: SyncParts,
    private readonly uploads: UploadQueue,
  ) {
    this.puller = new Puller(parts);
    this.progress = this.puller.progress;
  }

  /** Reads how far this device has come, without the network. */
  open(): Promise<void> {
    return this.puller.open();
  }

  /** Syncs all that was written before the call. It never rejects: failures show in the status. */
  async run(): Promise<void> {
    let problem: string | null = null;
    this.activity.setState(({ runs }) => ({ runs: runs + 1 }));
    try {
      await this.syncRecords();
      await this.uploads.sendAll();
    } catch (error) {
      problem = saveError(error).code;
    }
    this.activity.setState(({ runs }) => ({ runs: runs - 1, problem }));
  }

  private async exchange(): Promise<void> {
    await this.puller.open();
    await this.uploads.load();
    await this.parts.replica.save().catch(unlessSaveError);
    let revision = await this.pushAll();
    while (this.puller.current.backfill) {
      revision = await this.puller.backfillOnePage(
        this.puller.current.backfill,
      );
      revision = (await this.pushAll()) ?? revision;
    }
    if (revision === this.puller.current.cursor) return;
    const wasRestored = await this.noticeRestore(await this.puller.catchUp());
    if (wasRestored) await this.exchange();
  }

  /** Returns the server's latest revision, if there was anything to push. */
  private async pushAll(): Promise<number | undefined> {
    const { replica, clock, transport } = this.parts;
    let revision;
    for (;;) {
      const batch = await nextBatch(replica);
      if (batch.length === 0) return revision;
      const reply = await clock.learnFrom(() => transport.push(batch));
      await this.noticeRestore(reply.revisionBefore);
      await this.uploads.offer(reply.missingFileIds).catch(unlessSaveError);
      await settleBatch(replica, clock, batch, reply)
        .then(() => this.puller.skipOwnPush(reply))
        .catch(unlessSaveError);
      revision = reply.revision;
    }
  }

  /** A server that is behind the cursor has lost writes it once confirmed. */
  private async noticeRestore(serverRevision: number): Promise<boolean> {
    if (serverRevision >= this.puller.current.cursor) return false;
    await requeueAll(this.parts.replica);
    await this.puller.startOver();
    return true;
  }
}

/** A full device goes on pushing: the server is then the only safe place for its changes. */
function unlessSaveError(error: unknown): void {
  if (!isSaveError(saveError(error))) throw error;
}
