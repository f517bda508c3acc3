import { useAccount } from "@/hooks/sync/use-account";
import type { AccountCache } from "@/lib/store/cache";

export function useCache(): AccountCache {
  return useAccount().cache;
}
