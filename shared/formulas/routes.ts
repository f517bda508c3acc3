import type { Route } from "@/shared/api/route";
import { z } from "@/shared/zod";

export const MAX_TEX_LENGTH = 2000;
export const MAX_FORMULAS_PER_CALL = 24;
/** Drawings are measured in whole units, several to a pixel on the sharpest phone. */
export const UNITS_PER_EM = 256;

const formulaSchema = z.object({
  tex: z.string().min(1).max(MAX_TEX_LENGTH),
  /** Whether it stands on a line of its own. */
  display: z.boolean(),
});
export type Formula = z.infer<typeof formulaSchema>;

const pieceSchema = z.object({
  width: z.number(),
  ascent: z.number(),
  depth: z.number(),
  /** SVG path data, with the baseline at y = 0. No markup ever reaches the app. */
  path: z.string(),
});
export type Piece = z.infer<typeof pieceSchema>;

/** A typeset formula, cut wherever a line may break. */
const drawingSchema = z.array(pieceSchema);
export type Drawing = z.infer<typeof drawingSchema>;

export const formulaRoutes = {
  typeset: {
    method: "POST",
    path: "/formulas",
    summary: "Typeset LaTeX formulas as outlines; null for a broken one",
    access: "student",
    body: z.object({
      formulas: z.array(formulaSchema).max(MAX_FORMULAS_PER_CALL),
    }),
    reply: z.object({ drawings: z.array(drawingSchema.nullable()) }),
  },
} satisfies Record<string, Route>;
