import { useCallback } from "react";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { finishWrites } from "@/lib/study/topics";

/** Ticks unfinished topics, and offers to undo it. */
export function useFinishTopics(): (topicIds: readonly string[]) => void {
  const { t } = useTranslation(["study", "common"]);
  const store = useStore();
  return useCallback(
    (topicIds) => {
      void store.write(finishWrites(topicIds, true));
      showToast({
        text: t("offer.ticked", { count: topicIds.length }),
        action: {
          label: t("common:actions.undo"),
          onPress: () => void store.write(finishWrites(topicIds, false)),
        },
      });
    },
    [store, t],
  );
}
