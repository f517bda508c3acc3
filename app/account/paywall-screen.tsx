import type { ReactElement } from "react";
import { Benefits } from "@/components/billing/benefits";
import { ManageButton } from "@/components/billing/manage-button";
import { PremiumGate } from "@/components/billing/premium-gate";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { usePremium } from "@/hooks/billing/use-premium";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";

/** The Paywall, or for a subscriber the state of the subscription. */
export function PaywallScreen(): ReactElement {
  const { t } = useTranslation("billing");
  const format = useFormat();
  const premium = usePremium();
  return (
    <PremiumGate>
      <Screen header={<TopBar title={t("title")} />}>
        {!!premium?.expiresAt && (
          <Notice
            tone="success"
            title={t("active")}
            message={t("activeUntil", { date: format.date(premium.expiresAt) })}
          />
        )}
        <Benefits />
        <Text color="muted">
          {t(premium?.source === "store" ? "renewal" : "fromWeb")}
        </Text>
        <ManageButton />
      </Screen>
    </PremiumGate>
  );
}
