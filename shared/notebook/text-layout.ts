import type { Box } from "@/shared/geometry/box";
import { centreOf } from "@/shared/notebook/geometry";
import { clamp } from "@/shared/notebook/page-space";
import {
  MAX_TEXT_LENGTH,
  PAGE_WIDTH,
  type TextBox,
  type TextFont,
} from "@/shared/notebook/records";

export const LINE_HEIGHT = 1.3;
export const TYPED_FONT_SIZE = 42;
const SMALLEST_FONT = 20;
const LARGEST_FONT = 90;
/** In ems: a text box is never pushed so far right that less than this is left for it. */
const NARROWEST_COLUMN = 5;

const fontWidths: Record<TextFont, number> = {
  print: 1,
  book: 1.03,
  hand: 0.78,
};

export type SavedTextBox = TextBox & { id: string };

/** In ems. An estimate, so that lines break alike on every device and in every crop. */
function widthOf(text: string, font: TextFont): number {
  let ems = 0;
  for (const letter of text) {
    if (" iıİIjlrtf.,:;'!()".includes(letter)) ems += 0.33;
    else if ("mwMW".includes(letter)) ems += 0.92;
    else ems += letter === letter.toLowerCase() ? 0.58 : 0.71;
  }
  return ems * fontWidths[font];
}

export function textLines({ text, font, fontSize, x }: TextBox): string[] {
  const room = Math.max(1, (PAGE_WIDTH - x) / fontSize) + 0.01;
  return text.split("\n").flatMap((paragraph) => {
    const pieces = (paragraph.match(/\S+\s*/g) ?? []).flatMap((word) =>
      widthOf(word.trimEnd(), font) > room ? [...word] : [word],
    );
    const lines: string[] = [];
    let line = "";
    for (const piece of pieces) {
      if (line && widthOf((line + piece).trimEnd(), font) > room) {
        lines.push(line.trimEnd());
        line = "";
      }
      line += piece;
    }
    return [...lines, line.trimEnd()];
  });
}

export function textBounds(textBox: TextBox): Box {
  const { x, y, font, fontSize } = textBox;
  const lines = textLines(textBox);
  const ems = Math.max(...lines.map((line) => widthOf(line, font)));
  return { x, y, w: ems * fontSize, h: lines.length * LINE_HEIGHT * fontSize };
}

function longestLine(text: string, font: TextFont): number {
  return Math.max(...text.split("\n").map((line) => widthOf(line, font)));
}

export function keepTextOnPage(textBox: TextBox, pageHeight: number): TextBox {
  const { text, font, fontSize } = textBox;
  const leastWidth =
    Math.min(NARROWEST_COLUMN, longestLine(text, font)) * fontSize;
  const x = clamp(textBox.x, 0, PAGE_WIDTH - leastWidth);
  const y = clamp(textBox.y, 0, pageHeight - textBounds({ ...textBox, x }).h);
  return { text, font, fontSize, x, y };
}

/** Typed text to stand where the ink stood. It lines up with text already on that line. */
export function textInPlaceOf(
  ink: Box,
  read: string,
  font: TextFont,
  others: readonly TextBox[],
): TextBox {
  const text = read.slice(0, MAX_TEXT_LENGTH);
  const lineCount = text.split("\n").length;
  const widest = Math.max(ink.w, ink.h / lineCount) / longestLine(text, font);
  const middle = centreOf(ink).y;

  const neighbour = others.find(
    ({ y, fontSize }) =>
      lineCount === 1 &&
      fontSize <= widest * 1.15 &&
      middle > y &&
      middle < y + fontSize * LINE_HEIGHT,
  );
  if (neighbour)
    return {
      text,
      font,
      fontSize: neighbour.fontSize,
      x: ink.x,
      y: neighbour.y,
    };

  const fontSize = Math.round(
    clamp(Math.min(ink.h / lineCount, widest), SMALLEST_FONT, LARGEST_FONT),
  );
  return {
    text,
    font,
    fontSize,
    x: ink.x,
    y: middle - (lineCount * LINE_HEIGHT * fontSize) / 2,
  };
}
