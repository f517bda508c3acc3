import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { useTranslation } from "@/hooks/ui/use-translation";
import { subscriptionService } from "@/lib/billing/subscription-service";
import { showError } from "@/lib/feedback/toast";

export function ManageButton(): ReactElement | null {
  const { t } = useTranslation("billing");
  const url = subscriptionService.manageUrl;
  return url ? (
    <Button
      compact
      variant="secondary"
      icon="open-in-new"
      label={t("manage")}
      onPress={() => openURL(url).catch(showError)}
    />
  ) : null;
}
