import { textWithin } from "@/server/files/words";
import type { Phrase } from "@/server/pages/layout/phrases";
import type { Print } from "@/server/pages/layout/print";
import type { Mark } from "@/server/pages/pixels/marks";
import type { Plane } from "@/server/pages/pixels/plane";
import { recognize, type Recognized } from "@/server/pages/text/ocr";
import { stripOfBadge, stripOfMarks } from "@/server/pages/text/strips";
import { type Box, padBox } from "@/shared/geometry/box";
import type { PrintedWord } from "@/shared/pages/findings";

/** Reading costs time by the letter, so the layout rules ask only for what they need. */
export interface Reader {
  /** At least the first `ems` of a phrase. */
  phrase(phrase: Phrase, ems?: number, ink?: Plane): Promise<Recognized>;
  badge(badge: Mark): Promise<Recognized>;
}

/** Takes text from a PDF's `words` where they cover it, and recognises the rest. */
export function readerOf(print: Print, words: PrintedWord[]): Reader {
  const { em, grey } = print;
  const placed = words.map(({ text, x, y, w, h }) => ({
    text,
    x: x * grey.width,
    y: y * grey.height,
    w: w * grey.width,
    h: h * grey.height,
  }));

  async function read(box: Box, cut: () => Plane | null): Promise<Recognized> {
    const text = textWithin(placed, padBox(box, 0.15 * em)).replaceAll(
      "\n",
      " ",
    );
    if (text) return { text, confidence: 100 };
    const strip = cut();
    return strip ? recognize(strip) : { text: "", confidence: 0 };
  }

  return {
    phrase: (phrase, ems = 60, ink = print.ink) =>
      read(phrase, () => {
        const marks = phrase.marks.filter(({ x }) => x < phrase.x + ems * em);
        return stripOfMarks(ink, marks, (ems + 0.7) * em);
      }),
    badge: (badge) => read(badge, () => stripOfBadge(grey, badge)),
  };
}
