import { bottom, hull, middle, right, topDown } from "@/server/pages/edges";
import type { Choices } from "@/server/pages/layout/choices";
import type { Layout, Numeral } from "@/server/pages/layout/labels";
import { isLine } from "@/server/pages/layout/phrases";
import { best, median, quantile } from "@/server/pages/numbers";
import type { Reader } from "@/server/pages/text/reader";
import { isNumberedAside, passageHeading } from "@/server/pages/text/wording";
import { type Box, overlapArea } from "@/shared/geometry/box";

/** A question, known by its number, by its options, or by both. */
export interface Outline {
  numeral?: Numeral;
  choices?: Choices;
}

/** Where the column's text begins; a hanging number stands left of it. */
export function textMargin({ phrases, options, numerals, em }: Layout): number {
  const firstOptions = options
    .filter(({ letter }) => letter === 0)
    .map(({ x }) => x);
  const numbered = new Set(numerals.map(({ phrase }) => phrase));
  const lines = phrases.filter((phrase) => isLine(phrase, em));
  const plain = lines.filter((line) => !numbered.has(line));
  const starts = (plain.length ? plain : lines).map(({ x }) => x);
  const indent = firstOptions.length
    ? median(firstOptions)
    : quantile(starts, 0.3);
  return (
    median(
      starts.filter((x) => x > indent - 3.5 * em && x < indent + em / 2),
    ) || indent
  );
}

/** Badges, rings and blots where a number should hang. */
function unreadNumerals(
  column: Layout,
  margin: number,
  read: Numeral[],
): Numeral[] {
  const { em, badges, drawings, patches, phrases, options } = column;
  const small = [...drawings, ...patches].filter(
    ({ w, h }) => w < 4.5 * em && h < 9 * em && Math.min(w, h) > em,
  );
  const known: Box[] = [...read, ...options];
  return [
    ...badges,
    ...small,
    ...phrases.filter(({ w, h }) => w > 0.45 * em && h > 0.6 * em),
  ]
    .filter(
      (box) =>
        box.x < margin - em &&
        box.x > margin - 4 * em &&
        right(box) > margin - 2.2 * em,
    )
    .filter((box) => !known.some((other) => overlapArea(box, other) > 0))
    .map((box) => ({
      ...hull([box]),
      h: Math.min(box.h, 2 * em),
      value: null,
      certainty: badges.some((badge) => badge === box) ? 0.4 : 0,
      isClear: false,
    }));
}

/** Numbers at or left of the margin, other than those of instructions and headings. */
async function marginNumerals(
  column: Layout,
  margin: number,
  read: Reader,
): Promise<Numeral[]> {
  const { em, options } = column;
  const near = column.numerals.filter(
    ({ x }) => x < margin + 0.6 * em && x > margin - 5 * em,
  );
  const numerals = unreadNumerals(column, margin, near);
  for (const numeral of near) {
    if (options.some(({ x, y }) => x === numeral.x && y === numeral.y))
      continue;
    if (numeral.phrase && numeral.w > 3 * em && numeral.certainty >= 0.5) {
      const { text } = await read.phrase(numeral.phrase, 9);
      if (isNumberedAside(text) || passageHeading(text)) continue;
    }
    numerals.push(numeral);
  }
  return numerals.sort(topDown);
}

/** Pairs each set of options with the likeliest number above it, and finds numbered questions without options. */
export async function outlinesIn(
  column: Layout,
  allChoices: Choices[],
  read: Reader,
): Promise<Outline[]> {
  const { em } = column;
  const margin = textMargin(column);
  const numerals = await marginNumerals(column, margin, read);
  const gaps = [...allChoices, undefined].map((choices, at) => {
    const top = at > 0 ? bottom(allChoices[at - 1]!) : 0;
    const end = choices ? choices.y + em : Infinity;
    return {
      choices,
      candidates: numerals.filter(
        (numeral) => numeral.y > top && middle(numeral) < end,
      ),
    };
  });

  function likelihood({ x, value, certainty }: Numeral, at: number): number {
    const isInLine = gaps.some(
      (gap, other) =>
        other !== at &&
        gap.choices &&
        gap.candidates.some((numeral) => Math.abs(numeral.x - x) < 0.2 * em),
    );
    const hangs = x < margin - 0.6 * em;
    const neighbours = [-1, 1].filter(
      (step) =>
        value &&
        gaps[at + step]?.candidates.some(
          (other) => other.value === value + step,
        ),
    );
    return (
      2 * certainty +
      2.1 * Number(hangs) +
      neighbours.length +
      0.3 * Number(isInLine)
    );
  }

  return gaps.flatMap(({ choices, candidates }, at): Outline[] => {
    const isLogo = ({ x, y, value }: Numeral): boolean =>
      value === null &&
      column.banners.some(
        (banner) =>
          banner.x < x &&
          right(banner) > x &&
          banner.y > y &&
          banner.y < (choices?.y ?? 0),
      );
    const plausible = candidates.filter(
      (numeral) =>
        likelihood(numeral, at) >= 1.5 &&
        !isLogo(numeral) &&
        (choices || numeral.certainty === 1),
    );
    const likeliest = best(
      plausible,
      (numeral) => likelihood(numeral, at) + numeral.certainty / 10,
    );
    if (!likeliest) return choices ? [{ choices }] : [];
    // Numbers that count on from it, in line with it, are questions too.
    const peers = plausible.filter(
      (numeral) =>
        numeral === likeliest ||
        (numeral.certainty === 1 &&
          Math.abs(numeral.x - likeliest.x) < 0.8 * em),
    );
    const first = (likeliest.value ?? NaN) - peers.indexOf(likeliest);
    const run = peers.filter(
      (numeral, place) =>
        numeral === likeliest || numeral.value === first + place,
    );
    return run.map((numeral) => ({
      numeral,
      choices: numeral === run.at(-1) ? choices : undefined,
    }));
  });
}
