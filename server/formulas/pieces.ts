import type { LiteElement } from "@mathjax/src/js/adaptors/lite/Element.js";
import svgpath from "svgpath";
import { childrenOf, outlineOf, viewBoxOf } from "@/server/formulas/outline";
import {
  type Drawing,
  type Piece,
  UNITS_PER_EM,
} from "@/shared/formulas/routes";

/** MathJax's units. */
const EM = 1000;
const SPACE_AT_BREAK = [0, 2, 3, 4, 5, 6].map((mu) => (mu * EM) / 18);
/** About half a phone's line. A formula up to this long, such as "x = 5", is never broken. */
const PIECE_WIDTH = 8 * EM;
const MAX_SIDE = 150 * EM;

function inWholeUnits({ width, ascent, depth, path }: Piece): Piece {
  if (!(Math.max(Math.abs(width), ascent + depth) <= MAX_SIDE)) {
    throw new Error("The formula is too large to show");
  }
  const scale = UNITS_PER_EM / EM;
  return {
    width: Math.max(1, Math.ceil(width * scale)),
    ascent: Math.max(1, Math.ceil(ascent * scale)),
    depth: Math.ceil(depth * scale),
    path: svgpath(path).scale(scale).round(0).rel().toString(),
  };
}

/** MathJax cuts a formula at every operator. Neighbours are joined again, up to a width. */
export function drawingOf(container: LiteElement): Drawing {
  const pieces: Piece[] = [];
  for (const node of childrenOf(container)) {
    let piece = pieces.at(-1);
    if (node.kind !== "svg") {
      if (piece) piece.width += SPACE_AT_BREAK[node.attributes.size] ?? 0;
      continue;
    }
    const [left, top, width, height] = viewBoxOf(node);
    if (!piece || (piece.width > 2 * EM && piece.width + width > PIECE_WIDTH)) {
      pieces.push((piece = { width: 0, ascent: 0, depth: 0, path: "" }));
    }
    piece.path += outlineOf(node, `translate(${piece.width - left})`);
    piece.width += width;
    piece.ascent = Math.max(piece.ascent, -top);
    piece.depth = Math.max(piece.depth, top + height);
  }
  return pieces.map(inWholeUnits);
}
