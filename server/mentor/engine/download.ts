import { createHash } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, rename, rm, stat } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { ReadableStream } from "node:stream/web";
import { DISK_RESERVE_BYTES, freeBytes } from "@/server/disk";
import { lockFile } from "@/server/file-lock";
import type { Pin } from "@/server/mentor/engine/pins";

export class WrongChecksum extends Error {}

/** A pin's file has a folder named by its hash, so a new pin never meets an old file. */
export function pathOf({ url, sha256 }: Pin, folder: string): string {
  return join(folder, sha256.slice(0, 12), basename(url));
}

async function sha256Of(path: string, signal: AbortSignal): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash, { signal });
  return hash.digest("hex");
}

async function requireRoom(folder: string, bytes: number): Promise<void> {
  const needed = bytes + Math.min(bytes, DISK_RESERVE_BYTES);
  if ((await freeBytes(folder)) < needed) {
    throw new Error(`DATA_DIR needs ${(needed / 1e9).toFixed(1)} GB free`);
  }
}

async function fetchRest(
  url: string,
  partial: string,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
): Promise<void> {
  const kept = existsSync(partial) ? (await stat(partial)).size : 0;
  const response = await fetch(url, {
    signal,
    headers: kept ? { range: `bytes=${kept}-` } : {},
  });
  const nothingLeft = response.status === 416;
  if (nothingLeft) return;
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  await requireRoom(
    dirname(partial),
    Number(response.headers.get("content-length")),
  );

  const isResumed = response.status === 206;
  let bytes = isResumed ? kept : 0;
  await pipeline(
    response.body as ReadableStream<Uint8Array>,
    async function* count(chunks: AsyncIterable<Uint8Array>) {
      for await (const chunk of chunks) {
        yield chunk;
        onBytes((bytes += chunk.length));
      }
    },
    createWriteStream(partial, { flags: isResumed ? "a" : "w", flush: true }),
  );
}

/**
 * Fetches a pinned file once, going on from where an earlier try ended.
 * The file takes its name only after its checksum has matched.
 */
export async function download(
  pin: Pin,
  folder: string,
  signal: AbortSignal,
  onBytes: (bytes: number) => void,
): Promise<string> {
  const path = pathOf(pin, folder);
  if (existsSync(path)) return path;
  const partial = `${path}.part`;
  await mkdir(dirname(path), { recursive: true });
  // Servers on one PostgreSQL may share the folder.
  const unlock = await lockFile(`${path}.lock`);
  if (!unlock) throw new Error("another server is fetching it");
  try {
    if (existsSync(path)) return path;
    await fetchRest(pin.url, partial, signal, onBytes);
    if ((await sha256Of(partial, signal)) !== pin.sha256) {
      await rm(partial);
      throw new WrongChecksum("its checksum is wrong");
    }
    await rename(partial, path);
    return path;
  } finally {
    await unlock();
  }
}
