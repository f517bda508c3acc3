import type { ReactElement } from "react";
import {
  BasePressable,
  type BasePressableProps,
} from "@/components/ui/base-pressable";
import { classNames } from "@/components/ui/class-names";
import { haptic, type HapticEffect } from "@/lib/feedback/haptics";

export interface TouchableProps extends BasePressableProps {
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
    <BasePressable
      role="button"
      disabled={disabled}
      className={classNames(
        "active:opacity-70",
        disabled && "opacity-40",
        className,
      )}
      onPress={() => {
        haptic(feedback);
        onPress?.();
      }}
      {...rest}
    />
  );
}
