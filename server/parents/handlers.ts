import type { Context, Feature } from "@/server/feature";

export function parentsFeature(_context: Context): Feature {
  return { handlers: [] };
}
