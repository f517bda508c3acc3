import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Circle, Polygon, Polyline, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import type { Comparison } from "@/shared/mocks/comparison";

const HEIGHT = 120;
const MARGIN = 14;
const NARROWEST_COLUMN = 42;

/** The latest mocks, as many as have room for their labels. */
export function TrendChart({ trend }: Pick<Comparison, "trend">): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const shown = trend.slice(-Math.max(2, Math.floor(width / NARROWEST_COLUMN)));
  const nets = shown.map(({ net }) => net);
  const [low, high] = [Math.min(...nets) - 2, Math.max(...nets) + 1];
  const points = nets.map((net, index) => ({
    cx: ((index + 0.5) / nets.length) * width,
    cy: MARGIN + ((high - net) / (high - low)) * (HEIGHT - 2 * MARGIN),
  }));
  const line = points.map(({ cx, cy }) => `${cx},${cy}`).join(" ");

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT} aria-hidden>
        <Polygon
          points={`${points[0]?.cx},${HEIGHT} ${line} ${points.at(-1)?.cx},${HEIGHT}`}
          fill={colors.primary}
          fillOpacity={0.1}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {points.map((point, index) => (
          <Circle
            key={index}
            {...point}
            r={4.5}
            stroke={colors.primary}
            strokeWidth={2}
            fill={index === points.length - 1 ? colors.primary : colors.surface}
          />
        ))}
      </Svg>
      <View className="flex-row border-t border-border pt-1.5">
        {shown.map(({ date, net }, index) => (
          <View key={index} className="flex-1 items-center">
            <Text variant="tiny" allowFontScaling={false}>
              {format.number(net, 2)}
            </Text>
            <Text
              variant="tiny"
              color="muted"
              className="font-normal"
              allowFontScaling={false}
            >
              {format.date(date, "short")}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
