import { hull, sharedHeight, topDown } from "@/server/pages/edges";
import type { Phrase } from "@/server/pages/layout/phrases";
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
export interface Numeral extends Box, NumberLabel {
  phrase?: Phrase;
  /** Whether it was read with confidence. */
  isClear: boolean;
}

/** A phrase that starts with an option's letter. */
export interface Option extends Box, OptionLabel {}

export interface Layout extends Print {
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
    options.filter((option) => option.style === style).length;
  const usual = best(
    ["A)", "a)", "A."] as const,
    (style) => count(style) * (style === "A)" ? 2 : 1),
  );
  return options.filter(({ style }) => style === usual || style === "blurred");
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
    const start = await read.phrase(phrase, LABEL_EMS);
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
    if (option) options.push({ ...hull([phrase]), ...option });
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
  return {
    ...print,
    numerals: numerals.sort(topDown),
    options: inGoodCompany(inPageStyle(options), em).sort(topDown),
  };
}
