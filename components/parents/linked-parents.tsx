import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useLinkChange } from "@/hooks/parents/use-parent-links";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import { confirm } from "@/lib/feedback/confirm";
import { parentRoutes, type ParentLink } from "@/shared/parents/routes";

export function LinkedParents({
  links,
}: {
  links: ParentLink[];
}): ReactElement {
  const { t } = useTranslation("parents", { keyPrefix: "access" });
  const revoke = useLinkChange((id: string) =>
    api.call(parentRoutes.putLink, {
      params: { id },
      body: { status: "revoked" },
    }),
  );

  async function askToRevoke({ id, parentEmail }: ParentLink): Promise<void> {
    const message = t("revokeMessage", { email: parentEmail });
    if (
      await confirm({
        title: t("revokeTitle"),
        message,
        confirmLabel: t("revokeConfirm"),
        destructive: true,
      })
    )
      revoke.mutate(id);
  }

  return (
    <Section title={t("linked")}>
      <ErrorNotice error={revoke.error} />
      {links.length === 0 ? (
        <Text color="muted">{t("nobody")}</Text>
      ) : (
        <RowGroup>
          {links.map((link) => (
            <Row
              key={link.id}
              icon="person"
              title={link.parentEmail ?? ""}
              trailing={
                <Button
                  compact
                  variant="secondary"
                  label={t("revoke")}
                  busy={revoke.isPending && revoke.variables === link.id}
                  onPress={() => askToRevoke(link)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
