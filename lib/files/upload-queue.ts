import type { FileFolder, FileTransport } from "@/lib/files/types";
import type { KeyValueStorage } from "@/lib/store/key-value";
import { Outbox, WAITING } from "@/lib/store/outbox";
import type { Replica } from "@/lib/store/replica";
import { coalesce } from "@/lib/sync/coalesce";
import { AppError } from "@/shared/api/error";

export interface FileParts {
  replica: Replica;
  storage: KeyValueStorage;
  folder: FileFolder;
  transport: FileTransport;
}

export const UPLOADS = "u/";

/** Answers that sending the same file again would not change. */
const REFUSALS = [400, 413, 415, 422];

/** Files that the server has not confirmed. Each has a key in storage until it does. */
export class UploadQueue {
  readonly outbox = new Outbox();
  readonly sendAll = coalesce(() => this.sendWaiting());
  private readonly sending = new Map<string, Promise<void>>();

  constructor(private readonly parts: FileParts) {}

  load(): Promise<void> {
    return this.parts.replica.whenOpen(async () => {
      const marks = await this.parts.storage.scan(UPLOADS);
      this.outbox.replace(
        marks.map(([key, mark]) => [key.slice(UPLOADS.length), mark]),
      );
    });
  }

  add(ids: string[]): Promise<void> {
    return this.mark(ids, WAITING);
  }

  drop(id: string): Promise<void> {
    return this.mark([id], null);
  }

  /** Queues those of the server's missing files that this device has. */
  async offer(missingIds: string[]): Promise<void> {
    const held = [];
    for (const id of missingIds) {
      if (!this.outbox.has(id) && (await this.parts.folder.read(id)))
        held.push(id);
    }
    await this.add(held);
  }

  /** Sends one file now, ahead of its turn. Resolves at once if it is not queued. */
  send(id: string): Promise<void> {
    const sending =
      this.sending.get(id) ??
      this.upload(id).finally(() => this.sending.delete(id));
    this.sending.set(id, sending);
    return sending;
  }

  private async upload(id: string): Promise<void> {
    const { replica, storage, folder, transport } = this.parts;
    const [mark] = await replica.whenOpen(() => storage.get([UPLOADS + id]));
    if (mark && mark !== WAITING)
      throw new AppError(400, mark, "The server refused this file.");
    const source = mark && (await folder.read(id));
    try {
      if (source) await transport.upload(id, source);
    } catch (error) {
      if (hasStatus(error, REFUSALS)) await this.mark([id], error.code);
      throw error;
    }
    if (mark || this.outbox.has(id)) await this.drop(id);
  }

  /** A file that the server refuses or trips over does not hold up the rest. */
  private async sendWaiting(): Promise<void> {
    let failure: unknown;
    for (const id of this.outbox.getState().waiting) {
      await this.send(id).catch((error: unknown) => {
        if (hasStatus(error, [500])) failure = error;
        else if (!hasStatus(error, REFUSALS)) throw error;
      });
    }
    if (failure) throw failure;
  }

  private async mark(ids: string[], mark: string | null): Promise<void> {
    if (ids.length === 0) return;
    const { replica, storage } = this.parts;
    await replica.whenOpen(async () => {
      await storage.update([], () => ids.map((id) => [UPLOADS + id, mark]));
      this.outbox.mark(ids.map((id) => [id, mark]));
    });
  }
}

function hasStatus(error: unknown, statuses: number[]): error is AppError {
  return error instanceof AppError && statuses.includes(error.status);
}
