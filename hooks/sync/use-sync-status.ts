import { useStore } from "zustand";
import { useAccount } from "@/hooks/sync/use-account";
import type { SyncStatus } from "@/lib/sync/status";

/** Changes with every write and every sync. To wait for data, `useHasArrived` renders less. */
export function useSyncStatus(): SyncStatus {
  return useStore(useAccount().status);
}

export function useHasArrived(
  part: "ready" | "listsReady" | "complete",
): boolean {
  return useStore(useAccount().status, (status) => status[part]);
}
