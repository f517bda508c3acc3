import { confirmed, type Entry, follows } from "@/lib/store/entry";
import type { Outcome } from "@/shared/sync/routes";
import {
  isFromTheFuture,
  sameVersion,
  type Version,
  wins,
} from "@/shared/sync/version";

/** What an entry becomes when the server's version of it arrives; undefined leaves it. */
export function merge(
  entry: Entry | undefined,
  arrived: Entry,
): Entry | undefined {
  const confirms = entry?.pending && sameVersion(entry, arrived);
  return confirms || wins(arrived, entry) ? confirmed(arrived) : undefined;
}

interface Answer {
  sent: Version;
  outcome: Outcome;
  serverTime: number;
  clockOffset: number;
}

/** What an entry becomes when the server answers its push; undefined leaves it. */
export function settle(
  entry: Entry | undefined,
  { sent, outcome, serverTime, clockOffset }: Answer,
): Entry | undefined {
  if (outcome.status === "stale") return merge(entry, outcome.current);
  // An edit made while the push was under way waits for its own answer.
  if (!entry?.pending || !sameVersion(entry, sent)) return undefined;

  switch (outcome.status) {
    case "saved":
      return confirmed(entry);
    case "refused":
      return { ...entry, pending: { ...entry.pending, refused: outcome.code } };
    case "ahead": {
      const { current } = outcome;
      const madeAt = Math.min(
        entry.pending.deviceTime + clockOffset,
        serverTime,
      );
      const replaced =
        current && follows(entry, current) ? current.updatedAt : 0;
      // A late copy of the edit before this one must not win over it.
      const { after = 0 } = entry.pending;
      const earliest = isFromTheFuture(after + 1, serverTime)
        ? serverTime
        : after + 1;
      return { ...entry, updatedAt: Math.max(madeAt, replaced + 1, earliest) };
    }
  }
}
