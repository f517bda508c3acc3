import { createStore, type StoreApi } from "zustand/vanilla";
import type { UploadQueue } from "@/lib/files/upload-queue";
import { parseKey } from "@/lib/store/keys";
import type { Replica } from "@/lib/store/replica";
import type { SyncEngine } from "@/lib/sync/sync-engine";
import type { Kind } from "@/shared/sync/kinds";

export interface Refusal {
  kind: Kind | "file";
  id: string;
  code: string;
}

export interface SyncStatus {
  /** The profile, plans, logs and mock exams have arrived, so a missing profile means a new student. */
  ready: boolean;
  /** Pages and mistakes have arrived too, apart from their ink. */
  listsReady: boolean;
  /** Everything has arrived. */
  complete: boolean;
  /** `opening` lasts until the device has read whether it is ready. */
  phase: "opening" | "syncing" | "idle" | "offline" | "failed";
  /** The error code behind `offline` and `failed`. */
  problem: string | null;
  /** Records and files that the server does not have, refused ones included. */
  pending: number;
  refused: Refusal[];
  /** The error code of a save that the device could not make. */
  saveFailed: string | null;
}

/** Gathers the status from its sources, and tells subscribers only of real changes. */
export function watchStatus(
  replica: Replica,
  engine: SyncEngine,
  uploads: UploadQueue,
): StoreApi<SyncStatus> {
  function phase(): SyncStatus["phase"] {
    const { runs, problem } = engine.activity.getState();
    if (problem === "offline" || problem === "timeout") return "offline";
    if (problem) return "failed";
    if (!engine.progress.getState()) return "opening";
    return runs > 0 ? "syncing" : "idle";
  }

  function read(): SyncStatus {
    const progress = engine.progress.getState();
    const stage = progress ? progress.backfill?.stage : "plan";
    const records = replica.outbox.getState();
    const files = uploads.outbox.getState();
    const refused = [
      ...records.refused.map(({ key, code }) => ({ ...parseKey(key), code })),
      ...files.refused.map(({ key, code }) => ({
        kind: "file" as const,
        id: key,
        code,
      })),
    ];
    return {
      ready: stage !== "plan",
      listsReady: stage !== "plan" && stage !== "lists",
      complete: stage === undefined,
      phase: phase(),
      problem: engine.activity.getState().problem,
      pending: records.waiting.length + files.waiting.length + refused.length,
      refused,
      saveFailed: replica.saving.getState().error?.code ?? null,
    };
  }

  const status = createStore(read);
  const sources = [
    engine.activity,
    engine.progress,
    replica.outbox,
    replica.saving,
    uploads.outbox,
  ];
  for (const source of sources) {
    source.subscribe(() => {
      const next = read();
      if (JSON.stringify(next) !== JSON.stringify(status.getState())) {
        status.setState(next, true);
      }
    });
  }
  return status;
}
