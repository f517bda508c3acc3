import type { Box } from "@/shared/geometry/box";
import type { Picture } from "@/shared/mistakes/records";
import { PAGE_WIDTH } from "@/shared/notebook/records";
import { textLines } from "@/shared/notebook/text-layout";

// All lengths are millimetres.
/** A little shorter than A4, so that no printer's rounding spills it onto a second sheet. */
export const PAPER = { w: 210, h: 292 };
export const BODY: Box = { x: 12, y: 24, w: 186, h: 258 };
export const COLUMN_GAP = 6;
export const COLUMN_WIDTH = (BODY.w - COLUMN_GAP) / 2;
export const TEXT = { size: 3.6, line: 5 };
const NUMBER_HEIGHT = 7;
const WORKING_ROOM = 32;
const TALLEST_QUESTION = BODY.h - NUMBER_HEIGHT - WORKING_ROOM;
/** A picture is printed about as large as it was in the book. */
const BOOK_WIDTH = 215;
const WIDEST_IN_COLUMN = 1.25 * COLUMN_WIDTH;
const MOST_LINES = 30;

export interface RetestQuestion {
  pictures: readonly Picture[];
  text: string;
}

export interface Placed<Question> {
  question: Question;
  /** The number, the question and the room to work under it. */
  box: Box;
  /** Relative to `box`, like `textTop`. */
  pictures: { picture: Picture; box: Box }[];
  lines: string[];
  textTop: number;
}

/**
 * Lays questions out in two columns, page by page, in reading order. Those that filled
 * their book's width would be too small in a column, so they come last and span both.
 */
export function layOutRetest<Question extends RetestQuestion>(
  questions: readonly Question[],
): Placed<Question>[][] {
  const blocks = questions.map(measure).sort((a, b) => a.box.w - b.box.w);
  const pages: { blocks: Placed<Question>[]; left: number; right: number }[] =
    [];
  for (const block of blocks) {
    const isWide = block.box.w > COLUMN_WIDTH;
    const topOn = ({ left, right }: (typeof pages)[number]): number =>
      (isWide ? Math.max : Math.min)(left, right);
    let page = pages.find((other) => topOn(other) + block.box.h <= BODY.h);
    if (!page) pages.push((page = { blocks: [], left: 0, right: 0 }));

    const top = topOn(page);
    const isRight = !isWide && page.right < page.left;
    const x = BODY.x + (isRight ? COLUMN_WIDTH + COLUMN_GAP : 0);
    page.blocks.push({ ...block, box: { ...block.box, x, y: BODY.y + top } });
    if (!isRight) page.left = top + block.box.h;
    if (isRight || isWide) page.right = top + block.box.h;
  }
  return pages.map((page) =>
    page.blocks.sort(
      ({ box: a }, { box: b }) => a.w - b.w || a.x - b.x || a.y - b.y,
    ),
  );
}

function measure<Question extends RetestQuestion>(
  question: Question,
): Placed<Question> {
  const isWide =
    question.pictures.some(
      (picture) => widthInBook(picture) > WIDEST_IN_COLUMN,
    ) || wrap(question.text, COLUMN_WIDTH).length > MOST_LINES;
  const w = isWide ? BODY.w : COLUMN_WIDTH;
  const lines = wrap(question.text, w, MOST_LINES);
  const textHeight = lines.length * TEXT.line;

  const widthOf = (picture: Picture): number =>
    Math.min(w, widthInBook(picture));
  const fullHeight = question.pictures.reduce(
    (sum, picture) => sum + widthOf(picture) / picture.aspect,
    0,
  );
  const scale = Math.min(1, (TALLEST_QUESTION - textHeight) / fullHeight);
  let y = NUMBER_HEIGHT;
  const pictures = question.pictures.map((picture) => {
    const width = scale * widthOf(picture);
    const box = { x: 0, y, w: width, h: width / picture.aspect };
    y += box.h;
    return { picture, box };
  });
  return {
    question,
    pictures,
    lines,
    textTop: y,
    box: { x: 0, y: 0, w, h: y + textHeight + WORKING_ROOM },
  };
}

/** Ink is measured in page units rather than fractions, and handwriting reads well in a column. */
function widthInBook({ box }: Picture): number {
  return box.w > 1 ? COLUMN_WIDTH : box.w * BOOK_WIDTH;
}

export function wrap(
  text: string,
  width: number,
  mostLines = Infinity,
): string[] {
  if (text === "") return [];
  const lines = textLines({
    text,
    font: "print",
    fontSize: TEXT.size,
    x: PAGE_WIDTH - width,
    y: 0,
  });
  return lines.length > mostLines
    ? [...lines.slice(0, mostLines - 1), `${lines[mostLines - 1]}…`]
    : lines;
}
