import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { useAccount } from "@/hooks/sync/use-account";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useTranslation } from "@/hooks/ui/use-translation";
import { signOut } from "@/lib/session/actions";

/** A new device waits here until it knows whether the account has a profile. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation("account");
  const { sync } = useAccount();
  const { problem } = useSyncStatus();
  if (!problem) return <LoadingScreen />;
  return (
    <Screen
      footer={
        <Button variant="plain" label={t("signOut.title")} onPress={signOut} />
      }
    >
      <ErrorState error={problem} onRetry={() => sync.run()} />
    </Screen>
  );
}
