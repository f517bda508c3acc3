import { useMemo } from "react";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError, showToast } from "@/lib/feedback/toast";
import {
  editMistakes,
  type MistakeEdit,
  removeMistakes,
} from "@/lib/mistakes/edit";
import type { Mistake } from "@/shared/mistakes/mistake";

interface MistakeEdits {
  edit(ids: readonly string[], change: MistakeEdit): void;
  /** Offers Undo. */
  remove(mistakes: readonly Mistake[]): void;
  /** Takes back what has only just been added. */
  withdraw(ids: readonly string[]): void;
}

export function useMistakeEdits(): MistakeEdits {
  const { t } = useTranslation(["mistakes", "common"]);
  const store = useStore();
  return useMemo(
    () => ({
      edit(ids, change) {
        editMistakes(store, ids, change).catch(showError);
      },
      remove(mistakes) {
        removeMistakes(store, mistakes).then((restore) => {
          showToast({
            text: t("list.deleted", { count: mistakes.length }),
            action: { label: t("common:actions.undo"), onPress: restore },
          });
        }, showError);
      },
      withdraw(ids) {
        removeMistakes(
          store,
          ids.map((id) => ({ id, attempts: [] })),
        ).catch(showError);
      },
    }),
    [store, t],
  );
}
