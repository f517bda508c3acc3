import { useDeferredValue, useMemo } from "react";
import { useExam } from "@/hooks/mistakes/use-exam";
import { useRecord, useRecords } from "@/hooks/sync/use-records";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import { reuseMistake } from "@/lib/mistakes/reuse-mistake";
import { joinMistakes, type Mistake } from "@/shared/mistakes/mistake";

/** The whole notebook, newest first. Undefined while it loads, or is still on its way to a new device. */
export function useMistakes(): Mistake[] | undefined {
  const { examDate } = useExam();
  // Deferred, so that a tap is painted before thousands of mistakes are joined again.
  const hasArrived = useDeferredValue(useHasArrived("listsReady"));
  const items = useDeferredValue(useRecords("mistakeItem"));
  const crops = useDeferredValue(useRecords("mistakeCrop"));
  const attempts = useDeferredValue(useRecords("mistakeAttempt"));
  const mistakes = useMemo(
    () =>
      items &&
      crops &&
      attempts &&
      joinMistakes({ items, crops, attempts }, examDate, reuseMistake),
    [items, crops, attempts, examDate],
  );
  return hasArrived || mistakes?.length ? mistakes : undefined;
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
  return reuseMistake(item, crop ?? undefined, attempts, examDate);
}
