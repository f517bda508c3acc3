import type { SyncStatus } from "@/lib/sync/status";

export type Standing =
  | "synced"
  | "sending"
  | "fetching"
  | "waiting"
  | "offline"
  | "failed"
  | "refused";

/** The one thing that a student most needs to know of the status. */
export function standingOf({
  phase,
  pending,
  refused,
  complete,
}: SyncStatus): Standing {
  if (refused.length > 0) return "refused";
  if (phase === "failed") return "failed";
  if (phase === "offline") return pending > 0 ? "waiting" : "offline";
  if (pending > 0) return "sending";
  return complete ? "synced" : "fetching";
}
