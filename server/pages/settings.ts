import { z } from "zod";

export const pageSettings = z.object({
  PAGE_READERS: z.coerce
    .number("expected a number of threads")
    .int()
    .min(1)
    .max(64)
    .default(1),
});
