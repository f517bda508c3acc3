import { setTimeout as sleep } from "node:timers/promises";
import type { Endpoint } from "@/server/mentor/model/endpoint";

export type HostState =
  | { status: "downloading"; progress: number }
  | { status: "loading" }
  | { status: "ready"; endpoint: Endpoint }
  /** `problem` tells the operator what to do. */
  | { status: "unavailable"; problem: string };

/** Keeps a model available until the signal fires, and reports each state that it passes through. */
export type Host = (
  report: (state: HostState) => void,
  signal: AbortSignal,
) => Promise<void>;

/** Waits, and ends early when the signal fires. */
export async function pause(ms: number, signal: AbortSignal): Promise<void> {
  await sleep(ms, undefined, { signal }).catch(() => {});
}

/** The innermost cause, which is where a network error names its reason. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return (error.cause ? reasonOf(error.cause) : "") || error.message;
}
