import type { TextProps, TextStyle } from "react-native";

export { Text as BaseText } from "react-native";

/** The part of React Native's text that a browser's own elements can do too. */
export interface BaseTextProps extends Pick<
  TextProps,
  | Extract<keyof TextProps, `aria-${string}`>
  | "role"
  | "className"
  | "children"
  | "selectable"
  | "numberOfLines"
  | "allowFontScaling"
  | "maxFontSizeMultiplier"
> {
  style?: Pick<TextStyle, "fontFamily" | "fontSize" | "lineHeight"> & {
    color?: string;
    width?: number;
  };
}
