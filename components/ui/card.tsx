import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { classNames } from "@/components/ui/class-names";
import { tintOf, type ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";

export function Card({
  tint,
  className,
  style,
  ...rest
}: ViewProps & { tint?: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View
      className={classNames(
        "gap-3 rounded-2xl border border-border bg-surface p-4",
        className,
      )}
      style={tint ? [tintOf(colors[tint]), style] : style}
      {...rest}
    />
  );
}
