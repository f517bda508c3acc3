import { useAccount } from "@/hooks/sync/use-account";
import type { RecordStore } from "@/lib/store/record-store";

export function useStore(): RecordStore {
  return useAccount().store;
}
