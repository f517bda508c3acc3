import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useLinkChange } from "@/hooks/parents/use-parent-links";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { api } from "@/lib/api/client";
import { showToast } from "@/lib/feedback/toast";
import { newId } from "@/lib/ids";
import { parentRoutes, type ParentLink } from "@/shared/parents/routes";

export function InviteCard({ open }: { open?: ParentLink }): ReactElement {
  const { t } = useTranslation("parents", { keyPrefix: "access" });
  const format = useFormat();
  const invite = useLinkChange((id: string) =>
    api.call(parentRoutes.putLink, {
      params: { id },
      body: { status: "pending" },
    }),
  );
  const generate = {
    busy: invite.isPending,
    onPress: () => invite.mutate(newId()),
  };

  async function copy(code: string): Promise<void> {
    showToast({
      text: t((await setStringAsync(code)) ? "copied" : "notCopied"),
    });
  }

  return (
    <Card tint="primary">
      <Text>{t("lead")}</Text>
      <ErrorNotice error={invite.error} />
      {open ? (
        <>
          <View
            role="group"
            aria-label={t("code")}
            className="items-center gap-1 rounded-[14px] bg-background py-4"
          >
            <Text
              selectable
              variant="code"
              color="primary"
              maxFontSizeMultiplier={1.2}
              className="text-[36px] leading-[44px] tracking-[6px]"
            >
              {open.code}
            </Text>
            <Text variant="caption">
              {t("validUntil", {
                time: format.date(open.expiresAt, "withTime"),
              })}
            </Text>
          </View>
          <View className="flex-row gap-2">
            <Button
              compact
              icon="content-copy"
              label={t("copy")}
              className="flex-1"
              onPress={() => copy(open.code)}
            />
            <Button
              compact
              variant="secondary"
              icon="refresh"
              label={t("renew")}
              className="flex-1"
              {...generate}
            />
          </View>
        </>
      ) : (
        <Button icon="vpn-key" label={t("generate")} {...generate} />
      )}
    </Card>
  );
}
