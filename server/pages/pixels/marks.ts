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

/** Moves the pixels that touch `seed` out of the plane and into `queue`. */
function takeMark(
  { data, width, height }: Plane,
  threshold: number,
  seed: number,
  queue: Int32Array,
): Mark {
  let [left, top, right, bottom] = [width, height, 0, 0];
  let peak = data[seed]!;
  let end = 1;
  queue[0] = seed;
  data[seed] = 0;
  for (let next = 0; next < end; next++) {
    const at = queue[next]!;
    const y = (at / width) | 0;
    left = Math.min(left, at - y * width);
    right = Math.max(right, at - y * width + 1);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y + 1);
    for (let row = at - width; row <= at + width; row += width) {
      for (let near = row - 1; near <= row + 1; near++) {
        if (data[near]! <= threshold) continue;
        peak = Math.max(peak, data[near]!);
        data[near] = 0;
        queue[end++] = near;
      }
    }
  }
  return {
    x: left,
    y: top,
    w: right - left,
    h: bottom - top,
    pixels: queue.slice(0, end),
    peak,
  };
}

/** The connected areas in which the plane is above the threshold. */
export function findMarks(
  { data: values, width, height }: Plane,
  threshold: number,
): Mark[] {
  // With the outermost pixels cleared, every pixel that is visited has eight neighbours.
  const data = values.slice().fill(0, 0, width).fill(0, -width);
  for (let y = 1; y < height; y++) data.fill(0, y * width - 1, y * width + 1);
  const queue = new Int32Array(data.length);
  const marks: Mark[] = [];
  for (let at = 0; at < data.length; at++) {
    if (data[at]! <= threshold) continue;
    const mark = takeMark({ data, width, height }, threshold, at, queue);
    if (mark.pixels.length >= SPECK_PIXELS) marks.push(mark);
    if (marks.length > MAX_MARKS) return [];
  }
  return marks;
}
