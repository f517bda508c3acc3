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

/** Finds thin dark strokes. Shadows, tinted panels and the fat letters of a watermark count as paper. */
export function inkOf(grey: Plane): Ink {
  const { width, height } = grey;
  const cell = Math.max(2, Math.round(Math.max(width, height) / 750));
  // Dark areas grow by a cell, or their rims would count as ink on the paper beside them.
  const paper = withoutThinDark(brightestByCell(grey, cell), 2, 1);
  const columnOf = Int32Array.from({ length: width }, (_, x) => x / cell);
  const { data } = emptyPlane(width, height);
  const samples: number[] = [];
  for (let y = 0; y < height; y++) {
    const row = paper.data.subarray(Math.floor(y / cell) * paper.width);
    for (let x = 0; x < width; x++) {
      const ground = row[columnOf[x]!]!;
      // On a dark ground, grain would otherwise be a large share of the light.
      const depth =
        (255 * (ground - grey.data[y * width + x]!)) / Math.max(ground, 140);
      data[y * width + x] = Math.max(depth, 0);
      if (depth > 1.5 * GRAIN && x % 8 === 0) samples.push(depth);
    }
  }
  const strength = quantile(samples, 0.9);
  return {
    data,
    width,
    height,
    strength,
    threshold: Math.max(GRAIN, 0.42 * strength),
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
