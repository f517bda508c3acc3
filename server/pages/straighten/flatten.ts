import { between, middle } from "@/server/pages/edges";
import {
  findLettering,
  isLine,
  stretchesOf,
} from "@/server/pages/layout/phrases";
import type { Ink } from "@/server/pages/pixels/ink";
import { findMarks, type Mark } from "@/server/pages/pixels/marks";
import { greyOf, type Picture } from "@/server/pages/pixels/plane";
import { fitCurl } from "@/server/pages/straighten/curl";
import { fitLean, tallEdges } from "@/server/pages/straighten/lean";
import { tiltOf } from "@/server/pages/straighten/tilt";
import type { Point } from "@/shared/geometry/box";

/** From a pixel of the photo to its place on the flat page, in pixels from any fixed origin. */
export type Flatten = (point: Point) => Point;

/** About one degree. */
const LEVEL = 0.016;

/**
 * Works out a page's tilt, curl and perspective from its own lines and margins, so the
 * sheet's corners need not be in the picture. Null for a scan that is level already.
 */
export function flatteningOf(
  photo: Picture,
  ink: Ink,
  isScan: boolean,
): Flatten | null {
  const { width, height } = photo;
  const marks = findMarks(ink, ink.threshold);
  const tilt = tiltOf(marks, width);
  if (isScan && Math.abs(tilt) < LEVEL) return null;

  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const turn = ({ x, y }: Point): Point => ({
    x: (x - width / 2) * cos + (y - height / 2) * sin,
    y: (y - height / 2) * cos - (x - width / 2) * sin,
  });
  const turnPixel = (at: number): Point =>
    turn({ x: at % width, y: Math.floor(at / width) });

  function turnMark(mark: Mark): Mark {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const at of mark.pixels) {
      const { x, y } = turnPixel(at);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
    }
    return {
      ...between(left, top, right, bottom),
      pixels: mark.pixels,
      peak: mark.peak,
    };
  }

  function centreOfInk(piece: { marks: Mark[] }): Point {
    let [x, y, count] = [0, 0, 0];
    for (const { pixels } of piece.marks) {
      for (const at of pixels) {
        x += at % width;
        y += Math.floor(at / width);
      }
      count += pixels.length;
    }
    return turn({ x: x / count, y: y / count });
  }

  const { em, phrases } = findLettering(marks.map(turnMark));
  const lines = phrases.filter((phrase) => isLine(phrase, em));
  if (lines.length < 2) return turn;

  const side = Math.max(width, height);
  const shrink = ({ x, y }: Point): Point => ({ x: x / side, y: y / side });
  const level = fitCurl(
    lines.map((line) =>
      stretchesOf(line, 2 * em)
        .map(centreOfInk)
        .map(shrink),
    ),
    (0.1 * em) / side,
  );
  const starts = phrases
    .filter(({ w }) => w > em)
    .map((phrase) => ({ x: phrase.x, y: middle(phrase) }));
  const stand = fitLean(
    [
      ...starts.map((point) => ({ ...level(shrink(point)), weight: 2 })),
      ...tallEdges(greyOf(photo), tilt, em).map((point) => ({
        ...level(shrink(turn(point))),
        weight: 1,
      })),
    ],
    Math.max(0.002, (0.2 * em) / side),
  );
  return (point) => {
    const { x, y } = stand(level(shrink(turn(point))));
    return { x: x * side, y: y * side };
  };
}
