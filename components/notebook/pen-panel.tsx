import type { ReactElement } from "react";
import { useStore } from "zustand";
import { FontPicker } from "@/components/notebook/font-picker";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { inkColors } from "@/constants/notebook";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { InkConverter } from "@/lib/notebook/ink-converter";
import { penSettings } from "@/lib/notebook/pen-settings";
import { inkColorSchema } from "@/shared/notebook/records";

export function PenPanel({
  converter,
}: {
  converter: InkConverter;
}): ReactElement {
  const { t } = useTranslation("notebook");
  const { color: chosen, convertsOnLift } = useStore(penSettings);
  const isReading = useStore(converter.isBusy);
  const restingIcon = convertsOnLift ? "check-box" : "check-box-outline-blank";

  function toggleConversion(): void {
    converter.stop();
    penSettings.setState({ convertsOnLift: !convertsOnLift });
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <View
        role="radiogroup"
        aria-label={t("pen.color")}
        className="-ml-2 flex-row"
      >
        {inkColorSchema.options.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-checked={color === chosen}
            aria-label={t(`pen.${color}`)}
            className="h-11 w-11 items-center justify-center"
            onPress={() => penSettings.setState({ color })}
          >
            <View
              className="h-7 w-7 items-center justify-center rounded-full border border-outline"
              style={{ backgroundColor: inkColors[color] }}
            >
              {color === chosen && (
                <Icon name="check" size={16} color="white" />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <Chip
        role="switch"
        aria-busy={isReading}
        icon={isReading ? "hourglass-top" : restingIcon}
        label={t("pen.convertOnLift")}
        selected={convertsOnLift}
        className="ml-auto shrink"
        onPress={toggleConversion}
      />
      <FontPicker />
    </View>
  );
}
