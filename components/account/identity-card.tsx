import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useSession } from "@/hooks/account/use-session";
import { useTranslation } from "@/hooks/ui/use-translation";

export function IdentityCard(): ReactElement {
  const { t } = useTranslation("account");
  const user = useSession()?.user;
  return (
    <Card className="flex-row items-center">
      <IconTile icon="person" size={48} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={1}>
          {user?.email}
        </Text>
        <Text variant="caption">
          {t(`profile.${user?.role ?? "student"}Account`)}
        </Text>
      </View>
    </Card>
  );
}
