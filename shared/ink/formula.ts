import { type Box, joinBoxes, padBox, type Point } from "@/shared/geometry/box";
import { boxAround, boxesMeet } from "@/shared/notebook/geometry";

/** Each is compared with every stroke. A formula further on is left to the model. */
const BARS_CHECKED = 50;

function isFlat({ w, h }: Box): boolean {
  return h < 0.3 * w;
}

/** An equals sign or a fraction bar: a flat stroke that touches nothing, as no letter's bar does. */
export function looksLikeFormula(ink: Point[][]): boolean {
  const boxes = ink.map(boxAround);
  const bars = boxes.filter(isFlat).slice(0, BARS_CHECKED);
  return bars.some((bar) => {
    const within = (area: Box): Box[] =>
      boxes.filter((box) => box !== bar && boxesMeet(box, area));
    const beside = { ...bar, x: bar.x - 0.15 * bar.w, w: 1.3 * bar.w };
    if (within(padBox(beside, 0.04 * bar.w)).length > 0) return false;

    const reach = 0.7 * bar.w;
    const above = within({ ...bar, y: bar.y - reach, h: reach });
    const below = within({ ...bar, y: bar.y + bar.h, h: reach });
    const isTwin = (box: Box): boolean =>
      isFlat(box) && Math.abs(box.w - bar.w) < 0.4 * bar.w;
    const isEquals =
      above.length === 0 && below.length === 1 && below.every(isTwin);
    return isEquals || (isTerm(above, bar) && isTerm(below, bar));
  });
}

/** Ink that is centred on the bar and no wider, unlike the lines around an underlined word. */
function isTerm(boxes: Box[], bar: Box): boolean {
  if (boxes.every(isFlat)) return false;
  const { x, w } = boxes.reduce(joinBoxes);
  const offCentre = Math.abs(x + w / 2 - (bar.x + bar.w / 2));
  return w < 1.1 * bar.w && offCentre < 0.25 * bar.w;
}
