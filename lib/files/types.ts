import type { UploadedFile } from "@/shared/files/routes";

/** `type` is a media type. */
export type FileSource =
  { uri: string; type: string } | { bytes: Uint8Array; type: string };

/** One account's files on this device. */
export interface FileFolder {
  read(id: string): Promise<FileSource | null>;
  /** An address that an image view can show. It is good for this run of the app only. */
  uri(id: string): Promise<string | null>;
  bytes(id: string): Promise<Uint8Array | null>;
  write(id: string, source: FileSource): Promise<void>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FileTransport {
  upload(
    id: string,
    source: FileSource,
    options?: UploadOptions,
  ): Promise<UploadedFile>;
  download(id: string): Promise<FileSource>;
}

export interface UploadRequest extends Required<UploadOptions> {
  url: string;
  headers: Record<string, string>;
  id: string;
  source: FileSource;
}
