import { useCallback, useRef } from "react";
import { useStore } from "@/hooks/sync/use-store";
import { logStudy } from "@/lib/study/log";
import type { StudyTotals } from "@/shared/study/totals";
import { type Day, localDay } from "@/shared/time/day";

export interface MistakeRound extends StudyTotals {
  roundId: string;
}

/** Logs a round's totals so far. A round that runs past midnight stays on the day it began. */
export function useLogMistakeRound(): (round: MistakeRound) => Promise<void> {
  const store = useStore();
  const beganOn = useRef<Record<string, Day>>({});
  return useCallback(
    ({ roundId, minutes, questionsSolved }) => {
      const now = new Date();
      const date = (beganOn.current[roundId] ??= localDay(now));
      return logStudy(
        store,
        { key: roundId, date, minutes, questionsSolved, source: "mistakes" },
        now,
      );
    },
    [store],
  );
}
