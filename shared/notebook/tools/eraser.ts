import type { Point } from "@/shared/geometry/box";
import {
  boxAround,
  boxesMeet,
  distanceBetweenSegments,
} from "@/shared/notebook/geometry";
import type { Stroke } from "@/shared/notebook/stroke";
import type { Drag, Scene } from "@/shared/notebook/tools/tool";

const RADIUS_PIXELS = 10;

/** Tests the whole sweep, so a fast eraser does not jump over a line. */
function sweptStrokes(
  strokes: readonly Stroke[],
  from: Point,
  to: Point,
  radius: number,
): Stroke[] {
  const sweep = boxAround([from, to]);
  return strokes.filter(({ bounds, points, width }) => {
    const reach = radius + width / 2;
    return (
      boxesMeet(bounds, sweep, reach) &&
      points.some(
        (point, index) =>
          distanceBetweenSegments(
            point,
            points[index + 1] ?? point,
            from,
            to,
          ) <= reach,
      )
    );
  });
}

/** Erases whole strokes. */
export function pressEraser(
  { strokes, pixel }: Pick<Scene, "strokes" | "pixel">,
  start: Point,
): Drag {
  const radius = RADIUS_PIXELS * pixel;
  let at = start;
  let strokeIds: ReadonlySet<string> = new Set();

  const move = (to: Point): void => {
    const hits = sweptStrokes(strokes, at, to, radius).filter(
      ({ id }) => !strokeIds.has(id),
    );
    if (hits.length > 0)
      strokeIds = new Set([...strokeIds, ...hits.map(({ id }) => id)]);
    at = to;
  };
  move(start);

  return {
    move,
    draft: () => ({ type: "erase", strokeIds, at, radius }),
    finish: () =>
      strokeIds.size > 0 ? { type: "erase", strokeIds, at, radius } : null,
  };
}
