import { bottom, hull, middle } from "@/server/pages/edges";
import { partsBetween, reachDown } from "@/server/pages/layout/extent";
import type { Layout } from "@/server/pages/layout/labels";
import { textMargin } from "@/server/pages/layout/starts";
import type { Reader } from "@/server/pages/text/reader";
import { passageHeading } from "@/server/pages/text/wording";
import type { Box } from "@/shared/geometry/box";
import { intoRows } from "@/shared/pages/rows";

export interface Passage {
  parts: Box[];
  /** The first and last question that its heading names. */
  range: [number, number] | null;
}

/** Looks between two heights that no question covers for a heading that announces a shared passage. */
export async function findPassage(
  column: Layout,
  content: Box[],
  top: number,
  limit: number,
  read: Reader,
): Promise<Passage | undefined> {
  const { em, phrases } = column;
  const rows = intoRows(
    phrases.filter(
      (phrase) =>
        middle(phrase) > top &&
        middle(phrase) < limit &&
        content.includes(phrase),
    ),
  ).map((row) => ({
    ...hull(row),
    marks: row.flatMap(({ marks }) => marks),
  }));
  const openers = rows.filter(
    (row, at) =>
      row.w > 10 * em &&
      limit - row.y > 4 * em &&
      (at === 0 || row.y - bottom(rows[at - 1]!) > 0.6 * em),
  );
  for (const row of openers.slice(0, 5)) {
    const heading = passageHeading((await read.phrase(row, 16)).text);
    if (!heading) continue;
    const end = reachDown(content, bottom(row), limit, 4 * em);
    return {
      ...heading,
      parts: [
        row,
        ...partsBetween(
          column,
          content,
          Math.min(row.x, textMargin(column)) - em,
          row.y - em / 2,
          end,
        ),
      ],
    };
  }
  return undefined;
}
