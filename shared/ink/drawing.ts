import { type Box, joinBoxes, type Point } from "@/shared/geometry/box";
import { boxAround, distance } from "@/shared/notebook/geometry";

type Stroke = Point[];

/** Pen travel in lengths of the ink's longer side. A full page takes about 100; far more is shading. */
const DENSEST_WRITING = 300;

function lengthOf(strokes: Stroke[]): number {
  return strokes
    .flatMap((stroke) =>
      stroke.slice(1).map((to, i) => distance(stroke[i]!, to)),
    )
    .reduce((sum, step) => sum + step, 0);
}

/** Cuts a stroke wherever the pen turns from going up to going down, or back, by more than `tremor`. */
function sweepsOf(stroke: Stroke, tremor: number): Stroke[] {
  const sweeps: Stroke[] = [];
  let start = 0;
  let furthest = 0;
  let direction = 0;
  stroke.forEach(({ y }, index) => {
    const travel = y - stroke[furthest]!.y;
    if (travel * direction > 0) furthest = index;
    else if (Math.abs(travel) > tremor) {
      if (direction !== 0) {
        sweeps.push(stroke.slice(start, furthest + 1));
        start = furthest;
      }
      direction = Math.sign(travel);
      furthest = index;
    }
  });
  return [...sweeps, stroke.slice(start)];
}

/** Whether clear paper runs from top to bottom somewhere, as between printed letters. */
function hasUprightGap(boxes: Box[]): boolean {
  const [first, ...rest] = [...boxes].sort((a, b) => a.x - b.x);
  let reach = first!.x + first!.w;
  for (const { x, w } of rest) {
    if (x > reach) return true;
    reach = Math.max(reach, x + w);
  }
  return false;
}

/**
 * Writing is letters side by side, or many narrow up-and-down sweeps that move on to the right.
 * Anything else is a drawing. Only proportions count, so the scale does not matter.
 */
export function looksLikeDrawing(ink: Stroke[]): boolean {
  const boxes = ink.map(boxAround);
  const { w, h } = boxes.reduce(joinBoxes);
  const length = lengthOf(ink);
  if (length > DENSEST_WRITING * Math.max(w, h)) return true;
  if (hasUprightGap(boxes)) return false;
  const sweeps = ink.flatMap((stroke, i) =>
    sweepsOf(stroke, 0.08 * boxes[i]!.h),
  );
  const wideSweeps = sweeps.filter((sweep) => boxAround(sweep).w > 0.5 * w);

  const isSimple = sweeps.length < 5;
  const isNarrow = w < 0.5 * h && boxes.some((box) => box.h > 0.5 * h);
  const isMadeOfLongLines = lengthOf(wideSweeps) > 0.5 * length;
  const isOutline = ink.some(
    (stroke, i) =>
      boxes[i]!.w > 0.8 * w && distance(stroke[0]!, stroke.at(-1)!) < 0.25 * w,
  );
  return isSimple || isNarrow || isMadeOfLongLines || isOutline;
}
