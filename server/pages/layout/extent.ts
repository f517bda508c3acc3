import { bottom, middle, right, topDown } from "@/server/pages/edges";
import type { Choices } from "@/server/pages/layout/choices";
import { LINE } from "@/server/pages/layout/columns";
import type { Layout } from "@/server/pages/layout/labels";
import type { Phrase } from "@/server/pages/layout/phrases";
import { textMargin } from "@/server/pages/layout/starts";
import { median } from "@/server/pages/numbers";
import type { Box } from "@/shared/geometry/box";

/** In ems: a smaller drawing may be a ring, a tick or a handwritten digit. */
const SMALLEST_FIGURE = 3.3;

/** Handwriting is larger or fainter than print. */
export function isPrinted({ marks }: Phrase, { em, ink }: Layout): boolean {
  const letters = marks.filter(({ h }) => h > 0.4 * em);
  const isLarge = letters.length > 0 && letters.every(({ h }) => h > 1.12 * em);
  return (
    !isLarge && Math.max(...marks.map(({ peak }) => peak)) > 0.62 * ink.strength
  );
}

export function isFigure({ w, h }: Box, em: number): boolean {
  return Math.max(w, h) > SMALLEST_FIGURE * em;
}

/** The printed things in a column, top to bottom. */
export function contentOf(column: Layout): Box[] {
  const { em, phrases, drawings, patches, badges, options } = column;
  const edge = textMargin(column) - 5 * em;
  const figures = [...drawings, ...patches].filter(
    (box) =>
      isFigure(box, em) &&
      box.h < 0.7 * column.grey.height &&
      box.x > edge + 2 * em,
  );
  return [
    ...phrases.filter((phrase) => isPrinted(phrase, column)),
    ...figures,
    ...badges,
    ...options,
  ]
    .filter(({ x }) => x > edge)
    .sort(topDown);
}

/** Follows the content down from a height for as long as no gap is wider than `gap`. */
export function reachDown(
  content: Box[],
  from: number,
  limit: number,
  gap: number,
): number {
  return content.reduce(
    (end, box) =>
      box.y < end + gap && bottom(box) < limit
        ? Math.max(end, bottom(box))
        : end,
    from,
  );
}

export function reachUp(
  content: Box[],
  from: number,
  limit: number,
  gap: number,
): number {
  const mirrored = content
    .map((box) => ({ ...box, y: -bottom(box) }))
    .sort(topDown);
  return -reachDown(mirrored, -from, -limit, gap);
}

/** Where the last option ends, with its second line, its fraction or its figure. */
export function endOfChoices(
  { em }: Layout,
  content: Box[],
  choices: Choices,
  lastLetter: number,
  limit: number,
): number {
  const below = content.filter((box) => box.y > choices.y - 3 * em);
  let end = reachDown(below, bottom(choices), limit, 0.6 * em);
  // Options whose letters are ringed or blurred follow at the spacing of the others.
  const missing =
    lastLetter - Math.max(...choices.options.map(({ letter }) => letter ?? 2));
  for (let row = 0; row < missing; row++) {
    const next = below.find(
      (box) => middle(box) > end && bottom(box) < limit && box.w > em,
    );
    if (!next || next.y - end > 2.6 * em) break;
    end = reachDown(below, bottom(next), limit, 0.6 * em);
  }
  return end;
}

/** What stands between two heights, without specks and scribbles far out to the right. */
export function partsBetween(
  { em, phrases, options }: Layout,
  content: Box[],
  left: number,
  top: number,
  end: number,
): Box[] {
  const isInside = (box: Box): boolean =>
    box.y > top - em &&
    bottom(box) < end + em &&
    middle(box) > top &&
    middle(box) < end &&
    box.x > left - em;
  const parts = content.filter(isInside).sort((a, b) => a.x - b.x);
  const isOption = (box: Box): boolean =>
    box.w > 0.8 * em &&
    options.some((option) => Math.abs(middle(option) - middle(box)) < 0.5 * em);
  const sure = phrases.filter(
    (phrase) =>
      parts.includes(phrase) && (phrase.w > LINE * em || isOption(phrase)),
  );
  const edge = parts.reduce(
    (reach, box) =>
      box.x < reach + 4 * em ? Math.max(reach, right(box)) : reach,
    Math.max(left, ...sure.map(right)),
  );
  return parts.filter((box) => right(box) <= edge);
}
