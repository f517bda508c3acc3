import type { Context, Feature } from "@/server/feature";

export function syncFeature(_context: Context): Feature {
  return { handlers: [] };
}
