import type { Point } from "@/shared/geometry/box";
import { distance } from "@/shared/notebook/geometry";
import { clamp } from "@/shared/notebook/page-space";
import { type Line, PEN_WIDTH } from "@/shared/notebook/stroke";
import type { Drag, Scene } from "@/shared/notebook/tools/tool";

/** Points closer than this are the digitiser's jitter. */
const SPACING_PIXELS = 1.5;
const NIB_PIXELS = 2.2;
const FINEST_WIDTH = 1.5;

export function pressPen(
  { pixel, color }: Pick<Scene, "pixel" | "color">,
  at: Point,
): Drag {
  // Zooming in gives a finer nib, for the margins of a printed page.
  const width =
    Math.round(2 * clamp(NIB_PIXELS * pixel, FINEST_WIDTH, PEN_WIDTH)) / 2;
  const points = [at];
  let kept = at;
  let tip = at;

  const state = (): { type: "line"; line: Line } => ({
    type: "line",
    line: {
      points: tip === kept ? [...points] : [...points, tip],
      color,
      width,
    },
  });
  return {
    move(to) {
      if (distance(tip, to) === 0) return;
      tip = to;
      if (distance(kept, to) < SPACING_PIXELS * pixel) return;
      kept = to;
      points.push(to);
    },
    draft: state,
    finish: state,
  };
}
