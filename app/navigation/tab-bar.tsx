import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { TabParams } from "@/app/navigation/params";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { shadows } from "@/constants/theme";
import { useNewPage } from "@/hooks/notebook/use-new-page";
import { useTranslation } from "@/hooks/ui/use-translation";

const icons: Record<keyof TabParams, IconName> = {
  Home: "home",
  Topics: "checklist",
  Mentor: "chat-bubble",
  Notebook: "menu-book",
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const newPage = useNewPage();

  function tab(name: keyof TabParams): ReactElement {
    const selected = state.routes[state.index]?.name === name;
    const color = selected ? "primary" : "muted";
    return (
      <Touchable
        role="tab"
        aria-selected={selected}
        aria-label={t(`tabs.${name}`)}
        onPress={() => navigation.navigate(name)}
        className="h-[56px] flex-1 items-center justify-center gap-1 pt-1"
      >
        <Icon name={icons[name]} size={24} color={color} />
        <Text
          variant="tiny"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      className="border-t-[0.5px] border-border bg-background"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View className="w-full max-w-content flex-row self-center">
        <View role="tablist" className="flex-[2] flex-row">
          {tab("Home")}
          {tab("Topics")}
        </View>
        <View className="flex-1 items-center">
          <Touchable
            aria-label={t("tabs.camera")}
            feedback="action"
            onPress={() => newPage.open("camera")}
            className="-mt-3 h-[54px] w-[54px] items-center justify-center rounded-full bg-brand"
            style={{ boxShadow: shadows.raised }}
          >
            {newPage.busyWith ? (
              <ActivityIndicator aria-hidden color="white" />
            ) : (
              <Icon name="photo-camera" size={26} color="white" />
            )}
          </Touchable>
        </View>
        <View role="tablist" className="flex-[2] flex-row">
          {tab("Mentor")}
          {tab("Notebook")}
        </View>
      </View>
    </View>
  );
}
