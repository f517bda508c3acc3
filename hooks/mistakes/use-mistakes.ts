import { useDeferredValue, useMemo } from "react";
import { useExam } from "@/hooks/mistakes/use-exam";
import { useWhileFocused } from "@/hooks/mistakes/use-while-focused";
import { useRecord, useRecords } from "@/hooks/sync/use-records";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { reuseMistake } from "@/lib/mistakes/reuse-mistake";
import { joinMistakes, type Mistake } from "@/shared/mistakes/mistake";

/** The whole notebook, newest first. Undefined while it loads, or is still on its way to a new device. */
export function useMistakes(): Mistake[] | undefined {
  const { examDate } = useExam();
  const hasArrived = useHasArrived("listsReady");
  const items = useRecords("mistakeItem");
  const crops = useRecords("mistakeCrop");
  const attempts = useRecords("mistakeAttempt");
  const latest = useMemo(
    () =>
      items && crops && attempts && (hasArrived || items.length > 0)
        ? { items, crops, attempts }
        : undefined,
    [hasArrived, items, crops, attempts],
  );
  // Thousands of mistakes are joined again only on a screen in view, and after the tap is painted.
  const records = useDeferredValue(useWhileFocused(latest));
  return useMemo(
    () => records && joinMistakes(records, examDate, reuseMistake),
    [records, examDate],
  );
}

/** Undefined while loading, and null if there is no such mistake. */
export function useMistake(id: string): Mistake | null | undefined {
  const { examDate } = useExam();
  const hasArrived = useHasArrived("listsReady");
  const item = useRecord("mistakeItem", id);
  const crop = useRecord("mistakeCrop", id);
  const attempts = useRecords("mistakeAttempt", id);
  if (item === null && hasArrived) return null;
  if (!item || crop === undefined || !attempts) return undefined;
  // A chat message's group also holds the attempts at each question in it.
  const own = attempts.filter(({ itemId }) => itemId === id);
  return reuseMistake(item, crop ?? undefined, own, examDate);
}
