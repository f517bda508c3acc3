import type { FileSource, UploadOptions } from "@/lib/files/types";
import type { FileParts, UploadQueue } from "@/lib/files/upload-queue";
import { saveError } from "@/lib/store/save-error";
import type { UploadedFile } from "@/shared/files/routes";

/** One account's photos, crops and PDFs, by id. An id names the same content for good. */
export class DeviceFiles {
  private readonly downloads = new Map<string, Promise<void>>();

  constructor(
    private readonly parts: FileParts,
    private readonly uploads: UploadQueue,
  ) {}

  /** Keeps a copy and queues its upload. Await it before writing the record that names the file. */
  async save(id: string, source: FileSource): Promise<void> {
    await this.keep(id, source);
    await this.uploads.add([id]).catch(throwSaveError);
  }

  /** Resolves once the server has a file that this device saved. */
  ensureUploaded(id: string): Promise<void> {
    return this.uploads.send(id);
  }

  /** Uploads without queuing: after a failure nothing is left behind. */
  async uploadNow(
    id: string,
    source: FileSource,
    options?: UploadOptions,
  ): Promise<UploadedFile> {
    const uploaded = await this.parts.transport.upload(id, source, options);
    // The copy only spares a download, so a full device does without it.
    await this.keep(uploaded.id, source).catch(() => undefined);
    return uploaded;
  }

  /** An address for an image view, good for this run of the app. Downloads the file if need be. */
  uri(id: string): Promise<string> {
    return this.fetched(id, () => this.parts.folder.uri(id));
  }

  bytes(id: string): Promise<Uint8Array> {
    return this.fetched(id, () => this.parts.folder.bytes(id));
  }

  /** Removes the device's copy, and its upload if that is still waiting. */
  async discard(id: string): Promise<void> {
    await this.uploads.drop(id);
    await this.parts.folder.remove(id);
  }

  private async fetched<T>(
    id: string,
    read: () => Promise<T | null>,
  ): Promise<T> {
    const local = await read();
    if (local) return local;
    const download =
      this.downloads.get(id) ??
      this.download(id).finally(() => this.downloads.delete(id));
    this.downloads.set(id, download);
    await download;
    return (await read())!;
  }

  private async download(id: string): Promise<void> {
    await this.keep(id, await this.parts.transport.download(id));
  }

  private keep(id: string, source: FileSource): Promise<void> {
    const { replica, folder } = this.parts;
    return replica
      .whenOpen(() => folder.write(id, source))
      .catch(throwSaveError);
  }
}

function throwSaveError(cause: unknown): never {
  throw saveError(cause);
}
