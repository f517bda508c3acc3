import { type Box, padBox } from "@/shared/geometry/box";
import { type Cluster, clustersOf } from "@/shared/notebook/clusters";
import { gapBetween } from "@/shared/notebook/geometry";
import { clamp, cutToPage } from "@/shared/notebook/page-space";
import { isDot } from "@/shared/notebook/stroke";

const MARGIN = 14;
const SMALLEST_BLOCK = 20;

/** A stroke or a text box. */
export interface Writing {
  id: string;
  bounds: Box;
}

function usualHeight(writing: readonly Writing[]): number {
  const heights = writing
    .filter((piece) => !isDot(piece))
    .map(({ bounds }) => bounds.h)
    .sort((a, b) => a - b);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

/** Groups writing into blocks, top to bottom. An empty line parts two; each takes the least id in it. */
export function blocksOf(
  writing: readonly Writing[],
  pageHeight: number,
): Writing[] {
  const emptyLine = clamp(1.3 * usualHeight(writing), 2 * MARGIN, 90);
  const belongTogether = (
    a: Cluster<Writing>,
    b: Cluster<Writing>,
  ): boolean => {
    const gap = gapBetween(a.bounds, b.bounds);
    return gap.y < emptyLine && gap.x < 2 * emptyLine;
  };
  return clustersOf(writing, belongTogether)
    .filter(({ bounds }) => Math.max(bounds.w, bounds.h) >= SMALLEST_BLOCK)
    .sort((a, b) => a.bounds.y - b.bounds.y || a.bounds.x - b.bounds.x)
    .map(({ bounds, items }) => ({
      id: items.map(({ id }) => id).reduce((a, b) => (a < b ? a : b)),
      bounds: cutToPage(padBox(bounds, MARGIN), pageHeight),
    }));
}
