import type { ReactElement } from "react";
import type { ProgressProps } from "@/components/ui/progress-bar";
import { Circle, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";

const RING = { cx: 24, cy: 24, r: 21.5, strokeWidth: 4, fill: "none" };
const LENGTH = 2 * Math.PI * RING.r;

export function ProgressRing({
  value,
  label,
  color = "primary",
}: ProgressProps): ReactElement {
  const colors = useColors();
  const percent = useFormat().percent(value);
  return (
    <View
      role="img"
      aria-label={`${label}: ${percent}`}
      className="h-12 w-12 items-center justify-center"
    >
      <View className="absolute">
        <Svg width={48} height={48}>
          <Circle {...RING} stroke={colors.border} />
          {value > 0 && (
            <Circle
              {...RING}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${LENGTH * value} ${LENGTH}`}
              transform="rotate(-90 24 24)"
            />
          )}
        </Svg>
      </View>
      <Text variant="tiny" color={color} allowFontScaling={false}>
        {percent}
      </Text>
    </View>
  );
}
