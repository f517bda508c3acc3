import { longList } from "@/shared/api/long-list";
import type { Route } from "@/shared/api/route";
import { z } from "@/shared/zod";

export const MAX_INK_STROKES = 1000;
const MAX_INK_POINTS = 50_000;

const coordinate = z.number().min(-1e6).max(1e6);

/** Strokes in writing order, each a list of `[x, y]`, at any scale. */
export const inkSchema = z
  .array(
    z
      .array(z.tuple([coordinate, coordinate]))
      .min(1)
      .max(MAX_INK_POINTS),
  )
  .min(1)
  .max(MAX_INK_STROKES)
  .refine(
    (strokes) =>
      strokes.reduce((sum, { length }) => sum + length, 0) <= MAX_INK_POINTS,
    `At most ${MAX_INK_POINTS} points in all`,
  );
export type Ink = z.infer<typeof inkSchema>;

export const inkRoutes = {
  recognize: {
    method: "POST",
    path: "/ink/recognize",
    summary: "Read handwriting; null for drawings, formulas and unsure ink",
    access: "student",
    body: z.object({ strokes: longList(inkSchema) }),
    reply: z.object({ text: z.string().nullable() }),
  },
} satisfies Record<string, Route>;
