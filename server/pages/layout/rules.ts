import type { Ink } from "@/server/pages/pixels/ink";
import { findMarks, type Mark } from "@/server/pages/pixels/marks";
import { brightestByCell, emptyPlane } from "@/server/pages/pixels/plane";
import type { Box } from "@/shared/geometry/box";

const CELL = 2;
const FAINTEST_RULE = 16;

/** Finds the long upright lines between and around columns, and rubs them out so that nothing touches them. */
export function liftRules(ink: Ink): Box[] {
  const { data, width, height } = brightestByCell(ink, CELL);
  const lines = emptyPlane(width, height);
  const lengths = new Int32Array(width);
  for (let y = 0; y <= height; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      // A straightened rule still wavers by a pixel or two.
      if (
        y < height &&
        Math.max(data[at - 1]!, data[at]!, data[at + 1]!) > FAINTEST_RULE
      ) {
        lengths[x]!++;
        continue;
      }
      if (lengths[x]! > height / 5) {
        for (let up = 1; up <= lengths[x]!; up++)
          lines.data[at - up * width] = 1;
      }
      lengths[x] = 0;
    }
  }

  function rubOut({ pixels }: Mark): void {
    for (const at of pixels) {
      const corner = CELL * (Math.floor(at / width) * ink.width + (at % width));
      for (const start of [corner, corner + ink.width])
        ink.data.fill(0, start, start + CELL);
    }
  }

  const rules = findMarks(lines, 0).filter(
    ({ pixels, h }) => pixels.length < 8 * h,
  );
  rules.forEach(rubOut);
  return rules.map(({ x, y, w, h }) => ({
    x: CELL * (x + w / 2),
    y: CELL * y,
    w: 0,
    h: CELL * h,
  }));
}

/** The lower edge of each part of a mark that is at least `length` wide. A header's band is often one mark with the page's frame. */
export function longEdgesOf(
  { x, y, w, h, pixels }: Mark,
  width: number,
  length: number,
): Box[] {
  if (w < length) return [];
  const filled = new Int32Array(h + 1);
  for (const at of pixels) filled[Math.floor(at / width) - y]!++;
  return [...filled.keys()]
    .filter((row) => filled[row]! >= length && filled[row + 1]! < length)
    .map((row) => ({ x, y: y + row, w, h: 1 }));
}
