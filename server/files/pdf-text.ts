import type { PdfPage } from "@/server/files/pdf";
import {
  type Box,
  joinBoxes,
  overlapArea,
  padBox,
  type Point,
} from "@/shared/geometry/box";
import type { PrintedWord } from "@/shared/pages/findings";
import { boxWithinPage } from "@/shared/pages/straighten-box";

/** Several times what the densest printed page holds. */
const MAX_CHARACTERS = 30_000;
/** PDFium places points in whole pixels, so it is asked about a page this large. */
const GRID = 10_000;
/** PDFium's mark for a hyphen that splits a word at the end of a line. */
const LINE_END_HYPHEN = 2;

/** Half the widest gap within a word, as a fraction of the page. Separate labels often have no space between them. */
const LETTER_GAP = 0.006;

export interface TextLayer {
  text: string;
  words: PrintedWord[];
}

function printable(code: number): string {
  if (code === LINE_END_HYPHEN) return "-\n";
  const character = code <= 0x10ffff ? String.fromCodePoint(code) : "";
  return character === "\n" || !/\p{C}/u.test(character) ? character : "";
}

/** Watermarks run across the page at a slant. */
function isSlanted(radians: number): boolean {
  return Math.abs(Math.sin(2 * radians)) > 0.75;
}

function characterBox(
  { engine, handle }: PdfPage,
  layer: number,
  index: number,
  scratch: number,
): Box {
  const [left, right, bottom, top] = [
    scratch,
    scratch + 8,
    scratch + 16,
    scratch + 24,
  ];
  const [x, y] = [scratch + 32, scratch + 36];
  const { getValue } = engine.pdfium;
  const onPage = (across: number, up: number): Point => {
    const point = [getValue(across, "double"), getValue(up, "double")] as const;
    engine.FPDF_PageToDevice(handle, 0, 0, GRID, GRID, 0, ...point, x, y);
    return { x: getValue(x, "i32") / GRID, y: getValue(y, "i32") / GRID };
  };
  engine.FPDFText_GetCharBox(layer, index, left, right, bottom, top);
  return boxWithinPage([onPage(left, top), onPage(right, bottom)]);
}

export function readTextLayer(page: PdfPage): TextLayer {
  const { engine, handle } = page;
  const layer = engine.FPDFText_LoadPage(handle);
  const scratch = engine.pdfium.wasmExports.malloc(40);
  const count = Math.min(engine.FPDFText_CountChars(layer), MAX_CHARACTERS);
  const words: PrintedWord[] = [];
  let text = "";
  let isInWord = false;
  for (let index = 0; index < count; index++) {
    if (isSlanted(engine.FPDFText_GetCharAngle(layer, index))) continue;
    const character = printable(engine.FPDFText_GetUnicode(layer, index) >>> 0);
    text += character;
    if (/\s/.test(character)) isInWord = false;
    else if (character) {
      const box = characterBox(page, layer, index, scratch);
      const last = words.at(-1);
      const goesOn =
        isInWord &&
        last &&
        overlapArea(padBox(last, LETTER_GAP), padBox(box, LETTER_GAP)) > 0;
      const start = (goesOn && words.pop()) || { ...box, text: "" };
      words.push({ ...joinBoxes(start, box), text: start.text + character });
      isInWord = true;
    }
  }
  engine.pdfium.wasmExports.free(scratch);
  engine.FPDFText_ClosePage(layer);
  return { text: text.trim(), words };
}
