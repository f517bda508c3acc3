import type { Entry } from "@/lib/store/entry";
import { scopePrefix } from "@/lib/store/keys";
import type { Replica } from "@/lib/store/replica";
import { kinds } from "@/shared/sync/kinds";

export function retryRefused(replica: Replica): Promise<void> {
  return replica.revise(
    replica.outbox.getState().refused.map(({ key }) => key),
    (entry) =>
      entry?.pending && {
        ...entry,
        pending: { ...entry.pending, refused: undefined },
      },
    { keep: true },
  );
}

/** Older than any real version, so that pushing it brings back whatever the server holds. */
const FORGOTTEN: Entry = {
  updatedAt: 0,
  writeId: "0",
  fields: null,
  pending: { deviceTime: 0, base: 0 },
};

export function discardRefused(replica: Replica, key: string): Promise<void> {
  return replica.revise(
    [key],
    (entry) => (entry?.pending?.refused ? FORGOTTEN : undefined),
    { keep: true },
  );
}

/** Offers every record again, under the version it has, to a server that was restored from a backup. */
export async function requeueAll(replica: Replica): Promise<void> {
  for (const kind of Object.keys(kinds)) {
    const entries = await replica.scan(scopePrefix(kind));
    await replica.revise(
      [...entries.keys()],
      (entry) =>
        entry && {
          pending: { deviceTime: entry.updatedAt, base: 0 },
          ...entry,
        },
      { keep: false },
    );
  }
}
