import { BaseText } from "@/components/ui/base-text";
import glyphs from "@/constants/icons.json" with { type: "json" };
import type { ReactElement } from "react";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A Material icon. It is decoration: the control around it carries the name. */
export function Icon({
  name,
  size = 22,
  color = "foreground",
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <BaseText
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily: "MaterialIcons",
        fontSize: size,
        lineHeight: size,
        width: size,
        color: colors[color],
      }}
    >
      {String.fromCodePoint(glyphs[name])}
    </BaseText>
  );
}
