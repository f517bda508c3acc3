import type { Context, Feature } from "@/server/feature";

export function inkFeature(_context: Context): Feature {
  return { handlers: [] };
}
