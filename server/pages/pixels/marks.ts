import type { Plane } from "@/server/pages/pixels/plane";
import type { Box } from "@/shared/geometry/box";

/** Touching pixels: a letter, a blurred word, a drawing. */
export interface Mark extends Box {
  /** Where its pixels are in the plane. */
  pixels: Int32Array;
  /** Its strongest value. */
  peak: number;
}

const SPECK_PIXELS = 3;
/** A dense page has about 6,000 letters. A picture with more marks than this is a texture. */
const MAX_MARKS = 30_000;

/** The connected areas in which the plane is above the threshold. */
export function findMarks(
  { data, width, height }: Plane,
  threshold: number,
): Mark[] {
  // With the outermost pixels cleared, every pixel that is visited has eight neighbours.
  const left = data.slice().fill(0, 0, width).fill(0, -width);
  for (let y = 1; y < height; y++) left.fill(0, y * width - 1, y * width + 1);
  const neighbours = [
    -width - 1,
    -width,
    -width + 1,
    -1,
    1,
    width - 1,
    width,
    width + 1,
  ];
  const visited = new Int32Array(data.length);
  const marks: Mark[] = [];
  let end = 0;

  function collect(seed: number): Mark {
    const start = end;
    let [x0, y0, x1, y1, peak] = [width, height, 0, 0, 0];
    visited[end++] = seed;
    left[seed] = 0;
    for (let next = start; next < end; next++) {
      const at = visited[next]!;
      const y = (at / width) | 0;
      x0 = Math.min(x0, at - y * width);
      x1 = Math.max(x1, at - y * width);
      y0 = Math.min(y0, y);
      y1 = Math.max(y1, y);
      peak = Math.max(peak, data[at]!);
      for (const step of neighbours) {
        if (left[at + step]! <= threshold) continue;
        left[at + step] = 0;
        visited[end++] = at + step;
      }
    }
    return {
      x: x0,
      y: y0,
      w: x1 - x0 + 1,
      h: y1 - y0 + 1,
      pixels: visited.subarray(start, end),
      peak,
    };
  }

  for (let at = 0; at < left.length; at++) {
    if (left[at]! <= threshold) continue;
    const mark = collect(at);
    if (mark.pixels.length >= SPECK_PIXELS && marks.push(mark) > MAX_MARKS)
      return [];
  }
  return marks;
}
