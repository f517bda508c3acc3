import { around, best, quantile, total } from "@/server/pages/numbers";
import type { Mark } from "@/server/pages/pixels/marks";
import type { Point } from "@/shared/geometry/box";

const DEGREE = Math.PI / 180;
const MAX_POINTS = 12_000;
/** A tile's side in letter heights: small enough that perspective keeps its lines parallel. */
const TILE = 16;

function inkByTile(letters: Mark[], width: number, side: number): Point[][] {
  const step = Math.ceil(
    total(letters.map(({ pixels }) => pixels.length)) / MAX_POINTS,
  );
  const tiles: Point[][] = [];
  for (const [index, { pixels }] of letters.entries()) {
    for (let at = index % step; at < pixels.length; at += step) {
      const x = pixels[at]! % width;
      const y = Math.floor(pixels[at]! / width);
      const tile =
        Math.floor(y / side) * Math.ceil(width / side) + Math.floor(x / side);
      (tiles[tile] ??= []).push({ x: (x % side) / side, y: (y % side) / side });
    }
  }
  return Object.values(tiles);
}

/** High when, seen along this angle, lines of ink alternate with empty lanes. */
function stripiness(tiles: Point[][], angle: number): number {
  const bins = 2 * TILE;
  const across = -Math.sin(angle) * bins;
  const down = Math.cos(angle) * bins;
  const profile = new Int32Array(4 * bins);
  let score = 0;
  for (const points of tiles) {
    profile.fill(0);
    for (const { x, y } of points)
      profile[(2 * bins + x * across + y * down) | 0]!++;
    for (let bin = 2; bin < profile.length; bin++)
      score += (profile[bin]! - profile[bin - 2]!) ** 2;
  }
  return score;
}

/** The direction of the lines of text, in radians within a quarter turn either way. */
export function tiltOf(marks: Mark[], width: number): number {
  const size =
    1.3 *
    quantile(
      marks.map(({ w, h }) => Math.min(w, h)).filter((side) => side >= 4),
      0.75,
    );
  const letters = marks.filter(
    ({ w, h }) => Math.min(w, h) < 3 * size && Math.max(w, h) < 8 * size,
  );
  if (letters.length < 10) return 0;
  const tiles = inkByTile(letters, width, TILE * size);
  const search = (start: number, reach: number, step: number): number =>
    start +
    best(around(reach * DEGREE, step * DEGREE), (turn) =>
      stripiness(tiles, start + turn),
    )!;
  return search(search(0, 90, 3), 3, 0.5);
}
