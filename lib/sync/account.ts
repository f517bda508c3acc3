import type { StoreApi } from "zustand/vanilla";
import { DeviceFiles } from "@/lib/files/device-files";
import { removeUnused, tidyFiles, type TidyParts } from "@/lib/files/tidy";
import type { FileFolder, FileTransport } from "@/lib/files/types";
import { UploadQueue, UPLOADS } from "@/lib/files/upload-queue";
import { AccountCache } from "@/lib/store/cache";
import { Clock } from "@/lib/store/clock";
import type { KeyValueStorage } from "@/lib/store/key-value";
import { recordKey } from "@/lib/store/keys";
import { withPacks } from "@/lib/store/packs";
import { RecordStore } from "@/lib/store/record-store";
import { Replica } from "@/lib/store/replica";
import type { Views } from "@/lib/store/views";
import { discardRefused, retryRefused } from "@/lib/sync/requeue";
import { type Refusal, type SyncStatus, watchStatus } from "@/lib/sync/status";
import { SyncEngine } from "@/lib/sync/sync-engine";
import type { SyncTransport } from "@/lib/sync/transport";

/** All that an account's data needs from the platform. */
export interface Device {
  storage: KeyValueStorage;
  folder: FileFolder;
  transport: SyncTransport & FileTransport;
  now: () => number;
  newId: () => string;
  onWiped?: () => void;
}

/** One student's records, files and sync on this device. */
export class Account {
  readonly store: RecordStore;
  readonly views: Views;
  readonly files: DeviceFiles;
  readonly cache: AccountCache;
  readonly sync: SyncEngine;
  readonly status: StoreApi<SyncStatus>;
  private readonly clock: Clock;
  private readonly storage: KeyValueStorage;
  private readonly replica: Replica;
  private readonly uploads: UploadQueue;
  private readonly stopFollowing: (() => void) | undefined;

  constructor(private readonly device: Device) {
    this.clock = new Clock(device.now);
    this.storage = withPacks(device.storage);
    const { clock, storage } = this;
    this.replica = new Replica(storage, clock, device.newId);
    const parts = { ...device, clock, storage, replica: this.replica };
    this.uploads = new UploadQueue(parts);
    this.store = new RecordStore(this.replica);
    this.views = this.replica.views;
    this.files = new DeviceFiles(parts, this.uploads);
    this.cache = new AccountCache(storage, this.replica);
    this.sync = new SyncEngine(parts, this.uploads);
    this.status = watchStatus(this.replica, this.sync, this.uploads);
    this.stopFollowing = this.followOtherTabs();
  }

  /** Calls the listener after each of the student's writes. Returns a function that stops it. */
  onWrite(listener: () => void): () => void {
    return this.replica.saving.subscribe((saving, before) => {
      if (saving.count !== before.count) listener();
    });
  }

  /** Keeps this tab in step with the others, from before its first read. */
  private followOtherTabs(): (() => void) | undefined {
    return this.storage.watch?.((keys) => {
      void this.replica.reread(keys);
      if (keys.some((key) => key.startsWith(UPLOADS))) void this.uploads.load();
    });
  }

  async retryRefused(): Promise<void> {
    const { refused } = this.uploads.outbox.getState();
    await retryRefused(this.replica);
    await this.uploads.add(refused.map(({ key }) => key));
    await this.sync.run();
  }

  /** A record goes back to the server's version. A file stays on this device only. */
  async giveUp({ kind, id }: Refusal): Promise<void> {
    if (kind === "file") await this.uploads.drop(id);
    else await discardRefused(this.replica, recordKey(kind, id));
    await this.sync.run();
  }

  /** Only a device that has every record can tell which files are in use. */
  async tidyFiles(): Promise<void> {
    const { complete, problem } = this.status.getState();
    if (!complete || problem) return;
    await tidyFiles(this.tidyParts, this.clock.now());
  }

  /** Removes the device's copies of these files now, but for those that are in use or unsent. */
  releaseFiles(ids: string[]): Promise<void> {
    return removeUnused(this.tidyParts, ids);
  }

  /** Removes everything of the account from this device, unsent changes too. */
  async wipe(): Promise<void> {
    this.stopFollowing?.();
    this.device.onWiped?.();
    await this.replica.wipe();
    await this.device.folder.clear();
  }

  private get tidyParts(): TidyParts {
    const { replica, uploads, cache, device } = this;
    return { replica, uploads, cache, folder: device.folder };
  }
}
