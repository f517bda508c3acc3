import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useTranslation } from "@/hooks/ui/use-translation";

interface BarProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

/** The bar of a screen that was opened from another. */
export function TopBar({
  title,
  caption,
  action,
  onBack,
}: BarProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="border-b-[0.5px] border-border">
      <View className="min-h-14 w-full max-w-content flex-row items-center gap-1 self-center px-1.5">
        <IconButton
          icon="arrow-back"
          label={t("actions.back")}
          onPress={() => (onBack ?? navigation.goBack)()}
        />
        <View className="flex-1">
          <Text role="heading" variant="bar" numberOfLines={1}>
            {title}
          </Text>
          {!!caption && (
            <Text variant="caption" numberOfLines={1}>
              {caption}
            </Text>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}

/** The large heading of a tab. */
export function TabHeader({ title, caption, action }: BarProps): ReactElement {
  return (
    <View className="min-h-16 w-full max-w-content flex-row items-center gap-2 self-center px-4 pt-2">
      <View className="flex-1">
        <Text role="heading" variant="figure" maxFontSizeMultiplier={1}>
          {title}
        </Text>
        {!!caption && <Text variant="caption">{caption}</Text>}
      </View>
      {action}
    </View>
  );
}
