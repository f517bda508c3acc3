import type { BoxStyle } from "@/components/ui/view";
import type { Box } from "@/shared/geometry/box";

/** Lays a view over a box of the page, with a margin in screen points. */
export function placeOver(
  { x, y, w, h }: Box,
  scale: number,
  margin = 0,
): BoxStyle {
  return {
    position: "absolute",
    left: x * scale - margin,
    top: y * scale - margin,
    width: w * scale + 2 * margin,
    height: h * scale + 2 * margin,
  };
}
