import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { tintOf } from "@/constants/theme";
import { useNewPage } from "@/hooks/notebook/use-new-page";
import { useColors } from "@/hooks/ui/use-colors";
import { useTranslation } from "@/hooks/ui/use-translation";

const tiles = [
  { source: "camera", icon: "photo-camera", tone: "primary" },
  { source: "gallery", icon: "photo-library", tone: "teal" },
  { source: "pdf", icon: "picture-as-pdf", tone: "rose" },
  { source: "blank", icon: "note-add", tone: "secondary" },
] as const;

export function NewPageTiles(): ReactElement {
  const { t } = useTranslation("notebook");
  const colors = useColors();
  const { open, busyWith } = useNewPage();
  return (
    <View role="group" aria-label={t("new.label")} className="flex-row gap-2">
      {tiles.map(({ source, icon, tone }) => (
        <Touchable
          key={source}
          aria-busy={busyWith === source}
          disabled={busyWith !== null}
          className="flex-1 items-center gap-1.5 rounded-2xl border px-0.5 py-3"
          style={tintOf(colors[tone])}
          onPress={() => open(source)}
        >
          <View className="h-6 justify-center">
            {busyWith === source ? (
              <ActivityIndicator aria-hidden color={colors[tone]} />
            ) : (
              <Icon name={icon} size={24} color={tone} />
            )}
          </View>
          <Text
            variant="label"
            color={tone}
            maxFontSizeMultiplier={1.3}
            className="text-center text-[12px]"
          >
            {t(`new.${source}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
