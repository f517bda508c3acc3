import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { View, type ViewProps } from "@/components/ui/view";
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
      style={tint ? { ...tintOf(colors[tint]), ...style } : style}
      {...rest}
    />
  );
}
