import { z } from "@/shared/zod";

export const versionSchema = z.object({
  /** Epoch milliseconds, by the server's clock as far as the writer knew it. */
  updatedAt: z.int().min(0),
  writeId: z.string().regex(/^[\w.-]{1,64}$/),
});
export type Version = z.infer<typeof versionSchema>;

/**
 * Settles every conflict, on the device and on the server. The order is total,
 * so everyone who has seen the same versions keeps the same one, in whatever order they came.
 */
export function wins(candidate: Version, current?: Version | null): boolean {
  if (!current) return true;
  return candidate.updatedAt === current.updatedAt
    ? candidate.writeId > current.writeId
    : candidate.updatedAt > current.updatedAt;
}

export function sameVersion(a?: Version | null, b?: Version | null): boolean {
  return a?.updatedAt === b?.updatedAt && a?.writeId === b?.writeId;
}

const CLOCK_TOLERANCE_MS = 60_000;

/** The server stores no such version: nothing written honestly could replace it until its time came. */
export function isFromTheFuture(updatedAt: number, now: number): boolean {
  return updatedAt > now + CLOCK_TOLERANCE_MS;
}
