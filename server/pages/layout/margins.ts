import {
  between,
  bottom,
  centre,
  right,
  sharedHeight,
  within,
} from "@/server/pages/edges";
import { isPrinted } from "@/server/pages/layout/content";
import type { Layout } from "@/server/pages/layout/labels";
import { chainMarks, type Phrase } from "@/server/pages/layout/phrases";
import { best } from "@/server/pages/numbers";
import { inkOf } from "@/server/pages/pixels/ink";
import { findMarks, type Mark } from "@/server/pages/pixels/marks";
import type { Plane } from "@/server/pages/pixels/plane";
import type { Reader } from "@/server/pages/text/reader";
import type { Box } from "@/shared/geometry/box";

interface Headline extends Phrase {
  ink: Plane;
}

/** In ems: how far above the questions a heading may stand. */
const HEADER_HEIGHT = 16;
const MOST_HEADLINES = 8;
const LEGIBLE = 60;

/** A word or more, but not a sentence of the instructions. */
function isTitle(text: string): boolean {
  return /\p{L}{3}/u.test(text) && !/\p{Ll}\.$/u.test(text);
}

function headlinesOf(marks: Mark[], ink: Plane, em: number): Headline[] {
  const letters = marks.filter(({ w, h }) => h < 5 * em && w < 12 * h);
  return chainMarks(letters, ({ h }) => Math.max(1.1 * h, 0.9 * em))
    .filter(({ w, h }) => h > 0.6 * em && w > 2 * h)
    .map((line) => {
      // The dots of İ, Ö and Ü stand clear of their line.
      const withDots = { ...line, y: line.y - 0.35 * line.h, h: 1.35 * line.h };
      return { ...line, marks: within(withDots, letters), ink };
    });
}

/** White letters on a coloured band are ink in the negative. */
function reversedHeadlines(
  { grey, patches, em }: Layout,
  header: Box,
): Headline[] {
  const bands = patches.filter(
    (patch) => sharedHeight(patch, header) > em && patch.w > 4 * em,
  );
  if (!bands.length) return [];
  const height = Math.floor(bottom(header));
  const data = grey.data
    .subarray(0, grey.width * height)
    .map((value) => 255 - value);
  const ink = inkOf({ data, width: grey.width, height });
  const white = findMarks(ink, ink.threshold).filter(({ pixels }) =>
    pixels.some((at) => data[at]! < 30),
  );
  const headlines = headlinesOf(within(header, white), ink, em);
  return headlines.filter((line) =>
    bands.some((band) => within(band, [line]).length),
  );
}

/** The lines above the `body` of questions, the largest first. */
export async function readHeadings(
  page: Layout,
  body: Box,
  read: Reader,
): Promise<string[]> {
  const { em } = page;
  const header = between(
    body.x - 6 * em,
    body.y - HEADER_HEIGHT * em,
    right(body) + 6 * em,
    body.y,
  );
  const lines = [
    ...headlinesOf(within(header, page.marks), page.ink, em),
    ...reversedHeadlines(page, header),
  ]
    .filter(({ w, h }) => w < 40 * h)
    .sort((a, b) => b.h - a.h)
    .slice(0, MOST_HEADLINES);
  const texts = await Promise.all(
    lines.map((line) => read.phrase(line, 50, line.ink)),
  );
  return texts
    .filter(({ text, confidence }) => confidence >= LEGIBLE && isTitle(text))
    .map(({ text }) => text.slice(0, 120));
}

/** A bare number in the page's last line, in the middle or at a side. */
export function findPageNumber(page: Layout, body: Box): number | null {
  const { em, grey } = page;
  const footer = between(
    body.x - 5 * em,
    bottom(body),
    right(body) + 8 * em,
    grey.height,
  );
  const printed = within(footer, page.phrases).filter(
    (phrase) => phrase.w > 5 * em && isPrinted(phrase, page),
  );
  const candidates = within(footer, page.numerals).filter((numeral) => {
    const { phrase, certainty, value, w, h } = numeral;
    const isBare =
      !phrase ||
      (certainty === 0.5 &&
        phrase.marks.length <= String(value).length &&
        w > 0.3 * h &&
        isPrinted(phrase, page));
    const offCentre = Math.abs(centre(numeral) - centre(body)) / body.w;
    return (
      isBare &&
      numeral.isClear &&
      (offCentre < 0.18 || offCentre > 0.42) &&
      printed.every(({ y }) => y < bottom(numeral) + em)
    );
  });
  return best(candidates, ({ y }) => y)?.value ?? null;
}
