import type { Context, Feature } from "@/server/feature";

export function formulasFeature(_context: Context): Feature {
  return { handlers: [] };
}
