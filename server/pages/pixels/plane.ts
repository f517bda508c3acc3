/** One byte a pixel, by rows. */
export interface Plane {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Red, green and blue for each pixel, by rows. */
export interface Picture {
  rgb: Uint8Array;
  width: number;
  height: number;
}

export function emptyPlane(width: number, height: number): Plane {
  return { data: new Uint8Array(width * height), width, height };
}

/** The pixel nearest a point, or 0 outside the plane. */
export function valueAt(
  { data, width, height }: Plane,
  x: number,
  y: number,
): number {
  const isInside = x >= 0 && y >= 0 && x < width && y < height;
  return isInside ? data[(y | 0) * width + (x | 0)]! : 0;
}

/** The plain mean of the channels, in which yellow and orange print is darker than the eye finds it. */
export function greyOf({ rgb, width, height }: Picture): Plane {
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) {
    data[at] = ((rgb[3 * at]! + rgb[3 * at + 1]! + rgb[3 * at + 2]!) / 3) | 0;
  }
  return { data, width, height };
}

/** The brightest pixel of each square of `cell` pixels. */
export function brightestByCell(
  { data, width, height }: Plane,
  cell: number,
): Plane {
  const cells = emptyPlane(Math.ceil(width / cell), Math.ceil(height / cell));
  const columnOf = Int32Array.from({ length: width }, (_, x) => x / cell);
  for (let y = 0; y < height; y++) {
    const row = cells.data.subarray(Math.floor(y / cell) * cells.width);
    for (let x = 0; x < width; x++) {
      const column = columnOf[x]!;
      row[column] = larger(row[column]!, data[y * width + x]!);
    }
  }
  return cells;
}

/** Without a branch, which on grainy paper the processor would mispredict half the time. */
function larger(a: number, b: number): number {
  return a - ((a - b) & ((a - b) >> 31));
}

const BRIGHT = 0;
const DARK = 255;

/** Spreads bright or dark pixels along rows. The result is transposed, so two calls cover a square. */
function spreadRows(
  { data, width, height }: Plane,
  reach: number,
  shade: number,
): Plane {
  const spread = new Uint8Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const last = y * width + Math.min(x + reach, width - 1);
      let most = 0;
      for (let at = y * width + Math.max(x - reach, 0); at <= last; at++) {
        most = larger(most, data[at]! ^ shade);
      }
      spread[x * height + y] = most ^ shade;
    }
  }
  return { data: spread, width: height, height: width };
}

/** Morphological closing: dark things narrower than twice `reach` vanish, and wider ones keep their edges, or `grow`. */
export function withoutThinDark(plane: Plane, reach: number, grow = 0): Plane {
  const bright = spreadRows(spreadRows(plane, reach, BRIGHT), reach, BRIGHT);
  return spreadRows(spreadRows(bright, reach + grow, DARK), reach + grow, DARK);
}

/** Stretches a plane smoothly to another size. */
export function stretch(source: Plane, width: number, height: number): Plane {
  const { data } = emptyPlane(width, height);
  const place = (at: number, from: number, to: number): number =>
    Math.min(Math.max(((at + 0.5) * from) / to - 0.5, 0), from - 1);
  const columns = Float32Array.from({ length: width }, (_, x) =>
    place(x, source.width, width),
  );
  const row = new Float32Array(source.width + 1);
  for (let y = 0; y < height; y++) {
    const down = place(y, source.height, height);
    const above = source.data.subarray(Math.floor(down) * source.width);
    const below = source.data.subarray(Math.ceil(down) * source.width);
    const share = down - Math.floor(down);
    for (let x = 0; x < source.width; x++) {
      row[x] = above[x]! + (below[x]! - above[x]!) * share;
    }
    for (let x = 0; x < width; x++) {
      const left = columns[x]! | 0;
      data[y * width + x] =
        row[left]! + (row[left + 1]! - row[left]!) * (columns[x]! - left) + 0.5;
    }
  }
  return { data, width, height };
}
