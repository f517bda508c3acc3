import { quantile } from "@/server/pages/numbers";
import {
  brightestByCell,
  emptyPlane,
  type Picture,
  type Plane,
  withoutThinDark,
} from "@/server/pages/pixels/plane";

/** How much darker each pixel is than its surroundings, from 0 to 255. */
export interface Ink extends Plane {
  /** The value in the strokes of ordinary print. */
  strength: number;
  /** Above this a pixel is ink; below it, grain or the back of the sheet showing through. */
  threshold: number;
}

const GRAIN = 28;

/** On a dark ground, grain would otherwise be a large share of the light. */
const DARKEST_GROUND = 140;

function depthBelow(
  paper: Plane,
  cell: number,
  { data: grey, width, height }: Plane,
): Uint8Array {
  const columnOf = Int32Array.from({ length: width }, (_, x) => x / cell);
  const depth = new Uint8Array(grey.length);
  for (let y = 0; y < height; y++) {
    const grounds = paper.data.subarray(Math.floor(y / cell) * paper.width);
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const ground = grounds[columnOf[x]!]!;
      const drop = ground - grey[at]!;
      if (drop > GRAIN / 4)
        depth[at] = (255 * drop) / Math.max(ground, DARKEST_GROUND);
    }
  }
  return depth;
}

/** Finds thin dark strokes. Shadows, tinted panels and the fat letters of a watermark count as paper. */
export function inkOf(grey: Plane): Ink {
  const { width, height } = grey;
  const cell = Math.max(2, Math.round(Math.max(width, height) / 750));
  // Dark areas grow by a cell, or their rims would count as ink on the paper beside them.
  const paper = withoutThinDark(brightestByCell(grey, cell), 2, 1);
  const data = depthBelow(paper, cell, grey);
  const samples: number[] = [];
  for (let at = 0; at < data.length; at += 13) {
    if (data[at]! > 1.5 * GRAIN) samples.push(data[at]!);
  }
  const strength = quantile(samples, 0.9);
  return {
    data,
    width,
    height,
    strength,
    threshold: Math.max(GRAIN, Math.round(0.42 * strength)),
  };
}

/** How far each pixel is from being bare or lightly greyed paper: high where it is coloured or very dark. */
export function paintOf({ rgb, width, height }: Picture): Plane {
  const plane = emptyPlane(width, height);
  for (let at = 0; at < plane.data.length; at++) {
    const red = rgb[3 * at]!;
    const green = rgb[3 * at + 1]!;
    const blue = rgb[3 * at + 2]!;
    const brightest = Math.max(red, green, blue);
    plane.data[at] =
      brightest < 110 ? 255 : brightest - Math.min(red, green, blue);
  }
  return plane;
}
