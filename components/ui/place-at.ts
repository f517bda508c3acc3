import type { Box } from "@/shared/geometry/box";

export type Placement = { position: "absolute" } & Record<
  "left" | "top" | "width" | "height",
  `${number}%`
>;

/** Lays a view over a box given in fractions of its parent. */
export function placeAt({ x, y, w, h }: Box): Placement {
  return {
    position: "absolute",
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}
