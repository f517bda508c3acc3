import type { Request } from "express";

/** The caller's network address, for limits on callers who are not signed in. */
export function networkOf(req: Request): string {
  return req.ip ?? "unknown";
}
