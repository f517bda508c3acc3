import type { ViewProps } from "react-native";

export { Pressable as BasePressable } from "react-native";

/** The part of React Native's `Pressable` that a browser's own button can do too. */
export interface BasePressableProps extends Pick<
  ViewProps,
  Extract<keyof ViewProps, `aria-${string}`> | "role" | "className" | "children"
> {
  style?: {
    backgroundColor?: string;
    borderColor?: string;
    boxShadow?: string;
  };
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}
