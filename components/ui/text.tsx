import type { ReactElement } from "react";
import { BaseText, type BaseTextProps } from "@/components/ui/base-text";
import { classNames } from "@/components/ui/class-names";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

const variants = {
  hero: "font-extrabold text-[30px] leading-[36px] tracking-[-0.8px]",
  figure: "font-extrabold text-[22px] leading-[28px] tracking-[-0.4px]",
  title: "font-extrabold text-[20px] leading-[26px] tracking-[-0.3px]",
  bar: "font-bold text-[17px] leading-[22px]",
  heading: "font-bold text-[16px] leading-[22px]",
  strong: "font-semibold text-[15px] leading-[20px]",
  answer: "font-normal text-[15px] leading-[25px]",
  body: "font-normal text-[14px] leading-[21px]",
  label: "font-semibold text-[13px] leading-[18px]",
  caption: "font-normal text-[12px] leading-[17px] text-muted",
  tiny: "font-semibold text-[11px] leading-[15px]",
  code: "font-mono text-[14px] leading-[21px]",
};

/** With a phone's large text, what is read doubles. Titles and labels grow less, so that their words stay whole. */
const mostGrowth: Record<keyof typeof variants, number> = {
  hero: 1.2,
  figure: 1.2,
  title: 1.4,
  bar: 1.3,
  heading: 1.5,
  strong: 1.5,
  answer: 2,
  body: 2,
  label: 1.4,
  caption: 1.6,
  tiny: 1.4,
  code: 2,
};

export interface TextProps extends BaseTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color,
  className,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <BaseText
      maxFontSizeMultiplier={mostGrowth[variant]}
      className={classNames("text-foreground", variants[variant], className)}
      style={color ? { color: colors[color], ...style } : style}
      {...rest}
    />
  );
}
