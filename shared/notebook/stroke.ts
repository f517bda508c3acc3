import { type Box, joinBoxes, type Point } from "@/shared/geometry/box";
import { boxAround } from "@/shared/notebook/geometry";
import {
  type InkColor,
  MAX_STROKE_POINTS,
  type PackedStroke,
} from "@/shared/notebook/records";

export const PEN_WIDTH = 5;
const STEPS_PER_UNIT = 10;
const DOT_SIZE = 8;

export interface Line {
  points: Point[];
  color: InkColor;
  width: number;
}

export interface Stroke extends Line {
  id: string;
  bounds: Box;
}

/** A line with more points than a record holds keeps evenly spread ones. */
export function packStroke({ points, color, width }: Line): PackedStroke {
  const stride = Math.ceil(points.length / MAX_STROKE_POINTS);
  const steps: number[] = [];
  let last = { x: 0, y: 0 };
  for (const point of points.filter((_, index) => index % stride === 0)) {
    const x = Math.round(point.x * STEPS_PER_UNIT);
    const y = Math.round(point.y * STEPS_PER_UNIT);
    steps.push(x - last.x, y - last.y);
    last = { x, y };
  }
  return { steps, color, width };
}

export function unpackStroke(
  id: string,
  { steps, color, width }: PackedStroke,
): Stroke {
  const points: Point[] = [];
  let [x, y] = [0, 0];
  for (let at = 0; at + 1 < steps.length; at += 2) {
    x += steps[at] ?? 0;
    y += steps[at + 1] ?? 0;
    points.push({ x: x / STEPS_PER_UNIT, y: y / STEPS_PER_UNIT });
  }
  return { id, points, color, width, bounds: boxAround(points) };
}

/** The box around one or more things. */
export function boundsOf(things: readonly { bounds: Box }[]): Box {
  return things.map(({ bounds }) => bounds).reduce(joinBoxes);
}

export function isDot({ bounds }: { bounds: Box }): boolean {
  return Math.max(bounds.w, bounds.h) < DOT_SIZE;
}
