import sharp from "sharp";
import { pointsOf } from "@/shared/ink/plain-ink";
import type { Ink } from "@/shared/ink/routes";
import { boxAround } from "@/shared/notebook/geometry";

const TALL_LETTER_PIXELS = 72;
const LONGEST_SIDE = 1024;
const MARGIN = 24;

/** The ink as a PNG, black on white, with letters of the same size however large they were written. */
export function pictureOf(ink: Ink): Promise<Buffer> {
  const strokes = pointsOf(ink);
  const box = boxAround(strokes.flat());
  const tallest = Math.max(...strokes.map((stroke) => boxAround(stroke).h));
  const scale = Math.min(
    TALL_LETTER_PIXELS / tallest,
    LONGEST_SIDE / Math.max(box.w, box.h, 1e-6),
  );
  const place = (offset: number): string =>
    (offset * scale + MARGIN).toFixed(1);
  const path = strokes.map((stroke) => {
    const points = stroke.map(
      ({ x, y }) => `${place(x - box.x)} ${place(y - box.y)}`,
    );
    // The first point comes twice, so that a lone one is drawn as a dot.
    return `M${points[0]}L${points.join(" ")}`;
  });
  const size = (side: number): number => Math.ceil(side * scale) + 2 * MARGIN;
  const penWidth = Math.max(1.5, (tallest * scale) / 18);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size(box.w)}" height="${size(box.h)}">
    <path d="${path.join("")}" fill="none" stroke="black" stroke-width="${penWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: "white" })
    .png()
    .toBuffer();
}
