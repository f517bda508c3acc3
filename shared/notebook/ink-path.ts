import type { Point } from "@/shared/geometry/box";
import type { InkColor } from "@/shared/notebook/records";
import type { Line } from "@/shared/notebook/stroke";

/** A curve begins at most this far from its point, so a corner between long sides stays a corner. */
const MAX_ROUNDING = 30;

/** An SVG path to stroke with round caps and no fill. */
export interface InkPath {
  d: string;
  color: InkColor;
  width: number;
}

function pair(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** A smooth line along the points. One point alone is a dot. */
export function linePath(points: readonly Point[]): string {
  let [from] = points;
  if (!from) return "";
  let path = `M${pair(from.x, from.y)}`;
  if (points.length === 1) return `${path}h0.1`;

  for (const to of points.slice(1)) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const share = Math.min(0.5, MAX_ROUNDING / Math.sqrt(dx * dx + dy * dy));
    path += `Q${pair(from.x, from.y)} ${pair(from.x + dx * share, from.y + dy * share)}`;
    if (share < 0.5) path += `L${pair(to.x - dx * share, to.y - dy * share)}`;
    from = to;
  }
  return `${path}L${pair(from.x, from.y)}`;
}

/** The eraser redraws the rest of a batch at each stroke that it takes. */
const drawn = new WeakMap<readonly Point[], string>();

/** One path for each run of lines in the same pen. */
export function inkPaths(lines: readonly Line[]): InkPath[] {
  const paths: InkPath[] = [];
  for (const { points, color, width } of lines) {
    const d = drawn.get(points) ?? linePath(points);
    drawn.set(points, d);
    const run = paths.at(-1);
    if (run?.color === color && run.width === width) run.d += d;
    else paths.push({ d, color, width });
  }
  return paths;
}
