import type { ReactElement } from "react";
import { AccountSection } from "@/components/account/account-section";
import { AppearanceSection } from "@/components/account/appearance-section";
import { IdentityCard } from "@/components/account/identity-card";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useTranslation } from "@/hooks/ui/use-translation";
import { deleteAccount, signOut } from "@/lib/session/actions";

export function ParentProfileScreen(): ReactElement {
  const { t } = useTranslation("account");
  return (
    <Screen header={<TopBar title={t("profile.title")} />}>
      <IdentityCard />
      <AppearanceSection />
      <AccountSection
        onSignOut={signOut}
        onDelete={deleteAccount}
        deleteWarning={t("delete.parent")}
      />
    </Screen>
  );
}
