import { useCallback, useState } from "react";
import { Linking } from "react-native";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirm } from "@/lib/feedback/confirm";
import { showError } from "@/lib/feedback/toast";
import type { MediaSource, PickedMedia } from "@/lib/media/media";
import { pickMedia } from "@/lib/media/pick";
import { hasCode } from "@/shared/api/error";

export interface MediaPicker {
  /**
   * Call it straight from a press, or a browser will not open its picker.
   * Null when the student backs out, or after a failure, which it has explained.
   */
  pick: (source: MediaSource) => Promise<PickedMedia | null>;
  isPreparing: boolean;
}

export function useMediaPicker(): MediaPicker {
  const { t } = useTranslation("media");
  const [isPreparing, setPreparing] = useState(false);

  const pick = useCallback(
    async (source: MediaSource) => {
      try {
        return await pickMedia(source, () => setPreparing(true));
      } catch (error) {
        if (hasCode(error, "camera_refused")) {
          const wantsSettings = await confirm({
            title: t("cameraRefused.title"),
            message: t("cameraRefused.message"),
            confirmLabel: t("cameraRefused.openSettings"),
          });
          if (wantsSettings) Linking.openSettings().catch(showError);
        } else {
          showError(error);
        }
        return null;
      } finally {
        setPreparing(false);
      }
    },
    [t],
  );

  return { pick, isPreparing };
}
