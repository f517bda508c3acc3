import { type ReactElement, useState } from "react";
import { RefusedSheet } from "@/components/sync/refused-sheet";
import { Icon, type IconName } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import type { Tone } from "@/constants/theme";
import { useAccount } from "@/hooks/sync/use-account";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showError, showToast } from "@/lib/feedback/toast";
import { errorText } from "@/lib/i18n/error-text";
import { type Standing, standingOf } from "@/lib/sync/standing";

const looks: Record<Standing, { icon: IconName; tone: Tone }> = {
  synced: { icon: "cloud-done", tone: "success" },
  sending: { icon: "cloud-upload", tone: "primary" },
  fetching: { icon: "cloud-download", tone: "primary" },
  waiting: { icon: "cloud-off", tone: "warning" },
  offline: { icon: "cloud-off", tone: "primary" },
  failed: { icon: "sync-problem", tone: "error" },
  refused: { icon: "sync-problem", tone: "error" },
};

/** Says whether all is synced. A press syncs now, or lists what the server refused. */
export function SyncRow(): ReactElement {
  const { t } = useTranslation("sync");
  const account = useAccount();
  const status = useSyncStatus();
  const [isListOpen, setListOpen] = useState(false);
  const standing = standingOf(status);
  const hasRefused = standing === "refused";
  const count = hasRefused ? status.refused.length : status.pending;

  async function syncNow(): Promise<void> {
    setListOpen(false);
    await account.retryRefused();
    const after = account.status.getState();
    const problem = after.problem ?? after.refused[0]?.code;
    if (problem) showError(problem);
    else showToast({ text: t("synced.title") });
  }

  return (
    <>
      <Row
        {...looks[standing]}
        title={t(`${standing}.title`, { count })}
        caption={
          standing === "failed"
            ? errorText(status.problem)
            : t(`${standing}.caption`)
        }
        trailing={
          hasRefused ? undefined : <Icon name="refresh" color="muted" />
        }
        onPress={() =>
          hasRefused ? setListOpen(true) : syncNow().catch(showError)
        }
      />
      <RefusedSheet
        visible={isListOpen && hasRefused}
        refused={status.refused}
        onRetry={() => syncNow().catch(showError)}
        onClose={() => setListOpen(false)}
      />
    </>
  );
}
