import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useProfile } from "@/hooks/study/use-profile";
import { useAccount } from "@/hooks/sync/use-account";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { useOnline } from "@/hooks/ui/use-online";
import { countMistakes } from "@/lib/mistakes/count";
import { cutBacklog } from "@/lib/mistakes/cut";
import { ledgerOf } from "@/lib/mistakes/ledger";
import { scissors } from "@/lib/mistakes/scissors";
import type { Account } from "@/lib/sync/account";
import { coalesce } from "@/lib/sync/coalesce";
import { localDay } from "@/shared/time/day";

/** Lets the screen answer the tap that caused the work. */
const PAUSE_MS = 200;
const RETRY_MS = 60_000;

/** Keeps the saved counts and the crops up to date, whichever screen is open. */
export function useUpkeep(): void {
  const account = useAccount();
  const { toCount, toCut } = ledgerOf(account);
  const { count, cut } = useMemo(() => jobsOf(account), [account]);

  const hasMistakes = useHasArrived("listsReady");
  const uncounted = useStore(toCount.additions);
  const examDate = useProfile()?.examDate;
  useEffect(
    () => (hasMistakes ? keepRunning(count) : undefined),
    [count, hasMistakes, uncounted, examDate],
  );

  const hasInk = useHasArrived("complete");
  const uncut = useStore(toCut.additions);
  const isOnline = useOnline();
  useEffect(
    () => (hasInk ? keepRunning(cut) : undefined),
    [cut, hasInk, uncut, isOnline],
  );
}

function jobsOf(
  account: Account,
): Record<"count" | "cut", () => Promise<void>> {
  return {
    count: coalesce(() => countMistakes(account, localDay(Date.now()))),
    cut: coalesce(() => cutBacklog(account, scissors)),
  };
}

/** Work that fails stays in its backlog for a later run. */
function keepRunning(work: () => Promise<void>): () => void {
  const run = (): void => void work().catch(() => undefined);
  const soon = setTimeout(run, PAUSE_MS);
  const again = setInterval(run, RETRY_MS);
  return () => {
    clearTimeout(soon);
    clearInterval(again);
  };
}
