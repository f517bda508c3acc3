import type { Request } from "express";
import ipaddr from "ipaddr.js";

/** The caller's address. An IPv6 line owns a whole /64, which therefore counts as one. */
export function networkOf({ ip = "" }: Pick<Request, "ip">): string {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return "parts" in address
    ? address.parts.slice(0, 4).join(":")
    : address.toString();
}
