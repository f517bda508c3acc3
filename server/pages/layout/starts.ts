import { bottom, middle } from "@/server/pages/edges";
import type { Choices } from "@/server/pages/layout/choices";
import { LINE } from "@/server/pages/layout/columns";
import type { Layout, Numeral } from "@/server/pages/layout/labels";
import { best } from "@/server/pages/numbers";
import type { Reader } from "@/server/pages/text/reader";
import { isNumberedAside, passageHeading } from "@/server/pages/text/wording";

/** A question, known by its number, by its options, or by both. */
export interface Outline {
  numeral?: Numeral;
  choices?: Choices;
}

/** Where most of the column's lines and options begin, or a well-used start left of that. */
export function textMargin({ phrases, options, em }: Layout): number {
  const starts = [
    ...phrases.filter(({ w }) => w > LINE * em),
    ...options.filter(({ letter }) => letter === 0),
  ].map(({ x }) => x);
  const support = (x: number): number =>
    starts.filter((other) => Math.abs(other - x) < 0.4 * em).length;
  const most = Math.max(...starts.map(support));
  return Math.min(...starts.filter((x) => support(x) >= 0.5 * most));
}

/** Numbers at or left of the text's margin, other than those of instructions and headings. */
async function marginNumerals(
  column: Layout,
  read: Reader,
): Promise<Numeral[]> {
  const { em } = column;
  const margin = textMargin(column);
  const numerals: Numeral[] = [];
  for (const numeral of column.numerals) {
    if (numeral.x > margin + 0.6 * em || numeral.x < margin - 5 * em) continue;
    if (numeral.phrase && numeral.w > 3 * em) {
      const { text } = await read.phrase(numeral.phrase, 9);
      if (isNumberedAside(text) || passageHeading(text)) continue;
    }
    numerals.push(numeral);
  }
  return numerals;
}

/** Pairs each set of options with the likeliest number above it, and finds numbered questions without options. */
export async function outlinesIn(
  column: Layout,
  allChoices: Choices[],
  read: Reader,
): Promise<Outline[]> {
  const { em } = column;
  const numerals = await marginNumerals(column, read);
  const gaps = [...allChoices, undefined].map((choices, at) => {
    const top = at > 0 ? bottom(allChoices[at - 1]!) : 0;
    const end = choices ? choices.y + em : Infinity;
    return {
      choices,
      numerals: numerals.filter(
        (numeral) =>
          numeral.y > top &&
          middle(numeral) < end &&
          !choices?.options.some(
            ({ x, y }) => x === numeral.x && y === numeral.y,
          ),
      ),
    };
  });
  const margin = textMargin(column);
  const hangs = ({ x }: Numeral): boolean => x < margin - 0.6 * em;

  function likelihood(numeral: Numeral, at: number): number {
    const continues = (step: number): number =>
      Number(
        gaps[at + step]?.numerals.some(
          ({ value }) => value === numeral.value + step,
        ) ?? false,
      );
    return (
      2 * numeral.certainty +
      2 * Number(hangs(numeral)) +
      continues(-1) +
      continues(1)
    );
  }

  return gaps.flatMap(({ choices, numerals: candidates }, at) => {
    const plausible = candidates.filter(
      (numeral) =>
        likelihood(numeral, at) >= (choices ? 1.5 : 2) &&
        (choices || numeral.certainty === 1),
    );
    const likeliest = best(plausible, (numeral) => likelihood(numeral, at));
    if (!likeliest) return choices ? [{ choices }] : [];
    const peers = plausible.filter(
      (numeral) =>
        Math.abs(numeral.x - likeliest.x) < 0.8 * em &&
        (numeral.certainty === 1 || numeral === likeliest),
    );
    const counted = peers.filter(
      (numeral) =>
        numeral.value - likeliest.value ===
        peers.indexOf(numeral) - peers.indexOf(likeliest),
    );
    return counted.map((numeral) => ({
      numeral,
      choices: numeral === counted.at(-1) ? choices : undefined,
    }));
  });
}
