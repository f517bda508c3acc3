import type { Context, Feature } from "@/server/feature";

export function mistakesFeature(_context: Context): Feature {
  return { handlers: [] };
}
