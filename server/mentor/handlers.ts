import type { Context, Feature } from "@/server/feature";

export function mentorFeature(_context: Context): Feature {
  return { handlers: [] };
}
