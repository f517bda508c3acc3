import type { Context, Feature } from "@/server/feature";

export function pagesFeature(_context: Context): Feature {
  return { handlers: [] };
}
