import {
  bottom,
  centre,
  hull,
  right,
  sharedHeight,
} from "@/server/pages/edges";
import { median, quantile } from "@/server/pages/numbers";
import type { Mark } from "@/server/pages/pixels/marks";
import type { Box } from "@/shared/geometry/box";

/** Marks on one line with no more than a word's space between them. */
export interface Phrase extends Box {
  /** From left to right. */
  marks: Mark[];
}

export interface Lettering {
  /** The height of a line of body text, from the top of "k" to the foot of "y". The unit of all layout rules. */
  em: number;
  phrases: Phrase[];
}

/** In ems. A taller mark is a drawing, a pencil stroke or a headline's letter. */
const TALLEST_LETTER = 1.45;
const WORD_SPACE = 0.7;

/** A line of text, as opposed to a label or a stray mark. */
export function isLine({ w }: Box, em: number): boolean {
  return w > 5 * em;
}

/** The phrase up to its first space. A bracket or a full stop that stands a little apart still belongs to it. */
export function firstWord({ x, marks }: Phrase, em: number): Phrase {
  let end = x;
  const next = marks.findIndex((mark, at) => {
    const isStop = at === 1 && end - x < 0.85 * em && mark.w < 0.36 * em;
    if (mark.x - end > 0.2 * em && end - x > 0.5 * em && !isStop) return true;
    end = Math.max(end, right(mark));
    return false;
  });
  const word = next < 0 ? marks : marks.slice(0, next);
  return { ...hull(word), marks: word };
}

/** Joins each mark to those that follow it on its line within its `reach`. */
export function chainMarks(
  marks: Mark[],
  reach: (mark: Mark) => number,
): Phrase[] {
  const sorted = marks.toSorted((a, b) => a.x - b.x);
  const leader = sorted.map((_, at) => at);
  const leaderOf = (at: number): number => {
    while (leader[at] !== at) at = leader[at] = leader[leader[at]!]!;
    return at;
  };
  sorted.forEach((mark, at) => {
    const limit = right(mark) + reach(mark);
    for (
      let next = at + 1;
      next < sorted.length && sorted[next]!.x <= limit;
      next++
    ) {
      const other = sorted[next]!;
      if (sharedHeight(mark, other) > 0.55 * Math.min(mark.h, other.h)) {
        leader[leaderOf(next)] = leaderOf(at);
      }
    }
  });
  const groups: Mark[][] = [];
  sorted.forEach((mark, at) => (groups[leaderOf(at)] ??= []).push(mark));
  return Object.values(groups).map((group) => ({
    ...hull(group),
    marks: group,
  }));
}

/** Finds the body text and its size. No phrase runs across one of the `rules`. */
export function findLettering(marks: Mark[], rules: Box[] = []): Lettering {
  function phrasesAt(em: number): Phrase[] {
    const reach = (mark: Mark): number =>
      rules
        .filter((rule) => rule.x > mark.x && sharedHeight(rule, mark) > 0)
        .reduce(
          (nearest, rule) => Math.min(nearest, rule.x - right(mark)),
          WORD_SPACE * em,
        );
    const letters = marks.filter(
      ({ w, h }) => h <= TALLEST_LETTER * em && (w < 4 * em || h > 0.45 * em),
    );
    return chainMarks(letters, reach).filter(({ h }) => h > 0.4 * em);
  }

  const heights = marks
    .filter(({ w, h }) => h >= 5 && w < 10 * h)
    .map(({ h }) => h);
  const guess = 1.2 * quantile(heights, 0.75);
  const lines = phrasesAt(guess).filter(
    ({ w, h }) => w > 6 * h && h < 2 * guess,
  );
  // Measured over a few letters at a time, since a whole line may slope.
  const em =
    median(
      lines.flatMap((line) => stretchesOf(line, 6 * guess)).map(({ h }) => h),
    ) || guess;
  return { em, phrases: phrasesAt(em) };
}

/** Cuts a phrase into pieces of about `length` pixels. */
export function stretchesOf(phrase: Phrase, length: number): Phrase[] {
  const count = Math.max(1, Math.round(phrase.w / length));
  const pieces: Mark[][] = [];
  for (const mark of phrase.marks) {
    (pieces[Math.floor(((mark.x - phrase.x) / phrase.w) * count)] ??= []).push(
      mark,
    );
  }
  return Object.values(pieces).map((marks) => ({ ...hull(marks), marks }));
}

/** Publishers print their name sideways in a gap of the rule between the columns. Its letters are no part of the lines beside it. */
export function clearOfRules(
  phrase: Phrase,
  rules: Box[],
  em: number,
): Phrase[] {
  const resumes = (rule: Box): boolean =>
    rules.some(({ x, y }) => Math.abs(x - rule.x) < em / 2 && y > phrase.y);
  const grazed = rules.filter(
    (rule) =>
      bottom(rule) < phrase.y &&
      resumes(rule) &&
      Math.min(rule.x - phrase.x, right(phrase) - rule.x) < 0.6 * em,
  );
  const marks = phrase.marks.filter((mark) =>
    grazed.every(({ x }) => Math.abs(centre(mark) - x) > 0.3 * em),
  );
  return marks.length ? [{ ...hull(marks), marks }] : [];
}
