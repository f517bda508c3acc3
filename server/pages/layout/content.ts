import { right, sharedHeight, topDown, within } from "@/server/pages/edges";
import type { Layout } from "@/server/pages/layout/labels";
import { isLine, type Phrase } from "@/server/pages/layout/phrases";
import { textMargin } from "@/server/pages/layout/starts";
import type { Box } from "@/shared/geometry/box";

/** In ems: a smaller drawing may be a ring, a tick or a handwritten digit. */
const SMALLEST_FIGURE = 3.3;

/** Handwriting is larger or fainter than print. */
export function isPrinted(phrase: Phrase, { em, ink, marks }: Layout): boolean {
  const isLetter = ({ w, h }: Box): boolean =>
    h > 0.4 * em && w < 2 * em && h < SMALLEST_FIGURE * em;
  const isTall = ({ h }: Box): boolean => h > 1.12 * em;
  const own = phrase.marks.filter(({ h }) => h > 0.4 * em);
  const nearby = isLine(phrase, em)
    ? own
    : within(
        { ...phrase, x: phrase.x - 4 * em, w: phrase.w + 8 * em },
        marks,
      ).filter(isLetter);
  const isLarge =
    (own.length > 0 && own.every(isTall)) ||
    nearby.filter(isTall).length >= Math.max(2, 0.4 * nearby.length);
  return (
    !isLarge && phrase.marks.some(({ peak }) => peak > 0.62 * ink.strength)
  );
}

/** Not a pencil mark, a rule, the table under the page, or a frame whose box cuts through the text. */
function isFigure(box: Box, { em, grey, phrases, isCutOff }: Layout): boolean {
  const { w, h } = box;
  if (
    Math.max(w, h) < SMALLEST_FIGURE * em ||
    h > Math.min(12 * w, 0.7 * grey.height) ||
    isCutOff(box)
  )
    return false;
  const cut = phrases.filter(
    (line) =>
      isLine(line, em) &&
      sharedHeight(line, box) >= line.h &&
      [box.x, right(box)].some((x) => line.x < x - em && right(line) > x + em),
  );
  return cut.length < 2;
}

/** The printed things in a column, top to bottom. */
export function contentOf(column: Layout): Box[] {
  const { em, phrases, drawings, patches, badges, options } = column;
  const margin = textMargin(column);

  // A wide, nearly empty patch is an ornament; the lines of a coloured figure are drawings as well.
  const filled = patches.filter(
    ({ w, h, pixels }) => w < 15 * em || pixels.length > (w * h) / 4,
  );
  const figures = [...drawings, ...filled].filter(
    (box) => box.x > margin - 3 * em && isFigure(box, column),
  );
  return [
    ...phrases.filter((phrase) => isPrinted(phrase, column)),
    ...figures,
    ...badges,
    ...options,
  ]
    .filter((box) => box.x > margin - 5 * em)
    .sort(topDown);
}
