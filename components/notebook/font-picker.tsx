import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { classNames } from "@/components/ui/class-names";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useTextFonts } from "@/hooks/notebook/use-text-fonts";
import { useTranslation } from "@/hooks/ui/use-translation";
import { penSettings } from "@/lib/notebook/pen-settings";
import { type TextFont, textFontSchema } from "@/shared/notebook/records";

export function FontChoices({
  value,
  onChange,
}: {
  value: TextFont;
  onChange: (font: TextFont) => void;
}): ReactElement {
  const { t } = useTranslation("notebook");
  const familyOf = useTextFonts();
  return (
    <View
      role="radiogroup"
      aria-label={t("font.title")}
      className="flex-row gap-2"
    >
      {textFontSchema.options.map((font) => (
        <Touchable
          key={font}
          role="radio"
          aria-checked={font === value}
          aria-label={t(`font.${font}`)}
          className={classNames(
            "flex-1 items-center rounded-2xl border-[1.5px] px-1 py-2.5",
            font === value
              ? "border-primary bg-primary/10"
              : "border-border bg-surface",
          )}
          onPress={() => onChange(font)}
        >
          <Text
            className="text-[24px] leading-[34px]"
            style={{ fontFamily: familyOf(font) }}
          >
            {t("font.sample")}
          </Text>
          <Text
            variant="label"
            color={font === value ? "primary" : "muted"}
            className="text-center"
          >
            {t(`font.${font}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** Chooses the font that handwriting turns into. */
export function FontPicker(): ReactElement {
  const { t } = useTranslation("notebook");
  const familyOf = useTextFonts();
  const chosen = useStore(penSettings, ({ font }) => font);
  const [isOpen, setOpen] = useState(false);

  function choose(font: TextFont): void {
    penSettings.setState({ font });
    setOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t("font.current", { name: t(`font.${chosen}`) })}
        className="h-11 w-11 items-center justify-center rounded-[14px] border border-border bg-surface"
        onPress={() => setOpen(true)}
      >
        <Text
          allowFontScaling={false}
          className="text-[18px] leading-[26px]"
          style={{ fontFamily: familyOf(chosen) }}
        >
          {t("font.letters")}
        </Text>
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t("font.title")}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">{t("font.hint")}</Text>
        <FontChoices value={chosen} onChange={choose} />
      </Sheet>
    </>
  );
}
