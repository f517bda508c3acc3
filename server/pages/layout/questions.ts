import { bottom, hull } from "@/server/pages/edges";
import { choicesIn } from "@/server/pages/layout/choices";
import { columnOf, columnsIn } from "@/server/pages/layout/columns";
import {
  contentOf,
  endOfChoices,
  partsBetween,
  reachDown,
  reachUp,
} from "@/server/pages/layout/extent";
import type { Layout } from "@/server/pages/layout/labels";
import type { ReadNumber } from "@/server/pages/layout/numbering";
import { findPassage, type Passage } from "@/server/pages/layout/passages";
import {
  type Outline,
  outlinesIn,
  textMargin,
} from "@/server/pages/layout/starts";
import type { Reader } from "@/server/pages/text/reader";
import { asksSomething } from "@/server/pages/text/wording";
import type { Box } from "@/shared/geometry/box";

export interface Question {
  /** The phrases and figures that make it up. On a tilted photo they give a tighter box than their hull. */
  parts: Box[];
  number: ReadNumber;
  /** The last passage before it on the page. */
  after?: Passage;
}

/** In ems: the widest blank inside a question. */
const WIDEST_GAP = 2.6;

/** Where a question starts: at its number, or at a figure or formula that stands close above that. */
function topOf(
  column: Layout,
  content: Box[],
  { numeral, choices }: Outline,
  floor: number,
): number {
  const { em } = column;
  if (!numeral) return reachUp(content, choices!.y, floor, WIDEST_GAP * em);
  const own = content.filter(({ x }) => x > numeral.x + 0.8 * em);
  const top = reachUp(own, numeral.y, floor, 0);
  const raised = reachUp(own, top, floor, 1.6 * em);
  const standsApart = reachUp(content, raised, 0, 1.6 * em) === raised;
  return standsApart ? raised : top;
}

async function isTask(
  column: Layout,
  parts: Box[],
  read: Reader,
): Promise<boolean> {
  const lines = column.phrases
    .filter((phrase) => parts.includes(phrase) && phrase.w > 2 * column.em)
    .sort((a, b) => b.y - a.y);
  for (const line of lines.slice(0, 2)) {
    const marks = line.marks.filter(
      (mark) => mark.x + mark.w > line.x + line.w - 6 * column.em,
    );
    if (asksSomething((await read.phrase({ ...hull(marks), marks })).text))
      return true;
  }
  return false;
}

export async function findQuestions(
  page: Layout,
  read: Reader,
): Promise<Question[]> {
  const { em, grey } = page;
  const lastLetter = page.options.some(
    ({ letter, style }) => letter === 4 && style !== "blurred",
  )
    ? 4
    : 3;
  const questions: Question[] = [];
  let passage: Passage | undefined;

  for (const area of columnsIn(page, {
    x: 0,
    y: 0,
    w: grey.width,
    h: grey.height,
  })) {
    const column = columnOf(page, area);
    const content = contentOf(column);
    const outlines = await outlinesIn(column, choicesIn(column), read);
    let floor = area.y;
    for (const [at, outline] of outlines.entries()) {
      const { numeral, choices } = outline;
      const next = outlines[at + 1];
      const limit = (next?.numeral ?? next?.choices)?.y ?? bottom(area);
      const top = topOf(column, content, outline, floor);
      const end = choices
        ? endOfChoices(column, content, choices, lastLetter, limit)
        : reachDown(content, bottom(numeral!), limit, WIDEST_GAP * em);
      const parts = [
        ...(numeral ? [numeral] : []),
        ...partsBetween(
          column,
          content,
          numeral?.x ?? textMargin(column) - 3 * em,
          top,
          end,
        ),
      ];
      passage =
        (await findPassage(column, content, floor, top, read)) ?? passage;
      floor = end;
      if (parts.length && (choices || (await isTask(column, parts, read)))) {
        questions.push({
          parts,
          number: numeral ?? { value: null, isClear: false },
          after: passage,
        });
      }
    }
    passage =
      (await findPassage(column, content, floor, bottom(area), read)) ??
      passage;
  }
  return questions;
}
