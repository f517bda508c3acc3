import { hull } from "@/server/pages/edges";
import type { Picture } from "@/server/pages/pixels/plane";
import type { Flatten } from "@/server/pages/straighten/flatten";
import { fileLimits } from "@/shared/files/routes";
import type { Point } from "@/shared/geometry/box";
import { MESH_CELLS } from "@/shared/pages/reading";

export interface Warped {
  picture: Picture;
  mesh: number[];
  /** The pixel of the photo that a pixel of this picture came from. */
  toPhoto(point: Point): Point;
}

/** The map is solved at the corners of squares this many pixels wide, and is as good as linear within them. */
const SQUARE = 32;

/** Newton's method. The maps here are close to linear, so a few steps reach a small fraction of a pixel. */
function invert(map: Flatten, start: Point, target: Point): Point {
  let { x, y } = start;
  for (let step = 0; step < 4; step++) {
    const here = map({ x, y });
    const across = map({ x: x + 1, y });
    const down = map({ x, y: y + 1 });
    const [a, b, c, d] = [
      across.x - here.x,
      down.x - here.x,
      across.y - here.y,
      down.y - here.y,
    ];
    const miss = { x: target.x - here.x, y: target.y - here.y };
    x += (d * miss.x - b * miss.y) / (a * d - b * c);
    y += (a * miss.y - c * miss.x) / (a * d - b * c);
  }
  return { x, y };
}

const mix = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** Fills `row` with the photo's colours along a straight line. What lies outside the photo is left as it is. */
function sampleLine(
  { rgb, width, height }: Picture,
  from: Point,
  to: Point,
  row: Uint8Array,
): void {
  for (let step = 0; 3 * step < row.length; step++) {
    const x = mix(from.x, to.x, step / SQUARE);
    const y = mix(from.y, to.y, step / SQUARE);
    if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
    const across = x - (x | 0);
    const down = y - (y | 0);
    for (let channel = 0; channel < 3; channel++) {
      const above = 3 * ((y | 0) * width + (x | 0)) + channel;
      const below = above + 3 * width;
      row[3 * step + channel] = mix(
        mix(rgb[above]!, rgb[above + 3]!, across),
        mix(rgb[below]!, rgb[below + 3]!, across),
        down,
      );
    }
  }
}

function redraw(
  photo: Picture,
  width: number,
  height: number,
  toPhoto: Flatten,
): Picture {
  const rgb = new Uint8Array(3 * width * height).fill(255);
  const cornersAt = (y: number): Point[] =>
    Array.from({ length: Math.ceil(width / SQUARE) + 1 }, (_, at) =>
      toPhoto({ x: at * SQUARE, y }),
    );
  let below = cornersAt(0);
  let above = below;
  for (let y = 0; y < height; y++) {
    if (y % SQUARE === 0) [above, below] = [below, cornersAt(y + SQUARE)];
    const share = (y % SQUARE) / SQUARE;
    const stops = above.map((top, at) => ({
      x: mix(top.x, below[at]!.x, share),
      y: mix(top.y, below[at]!.y, share),
    }));
    const row = rgb.subarray(3 * y * width, 3 * (y + 1) * width);
    for (let at = 1; at < stops.length; at++) {
      sampleLine(
        photo,
        stops[at - 1]!,
        stops[at]!,
        row.subarray(3 * SQUARE * (at - 1), 3 * SQUARE * at),
      );
    }
  }
  return { rgb, width, height };
}

/** Draws the whole photo flat, so that any box on it can be carried over. */
export function warp(photo: Picture, flatten: Flatten): Warped {
  const shares = Array.from(
    { length: MESH_CELLS + 1 },
    (_, at) => at / MESH_CELLS,
  );
  const grid = shares.flatMap((down) =>
    shares.map((across) =>
      flatten({ x: across * photo.width, y: down * photo.height }),
    ),
  );
  const frame = hull(grid.map((point) => ({ ...point, w: 0, h: 0 })));
  const scale = Math.min(1, fileLimits.storedSide / Math.max(frame.w, frame.h));
  const start = { x: photo.width / 2, y: photo.height / 2 };
  const toPhoto = ({ x, y }: Point): Point =>
    invert(flatten, start, { x: frame.x + x / scale, y: frame.y + y / scale });
  return {
    picture: redraw(
      photo,
      Math.ceil(frame.w * scale),
      Math.ceil(frame.h * scale),
      toPhoto,
    ),
    mesh: grid.flatMap(({ x, y }) => [
      (x - frame.x) / frame.w,
      (y - frame.y) / frame.h,
    ]),
    toPhoto,
  };
}
