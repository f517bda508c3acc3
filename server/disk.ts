import { statfs } from "node:fs/promises";

/** The embedded database must never find its disk full. */
export const DISK_RESERVE_BYTES = 500e6;

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
