import type { Box } from "@/shared/geometry/box";

const middle = ({ y, h }: Box): number => y + h / 2;

/** Sorts pieces of text into printed lines: top to bottom, each left to right. */
export function intoRows<Piece extends Box>(pieces: Piece[]): Piece[][] {
  const rows: Piece[][] = [];
  let rowEnd = -Infinity;
  for (const piece of [...pieces].sort((a, b) => middle(a) - middle(b))) {
    if (middle(piece) - piece.h / 4 > rowEnd) rows.push([]);
    rows.at(-1)?.push(piece);
    rowEnd = Math.max(rowEnd, middle(piece) + piece.h / 4);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}
