import type { ReactElement } from "react";
import { InviteCard } from "@/components/parents/invite-card";
import { LinkedParents } from "@/components/parents/linked-parents";
import { ReportPreview } from "@/components/parents/report-preview";
import { ErrorNotice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonList } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useParentLinks } from "@/hooks/parents/use-parent-links";
import { useTranslation } from "@/hooks/ui/use-translation";

export function ParentAccessScreen(): ReactElement {
  const { t } = useTranslation(["parents", "common"]);
  const { data: links, error, refetch } = useParentLinks();
  return (
    <Screen header={<TopBar title={t("access.title")} />}>
      <ErrorNotice
        error={error}
        action={{ label: t("common:actions.retry"), onPress: refetch }}
      />
      {!links && !error && <SkeletonList rows={2} />}
      {links && (
        <InviteCard open={links.find(({ status }) => status === "pending")} />
      )}
      {links && (
        <LinkedParents
          links={links.filter(({ status }) => status === "active")}
        />
      )}
      <Section title={t("access.preview")}>
        <ReportPreview />
        <Text variant="caption">{t("access.neverSeen")}</Text>
      </Section>
    </Screen>
  );
}
