import type { Context, Feature } from "@/server/feature";

export function mocksFeature(_context: Context): Feature {
  return { handlers: [] };
}
