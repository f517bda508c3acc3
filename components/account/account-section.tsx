import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { ErrorNotice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { useTranslation } from "@/hooks/ui/use-translation";
import { confirm } from "@/lib/feedback/confirm";

interface AccountSectionProps {
  onSignOut: () => Promise<void>;
  onDelete: () => Promise<void>;
  /** What deleting this account takes with it. */
  deleteWarning: string;
  /** Rows to show first. */
  children?: ReactNode;
}

export function AccountSection({
  onSignOut,
  onDelete,
  deleteWarning,
  children,
}: AccountSectionProps): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const leave = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t("delete.question"),
      message: deleteWarning,
      confirmLabel: t("delete.confirm"),
      destructive: true,
    });
    if (sure) leave.mutate(onDelete);
  }

  return (
    <Section title={t("title")}>
      <RowGroup>
        {children}
        <Row
          icon="privacy-tip"
          tone="muted"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Row
          icon="description"
          tone="muted"
          title={t("terms.title")}
          onPress={() => navigation.navigate("Terms")}
        />
        <Row
          icon="logout"
          tone="muted"
          title={t("signOut.title")}
          trailing={null}
          disabled={leave.isPending}
          onPress={() => leave.mutate(onSignOut)}
        />
      </RowGroup>
      <ErrorNotice error={leave.error} />
      <RowGroup>
        <Row
          icon="delete-outline"
          tone="error"
          title={t("delete.title")}
          trailing={null}
          disabled={leave.isPending}
          onPress={askToDelete}
        />
      </RowGroup>
    </Section>
  );
}
