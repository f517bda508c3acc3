import { LRUCache } from "lru-cache";
import { type Rate, RateLimited } from "@/server/limits/rate";

const REMEMBERED_CALLERS = 50_000;

/** As `spend`, but counted by each server alone, for routes too busy to afford a database write a call. */
export function localCounter({
  max,
  minutes,
}: Rate): (caller: string, now: number) => void {
  const windows = new LRUCache<string, { count: number; resetsAt: number }>({
    max: REMEMBERED_CALLERS,
  });
  return (caller, now) => {
    let window = windows.get(caller);
    if (!window || window.resetsAt <= now) {
      window = { count: 0, resetsAt: now + minutes * 60_000 };
      windows.set(caller, window);
    }
    if (++window.count > max) {
      throw new RateLimited(Math.ceil((window.resetsAt - now) / 1000));
    }
  };
}
