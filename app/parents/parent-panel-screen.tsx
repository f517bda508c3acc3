import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { CodeForm } from "@/components/parents/code-form";
import { ReportView } from "@/components/parents/report-view";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TabHeader } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { useParentPanel } from "@/hooks/parents/use-parent-links";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";

export function ParentPanelScreen(): ReactElement {
  const { t } = useTranslation(["parents", "account"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { students, error, retry } = useParentPanel();
  const profile = (
    <IconButton
      variant="tinted"
      icon="person"
      label={t("account:profile.title")}
      onPress={() => navigation.navigate("ParentProfile")}
    />
  );
  return (
    <Screen header={<TabHeader title={t("panel.title")} action={profile} />}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        !students && <SkeletonList rows={2} />
      )}
      {students?.length === 0 && (
        <View>
          <EmptyState
            icon="family-restroom"
            title={t("panel.emptyTitle")}
            message={t("panel.emptyMessage")}
          />
        </View>
      )}
      {students?.map((student) => (
        <View
          key={student.linkId}
          role="group"
          aria-label={student.email}
          className="gap-3"
        >
          <View className="flex-row items-center gap-3">
            <IconTile icon="school" size={44} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={1}>
                {student.email}
              </Text>
              <Text variant="caption">
                {student.syncedAt
                  ? t("panel.syncedAt", {
                      time: format.date(student.syncedAt, "withTime"),
                    })
                  : t("panel.neverSynced")}
              </Text>
            </View>
          </View>
          <ReportView report={student} />
        </View>
      ))}
      <Section title={t("panel.add")}>
        <CodeForm />
      </Section>
    </Screen>
  );
}
