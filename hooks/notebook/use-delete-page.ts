import { useFinishCrops } from "@/hooks/mistakes/use-finish-crops";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError, showToast } from "@/lib/feedback/toast";
import { deletePage } from "@/lib/notebook/delete-page";

export function useDeletePage(): (pageId: string) => Promise<void> {
  const { t } = useTranslation(["notebook", "common"]);
  const store = useStore();
  const finishCrops = useFinishCrops();

  return async (pageId) => {
    try {
      // A crop outlives its page, so it is cut while the page is still there.
      await finishCrops(pageId);
      const restore = await deletePage(store, pageId);
      showToast({
        text: t("list.deleted"),
        action: {
          label: t("common:actions.undo"),
          onPress: () => void restore(),
        },
      });
    } catch (error) {
      showError(error);
    }
  };
}
