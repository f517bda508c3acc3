import { bottom, hull, middle, right, topDown } from "@/server/pages/edges";
import type { Layout } from "@/server/pages/layout/labels";
import { isLine } from "@/server/pages/layout/phrases";
import type { Outline } from "@/server/pages/layout/starts";
import type { Box } from "@/shared/geometry/box";
import { intoRows } from "@/shared/pages/rows";

/** In ems: the blank between two lines of a paragraph, and the widest blank inside a question. */
const LINE_GAP = 0.6;
const WIDEST_GAP = 2.6;
/** In ems: how far above its number a question's figure may stand. */
const FIGURE_GAP = 1.6;

/** Follows the content down from a height, for as long as no blank is wider than `gap`. */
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

function reachUp(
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

/** Where a question starts: at its number, or at a figure or formula that stands close above that. */
export function topOf(
  column: Layout,
  content: Box[],
  { numeral, choices }: Outline,
  floor: number,
): number {
  const { em, phrases, options, banners } = column;
  const start = numeral ?? choices!;
  const overhead = banners.filter(
    (banner) =>
      bottom(banner) < start.y &&
      banner.x < (numeral ? start.x + em / 2 : start.x - em) &&
      right(banner) > start.x,
  );
  const limit = Math.max(floor, ...overhead.map(bottom));
  if (!numeral) return reachUp(content, start.y, limit, WIDEST_GAP * em);

  const textEnd = Math.max(
    ...[...phrases.filter((phrase) => isLine(phrase, em)), ...options].map(
      right,
    ),
  );
  const own = content.filter(
    (box) => box.x > numeral.x + 0.8 * em && right(box) < textEnd + 2 * em,
  );
  const top = reachUp(own, numeral.y, limit, 0);
  const raised = reachUp(own, top, limit, FIGURE_GAP * em);
  // What hangs together with text that starts further left is the header's, not this question's.
  return reachUp(content, raised, floor, FIGURE_GAP * em) === raised
    ? raised
    : top;
}

/** How tall each row of options is at least, going by those before the last. */
function optionHeight(content: Box[], rows: Box[]): number {
  const heights = rows
    .slice(1)
    .map(
      (next, at) =>
        reachDown(content, rows[at]!.y, next.y, Infinity) - rows[at]!.y,
    );
  return heights.length > 1 ? Math.min(...heights) : 0;
}

/** Where a question ends: under its last option, with that option's second line, fraction or figure. */
export function endOf(
  { em, lastLetter }: Layout,
  content: Box[],
  { numeral, choices }: Outline,
  limit: number,
): number {
  if (!choices)
    return reachDown(content, bottom(numeral!), limit, WIDEST_GAP * em);
  const below = content.filter((box) => box.y > choices.y - 3 * em);
  const rows = intoRows(choices.options).map(hull);
  const expected = Math.min(
    limit,
    rows.at(-1)!.y + optionHeight(below, rows) + em / 3,
  );
  let end = reachDown(
    below,
    reachDown(below, bottom(choices), expected, WIDEST_GAP * em),
    limit,
    LINE_GAP * em,
  );
  // Options whose letters are ringed or blurred follow those that could be read.
  const missing =
    lastLetter - Math.max(...choices.options.map(({ letter }) => letter ?? 2));
  for (let row = 0; row < missing; row++) {
    const next = below.find(
      (box) => middle(box) > end && bottom(box) < limit && box.w > em,
    );
    if (!next || next.y - end > WIDEST_GAP * em) break;
    end = reachDown(below, bottom(next), limit, LINE_GAP * em);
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
  const parts = content
    .filter(
      (box) =>
        box.y > top - em &&
        bottom(box) < end + em &&
        middle(box) > top &&
        middle(box) < end &&
        box.x > left - em,
    )
    .sort((a, b) => a.x - b.x);
  const isOption = (box: Box): boolean =>
    box.w > 0.8 * em &&
    options.some((option) => Math.abs(middle(option) - middle(box)) < 0.5 * em);
  const sure = phrases.filter(
    (phrase) =>
      parts.includes(phrase) && (isLine(phrase, em) || isOption(phrase)),
  );
  const edge = parts.reduce(
    (reach, box) =>
      box.x < reach + 4 * em ? Math.max(reach, right(box)) : reach,
    Math.max(left, ...sure.map(right)),
  );
  return parts.filter((box) => right(box) <= edge);
}
