import { useEffect } from "react";
import { useAccount } from "@/hooks/sync/use-account";
import { ledgerOf } from "@/lib/mistakes/ledger";

/** Notes what changes, for `MistakeWorker` to catch up with. It must be mounted before sync starts. */
export function useMistakeWatch(): void {
  const account = useAccount();
  useEffect(() => ledgerOf(account).watch(), [account]);
}
