import { type Box, overlapArea } from "@/shared/geometry/box";
import type { PrintedWord } from "@/shared/pages/findings";
import { intoRows } from "@/shared/pages/rows";

/** The words that lie mostly inside the box, as they stand on the page; a layer's own order can differ. */
export function textWithin(words: PrintedWord[], box: Box): string {
  const inside = words.filter(
    (word) => overlapArea(word, box) > (word.w * word.h) / 2,
  );
  return intoRows(inside)
    .map((row) => row.map(({ text }) => text).join(" "))
    .join("\n");
}
