import type { Context, Feature } from "@/server/feature";

export function filesFeature(_context: Context): Feature {
  return { handlers: [] };
}
