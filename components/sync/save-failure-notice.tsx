import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useAccount } from "@/hooks/sync/use-account";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";

/** Lies under every screen for as long as a change is not on the device's disk. */
export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation(["sync", "common"]);
  const { sync } = useAccount();
  const { saveFailed } = useSyncStatus();
  const { bottom } = useSafeAreaInsets();
  if (!saveFailed) return null;
  return (
    <View
      role="alert"
      className="border-t border-error/20 bg-error/10"
      style={{ paddingBottom: bottom }}
    >
      <View className="w-full max-w-content flex-row items-center gap-3 self-center py-2.5 pl-4 pr-2">
        <Icon name="error-outline" color="error" />
        <View className="flex-1">
          <Text variant="strong" color="error">
            {t("notSaved")}
          </Text>
          <Text variant="caption" color="foreground">
            {errorText(saveFailed)}
          </Text>
        </View>
        <Button
          compact
          variant="plain"
          label={t("common:actions.retry")}
          onPress={() => sync.run()}
        />
      </View>
    </View>
  );
}
