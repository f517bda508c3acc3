import { hull, sharedHeight, topDown } from "@/server/pages/edges";
import type { ReadNumber } from "@/server/pages/layout/numbering";
import { firstWord, type Phrase } from "@/server/pages/layout/phrases";
import type { Print } from "@/server/pages/layout/print";
import { best } from "@/server/pages/numbers";
import type { Reader } from "@/server/pages/text/reader";
import {
  numberLabel,
  type NumberLabel,
  optionLabel,
  type OptionLabel,
} from "@/server/pages/text/wording";
import type { Box } from "@/shared/geometry/box";

/** A phrase or badge that starts with a number. Its place decides whether that is a question's. */
export interface Numeral
  extends Box, ReadNumber, Pick<NumberLabel, "certainty"> {
  phrase?: Phrase;
}

/** A phrase that starts with an option's letter. */
export interface Option extends Box, OptionLabel {}

/** A page, or one column of it, with its labels read. */
export interface Layout extends Print {
  area: Box;
  /** 4 where options run to E, else 3. */
  lastLetter: number;

  numerals: Numeral[];
  options: Option[];
}

/** Three times as many as a dense worksheet has. */
const MAX_PHRASES = 900;
const LABEL_EMS = 1.9;
const CLEAR = 75;

/** "a)" beside "A)" marks a list inside a question, and "A." is then someone's initial. */
function inPageStyle(options: Option[]): Option[] {
  const count = (style: Option["style"]): number =>
    options.filter((option) => option.style === style && option.letter !== 2)
      .length;
  const usual = best(
    ["A)", "a)", "A."] as const,
    (style) => count(style) * (style === "A)" ? 2 : 1),
  );
  // A small c and a capital one look alike.
  return options.filter(
    ({ style, letter }) =>
      style === usual ||
      style === "blurred" ||
      (letter === 2 && usual === "a)"),
  );
}

/** A blurred label counts only in line with a clear one, since "4)" and "8)" are also numbers. */
function inGoodCompany(options: Option[], em: number): Option[] {
  const clear = options.filter(({ style }) => style !== "blurred");
  return options.filter((option) =>
    clear.some((other) =>
      sharedHeight(option, other) > 0
        ? Math.abs(option.x - other.x) < 25 * em &&
          Math.sign(option.x - other.x) ===
            Math.sign((option.letter ?? 2.5) - other.letter!)
        : Math.abs(option.x - other.x) < 0.4 * em &&
          Math.abs(option.y - other.y) < 7 * em,
    ),
  );
}

/** Reads the start of every phrase, for question numbers and option letters. */
export async function readLabels(print: Print, read: Reader): Promise<Layout> {
  const { em } = print;
  const numerals: Numeral[] = [];
  const options: Option[] = [];

  async function readStart(phrase: Phrase): Promise<void> {
    const word = firstWord(phrase, em);
    // A label may touch its text, but most lines that start with a long word are prose.
    if (word.w > 2.6 * em && phrase.w > 12 * em) return;
    const start = await read.phrase(
      word.w < LABEL_EMS * em ? word : phrase,
      LABEL_EMS,
    );
    const { text, confidence } = /^(sor|örn|que)/i.test(start.text)
      ? await read.phrase(phrase, 7)
      : start;
    const [number, option] = [numberLabel(text), optionLabel(text)];
    if (number)
      numerals.push({
        ...hull([phrase]),
        ...number,
        phrase,
        isClear: confidence >= CLEAR,
      });
    // A lone letter names a corner of a figure.
    if (option && (text.length > 1 || word.marks.length > 1))
      options.push({ ...hull([phrase]), ...option });
  }

  const readable = print.phrases.filter(
    ({ w, h }) => w > 0.25 * em && h > 0.55 * em,
  );
  await Promise.all(readable.slice(0, MAX_PHRASES).map(readStart));
  for (const badge of print.badges.slice(0, MAX_PHRASES)) {
    const { text, confidence } = await read.badge(badge);
    const number = numberLabel(text);
    if (number)
      numerals.push({
        ...hull([badge]),
        ...number,
        certainty: Math.min(1, 3 * number.certainty),
        isClear: confidence >= CLEAR,
      });
  }
  const kept = inGoodCompany(inPageStyle(options), em).sort(topDown);
  return {
    ...print,
    area: { x: 0, y: 0, w: print.grey.width, h: print.grey.height },
    numerals: numerals.sort(topDown),
    options: kept,
    lastLetter: kept.some(
      ({ letter, style }) => letter === 4 && style !== "blurred",
    )
      ? 4
      : 3,
  };
}
