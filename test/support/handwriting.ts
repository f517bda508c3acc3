import type { Point } from "@/shared/geometry/box";
import {
  type Line,
  packStroke,
  PEN_WIDTH,
  type Stroke,
  unpackStroke,
} from "@/shared/notebook/stroke";

export function through(...points: [x: number, y: number][]): Point[] {
  return points.map(([x, y]) => ({ x, y }));
}

/** "için" as seven strokes, two of them single-point dots: about 95 × 60 from the corner, at size 1. */
export function wordIcin(corner: Point, size = 1): Point[][] {
  // prettier-ignore
  const strokes = [
    through([2, 16], [2, 30], [3, 46]),
    through([2, 2]),
    through([38, 20], [30, 16], [20, 21], [17, 31], [21, 42], [30, 46], [39, 41]),
    through([29, 47], [32, 54], [26, 59]),
    through([53, 16], [53, 30], [54, 46]),
    through([53, 2]),
    through([70, 16], [70, 46], [71, 26], [80, 16], [90, 22], [92, 46]),
  ];
  return strokes.map((points) =>
    points.map(({ x, y }) => ({
      x: corner.x + size * x,
      y: corner.y + size * y,
    })),
  );
}

export function circle({ x, y }: Point, radius: number): Point[] {
  return Array.from({ length: 25 }, (_, step) => ({
    x: x + radius * Math.cos((step * Math.PI) / 12),
    y: y + radius * Math.sin((step * Math.PI) / 12),
  }));
}

export function lineOf(points: Point[]): Line {
  return { points, color: "black", width: PEN_WIDTH };
}

export function strokesOf(paths: Point[][], name = "s"): Stroke[] {
  return paths.map((points, index) =>
    unpackStroke(`${name}.${index}`, packStroke(lineOf(points))),
  );
}
