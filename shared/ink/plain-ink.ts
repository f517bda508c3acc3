import type { Point } from "@/shared/geometry/box";
import { looksLikeDrawing } from "@/shared/ink/drawing";
import { looksLikeFormula } from "@/shared/ink/formula";
import type { Ink } from "@/shared/ink/routes";

export function pointsOf(ink: Ink): Point[][] {
  return ink.map((stroke) => stroke.map(([x, y]) => ({ x, y })));
}

/** Whether the strokes' geometry alone shows that they are not words. */
export function plainlyStaysInk(ink: Ink): boolean {
  const strokes = pointsOf(ink);
  return looksLikeDrawing(strokes) || looksLikeFormula(strokes);
}
