import type { ReactElement } from "react";
import { View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

export interface ProgressProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  value,
  label,
  color = "primary",
}: ProgressProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full web:transition-transform web:duration-500 web:motion-reduce:transition-none"
        style={{
          transform: [{ translateX: `${percent - 100}%` }],
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
