import { bottom, hull, right } from "@/server/pages/edges";
import { choicesIn } from "@/server/pages/layout/choices";
import { columnsOf } from "@/server/pages/layout/columns";
import { contentOf } from "@/server/pages/layout/content";
import { endOf, partsBetween, topOf } from "@/server/pages/layout/extent";
import type { Layout } from "@/server/pages/layout/labels";
import type { ReadNumber } from "@/server/pages/layout/numbering";
import { findPassage, type Passage } from "@/server/pages/layout/passages";
import { outlinesIn, textMargin } from "@/server/pages/layout/starts";
import type { Reader } from "@/server/pages/text/reader";
import { asksSomething } from "@/server/pages/text/wording";
import type { Box } from "@/shared/geometry/box";

export interface Question {
  /** The phrases and figures that make it up. On a tilted photo they give a tighter box than their hull. */
  parts: Box[];
  number: ReadNumber;
  /** Whether it has options or ends as a question does. Instructions are numbered too. */
  asks: boolean;
  /** The last passage before it on the page. */
  after?: Passage;
}

async function endsAsTask(
  { phrases, em }: Layout,
  parts: Box[],
  read: Reader,
): Promise<boolean> {
  const lines = phrases
    .filter((phrase) => parts.includes(phrase) && phrase.w > 2 * em)
    .sort((a, b) => b.y - a.y);
  for (const line of lines.slice(0, 2)) {
    const marks = line.marks.filter(
      (mark) => right(mark) > right(line) - 6 * em,
    );
    if (asksSomething((await read.phrase({ ...hull(marks), marks })).text))
      return true;
  }
  return false;
}

/** A numbered item that does not ask is still a question where the one before or after it does. */
function isQuestion(
  { asks, number: { value }, parts }: Question,
  at: number,
  all: Question[],
): boolean {
  const isInRun = [-1, 1].some(
    (step) =>
      value &&
      all[at + step]?.asks &&
      all[at + step]?.number.value === value + step,
  );
  return asks || (isInRun && hull(parts).h > 2.5 * parts[0]!.h);
}

export async function findQuestions(
  page: Layout,
  read: Reader,
): Promise<Question[]> {
  const items: Question[] = [];
  let passage: Passage | undefined;

  for (const column of columnsOf(page)) {
    const content = contentOf(column);
    const outlines = await outlinesIn(column, choicesIn(column), read);
    let floor = column.area.y;
    for (const [at, outline] of outlines.entries()) {
      const { numeral, choices } = outline;
      const next = outlines[at + 1];
      const above = await findPassage(
        column,
        content,
        floor,
        numeral?.y ?? topOf(column, content, outline, floor),
        read,
      );
      const top = topOf(
        column,
        content,
        outline,
        above ? bottom(hull(above.parts)) : floor,
      );
      const end = endOf(
        column,
        content,
        outline,
        (next?.numeral ?? next?.choices)?.y ?? bottom(column.area),
      );
      const left = numeral?.x ?? textMargin(column) - 2 * page.em;
      const parts = [
        ...(numeral ? [numeral] : choices!.options),
        ...partsBetween(column, content, left, top, end),
      ];
      passage = above ?? passage;
      items.push({
        parts,
        number: numeral ?? { value: null, isClear: false },
        asks: choices !== undefined || (await endsAsTask(column, parts, read)),
        after: passage,
      });
      floor = end;
    }
    passage =
      (await findPassage(column, content, floor, bottom(column.area), read)) ??
      passage;
  }
  // In a carpet or a crowd, a few blots always read as "B)".
  const letters = new Set(
    page.options
      .filter(({ style }) => style !== "blurred")
      .map(({ letter }) => letter),
  );
  const isTest =
    letters.size >= 3 || items.some(({ number }) => number.isClear);
  return isTest ? items.filter(isQuestion) : [];
}
