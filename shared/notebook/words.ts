import { type Cluster, clustersOf } from "@/shared/notebook/clusters";
import {
  centreOf,
  distance,
  gapBetween,
  loopContains,
} from "@/shared/notebook/geometry";
import { boundsOf, isDot, type Stroke } from "@/shared/notebook/stroke";

// Shares of the tallest stroke nearby. They are generous: half a word must never be converted.
const ACCENT = { width: 1, height: 0.55, sideways: 0.5, reach: 1.3 };
const WIDEST_SPACE = 2;

function tallestOf(strokes: readonly Stroke[]): number {
  return Math.max(...strokes.map(({ bounds }) => bounds.h));
}

/** Whether the stroke is a dot, cedilla, breve or bar over or under this word. */
export function isAccentOf(
  word: readonly Stroke[],
  { bounds }: Stroke,
): boolean {
  const letter = tallestOf(word);
  const gap = gapBetween(bounds, boundsOf(word));
  return (
    bounds.w < ACCENT.width * letter &&
    bounds.h < ACCENT.height * letter &&
    gap.x < ACCENT.sideways * letter &&
    gap.y < ACCENT.reach * letter
  );
}

function belongTogether(a: Cluster<Stroke>, b: Cluster<Stroke>): boolean {
  const heights = [tallestOf(a.items), tallestOf(b.items)];
  const [short, tall] = [Math.min(...heights), Math.max(...heights)];
  const gap = gapBetween(a.bounds, b.bounds);
  if (gap.x < ACCENT.sideways * tall) return gap.y < ACCENT.reach * tall;
  // A large drawing reaches no farther than the letters beside it would.
  return gap.y < short && gap.x < WIDEST_SPACE * Math.min(tall, 2 * short);
}

function isRing(stroke: Stroke, strokes: readonly Stroke[]): boolean {
  const { points, bounds } = stroke;
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || distance(first, last) > bounds.w / 3) return false;
  return strokes.some(
    (other) =>
      other !== stroke &&
      !isDot(other) &&
      loopContains(points, centreOf(other.bounds)),
  );
}

function isUnderline({ bounds }: Stroke, word: Cluster<Stroke>): boolean {
  return (
    bounds.h < word.bounds.h / 4 &&
    bounds.w > word.bounds.w / 2 &&
    bounds.y > word.bounds.y + 0.75 * word.bounds.h
  );
}

/** Sorts strokes into runs of writing, each with its accents, in writing order. Rings and underlines are in none. */
export function wordsOf(strokes: readonly Stroke[]): Stroke[][] {
  const writing = strokes.filter((stroke) => !isRing(stroke, strokes));
  return clustersOf(writing, belongTogether)
    .map((word) =>
      strokes.filter(
        (stroke) => word.items.includes(stroke) && !isUnderline(stroke, word),
      ),
    )
    .filter((word) => !word.every(isDot));
}
