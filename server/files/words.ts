import { type Box, overlapArea } from "@/shared/geometry/box";
import type { PrintedWord } from "@/shared/pages/findings";

/** The text of the words that lie mostly inside the box, in the layer's order, line by line. */
export function textWithin(words: PrintedWord[], box: Box): string {
  return words
    .filter((word) => overlapArea(word, box) > (word.w * word.h) / 2)
    .map((word, index, inside) => {
      const previous = inside[index - 1];
      if (!previous) return word.text;
      return (word.y > previous.y + previous.h ? "\n" : " ") + word.text;
    })
    .join("");
}
