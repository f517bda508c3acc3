import { useMemo, useState } from "react";
import { useStore } from "@/hooks/sync/use-store";
import { haptic } from "@/lib/feedback/haptics";
import { showError } from "@/lib/feedback/toast";
import { addFromPage } from "@/lib/mistakes/add";

export interface Adding {
  add(pageId: string, questionIds: readonly string[]): void;
  /** The mistakes that the confirmation shows; none while it is closed. */
  addedIds: readonly string[];
  close(): void;
}

export function useAddMistakes(): Adding {
  const store = useStore();
  const [addedIds, setAddedIds] = useState<readonly string[]>([]);
  return useMemo(
    () => ({
      addedIds,
      add(pageId, questionIds) {
        addFromPage(store, pageId, questionIds, new Date()).then((ids) => {
          // The second half of a double tap adds nothing, and must not close the confirmation.
          if (ids.length === 0) return;
          haptic("success");
          setAddedIds(ids);
        }, showError);
      },
      close: () => setAddedIds([]),
    }),
    [store, addedIds],
  );
}
