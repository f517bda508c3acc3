import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AccountSection } from "@/components/account/account-section";
import { AppearanceSection } from "@/components/account/appearance-section";
import { IdentityCard } from "@/components/account/identity-card";
import { ReminderSection } from "@/components/reminders/reminder-section";
import { SyncRow } from "@/components/sync/sync-row";
import { Row, RowGroup } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useStudentExit } from "@/hooks/account/use-student-exit";
import { usePremium } from "@/hooks/billing/use-premium";
import { useProfile } from "@/hooks/study/use-profile";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(["account", "billing", "parents"]);
  const navigation = useNavigation();
  const format = useFormat();
  const profile = useProfile();
  const premium = usePremium();
  const exit = useStudentExit();
  return (
    <Screen header={<TopBar title={t("profile.title")} />}>
      <IdentityCard />
      <RowGroup>
        <Row
          icon="flag"
          title={t("profile.exam")}
          caption={
            profile
              ? [
                  profile.examType,
                  format.date(profile.examDate),
                  format.duration(profile.dailyMinutes),
                ].join(" · ")
              : undefined
          }
          onPress={() => navigation.navigate("ExamSettings")}
        />
        <Row
          icon="workspace-premium"
          tone="warning"
          title={t("billing:title")}
          caption={
            premium?.expiresAt
              ? t("billing:activeUntil", {
                  date: format.date(premium.expiresAt),
                })
              : t("billing:summary")
          }
          onPress={() => navigation.navigate("Paywall")}
        />
        <Row
          icon="family-restroom"
          tone="success"
          title={t("parents:access.title")}
          caption={t("parents:access.summary")}
          onPress={() => navigation.navigate("ParentAccess")}
        />
      </RowGroup>
      <ReminderSection />
      <AppearanceSection />
      <AccountSection
        onSignOut={exit.signOut}
        onDelete={exit.deleteAccount}
        deleteWarning={
          t("delete.student") +
          (premium?.source === "store" ? `\n\n${t("delete.billing")}` : "")
        }
      >
        <SyncRow />
      </AccountSection>
    </Screen>
  );
}
