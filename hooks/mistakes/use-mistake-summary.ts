import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "@/hooks/sync/use-account";
import { ledgerOf } from "@/lib/mistakes/ledger";
import { addSummaries, type MistakeSummary } from "@/shared/mistakes/summary";

/** The notebook's counts, from one small saved value. Undefined while that loads. */
export function useMistakeSummary(): MistakeSummary | undefined {
  const ledger = ledgerOf(useAccount());
  const tallies = useStore(ledger.tallies);
  useEffect(() => void ledger.loadTallies(), [ledger]);
  return useMemo(
    () =>
      tallies === undefined
        ? undefined
        : addSummaries(Object.values(tallies?.byGroup ?? {})),
    [tallies],
  );
}
