import { memo, type ReactElement, type ReactNode } from "react";
import { Path, Svg } from "@/components/ui/svg";
import { View } from "@/components/ui/view";
import { inkColors } from "@/constants/notebook";
import type { Box } from "@/shared/geometry/box";
import { inkPaths } from "@/shared/notebook/ink-path";
import type { Line } from "@/shared/notebook/stroke";

interface RegionSvgProps {
  region: Box;
  scale: number;
  children: ReactNode;
}

/** Lies over one region of the page, and is drawn on in page units. Android keeps a bitmap of its whole size. */
export function RegionSvg({
  region,
  scale,
  children,
}: RegionSvgProps): ReactElement {
  const left = Math.floor(region.x * scale);
  const top = Math.floor(region.y * scale);
  const width = Math.ceil(region.w * scale) + 1;
  const height = Math.ceil(region.h * scale) + 1;
  const viewBox = [left, top, width, height]
    .map((pixels) => pixels / scale)
    .join(" ");
  return (
    <View
      aria-hidden
      className="absolute web:will-change-transform"
      style={{ left, top, pointerEvents: "none" }}
    >
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

export function sameItems<Item>(
  a: readonly Item[],
  b: readonly Item[],
): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

export const InkLines = memo(
  function InkLines({ lines }: { lines: readonly Line[] }): ReactElement[] {
    return inkPaths(lines).map(({ d, color, width }, index) => (
      <Path
        key={index}
        d={d}
        fill="none"
        stroke={inkColors[color]}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));
  },
  (before, after) => sameItems(before.lines, after.lines),
);
