import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { Paywall } from "@/components/billing/paywall";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { usePremium } from "@/hooks/billing/use-premium";
import { useTranslation } from "@/hooks/ui/use-translation";

/** Shows the Paywall in place of a Premium screen. The server checks again on every call. */
export function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation("billing");
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  if (usePremium()) return children;
  return (
    <Screen header={!inTab && <TopBar title={t("title")} />}>
      <Paywall />
    </Screen>
  );
}
