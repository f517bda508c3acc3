import { bottom, hull } from "@/server/pages/edges";
import { isLine } from "@/server/pages/layout/phrases";
import type { Layout, Option } from "@/server/pages/layout/labels";
import type { Box } from "@/shared/geometry/box";
import { intoRows } from "@/shared/pages/rows";

/** The options of one question, as far as their letters could be read. */
export interface Choices extends Box {
  options: Option[];
}

function startsAnew(
  { em, numerals, phrases }: Layout,
  earlier: Option[],
  row: Option[],
): boolean {
  const [above, below] = [hull(earlier), hull(row)];
  const margin = Math.min(above.x, below.x);
  const isBetween = (box: Box): boolean =>
    box.y > bottom(above) && bottom(box) < below.y + em / 4;
  if (
    numerals.some(
      (numeral) =>
        isBetween(numeral) &&
        numeral.certainty === 1 &&
        numeral.x < margin - 0.6 * em &&
        numeral.x > margin - 6 * em,
    )
  )
    return true;

  const repeats = row.filter(
    ({ letter }) =>
      letter !== null && earlier.some((option) => option.letter === letter),
  );
  const hasStem = phrases.some(
    (phrase) =>
      isBetween(phrase) && isLine(phrase, em) && phrase.x < margin + 0.6 * em,
  );
  if (
    row.some(
      ({ letter, style }) => letter === 0 && (hasStem || style !== "blurred"),
    )
  )
    return true;
  return (
    (hasStem && repeats.length > 0) ||
    repeats.length > 1 ||
    (hasStem && below.y - bottom(above) > 9 * em)
  );
}

/** Groups a column's options by question, top to bottom. */
export function choicesIn(column: Layout): Choices[] {
  const groups: Option[][] = [];
  for (const row of intoRows(column.options)) {
    const current = groups.at(-1);
    if (current && !startsAnew(column, current, row)) current.push(...row);
    else groups.push(row);
  }
  return groups
    .filter(
      (options) =>
        options.some(({ style }) => style === "A)") || options.length > 1,
    )
    .map((options) => ({ ...hull(options), options }));
}
