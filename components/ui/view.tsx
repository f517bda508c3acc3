import type { ComponentType } from "react";
import {
  View as NativeView,
  type ViewProps as NativeProps,
} from "react-native";

type Length = number | `${number}%`;
type Measured =
  | "left"
  | "top"
  | "bottom"
  | "width"
  | "height"
  | "minHeight"
  | "maxWidth"
  | "borderRadius"
  | `padding${"Top" | "Bottom" | "Left" | "Right" | "Inline"}`;

/** The styles that mean the same to a phone and to a browser. */
export type BoxStyle = Partial<
  Record<Measured, Length> &
    Record<"backgroundColor" | "borderColor" | "boxShadow", string> & {
      aspectRatio: number;
      borderWidth: number;
      position: "absolute";
      pointerEvents: "auto" | "none";
    }
>;

/** For anything more, such as `onLayout` or a transform, use React Native's own `View`. */
export interface ViewProps extends Pick<
  NativeProps,
  | Extract<keyof NativeProps, `aria-${string}`>
  | "role"
  | "accessible"
  | "testID"
  | "className"
  | "children"
> {
  style?: BoxStyle;
}

export const View = NativeView as ComponentType<ViewProps>;
