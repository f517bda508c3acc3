import type { Box } from "@/shared/geometry/box";
import { clustersOf } from "@/shared/notebook/clusters";
import {
  centreOf,
  distanceToBox,
  gapBetween,
  leastBy,
} from "@/shared/notebook/geometry";
import { boundsOf, letterHeight, type Stroke } from "@/shared/notebook/stroke";

// All in letter heights.
const ACCENT = { width: 1.5, height: 0.55, reach: 1.2 };
const WIDEST_SPACE = 1.5;
const TALLEST_LETTER = 3.2;

function isAccentSized({ w, h }: Box, letter: number): boolean {
  return w < ACCENT.width * letter && h < ACCENT.height * letter;
}

function reaches(accent: Box, word: Box, letter: number): boolean {
  return distanceToBox(centreOf(accent), word) <= ACCENT.reach * letter;
}

/** Whether the stroke is a dot, cedilla, breve or bar over or under this word. */
export function isAccentOf(
  word: readonly Stroke[],
  { bounds }: Stroke,
): boolean {
  const letter = letterHeight(word);
  const wordBounds = boundsOf(word);
  return (
    isAccentSized(bounds, letter) &&
    reaches(bounds, wordBounds, letter) &&
    gapBetween(bounds, wordBounds).x < letter / 3
  );
}

/**
 * Sorts strokes into runs of writing on one line, each with its accents, in writing order.
 * Stray dots, and strokes far taller than the letters, belong to none.
 */
export function wordsOf(strokes: readonly Stroke[]): Stroke[][] {
  const letter = letterHeight(strokes);
  if (letter === 0) return [];
  const accents = strokes.filter(({ bounds }) => isAccentSized(bounds, letter));
  const letters = strokes.filter(
    ({ bounds }) =>
      !isAccentSized(bounds, letter) && bounds.h <= TALLEST_LETTER * letter,
  );

  const words = clustersOf(letters, (a, b) => {
    const gap = gapBetween(a, b);
    return gap.x < WIDEST_SPACE * letter && -gap.y > 0.3 * Math.min(a.h, b.h);
  });
  for (const accent of accents) {
    const nearest = leastBy(words, ({ bounds }) =>
      distanceToBox(centreOf(accent.bounds), bounds),
    );
    if (nearest && reaches(accent.bounds, nearest.bounds, letter))
      nearest.items.push(accent);
  }
  return words.map(({ items }) =>
    strokes.filter((stroke) => items.includes(stroke)),
  );
}
