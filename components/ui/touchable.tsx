import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { classNames } from "@/components/ui/class-names";
import { haptic, type HapticEffect } from "@/lib/feedback/haptics";

export interface TouchableProps extends PressableProps {
  feedback?: HapticEffect;
}

/** Anything that can be tapped: it has a role, dims while pressed and gives a haptic. */
export function Touchable({
  feedback = "tap",
  className,
  onPress,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={classNames(
        "active:opacity-70",
        disabled && "opacity-40",
        className,
      )}
      onPress={(event) => {
        haptic(feedback);
        onPress?.(event);
      }}
      {...rest}
    />
  );
}
