import { z } from "@/shared/zod";

/** Checks a list only up to its first bad item. Zod would word every fault, and 2 MB can hold a million. */
export function longList<List extends z.ZodArray>(
  list: List,
): z.ZodType<z.output<List>, z.input<List>> {
  return z.preprocess((items: z.input<List>) => {
    if (!Array.isArray(items)) return items;
    const firstBad = items.findIndex((item) => !z.validate(list.element, item));
    return firstBad < 0 ? items : items.slice(0, firstBad + 1);
  }, list);
}
