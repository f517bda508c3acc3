import { useCallback, useSyncExternalStore } from "react";
import { useAccount } from "@/hooks/sync/use-account";
import { recordKey, scopePrefix } from "@/lib/store/keys";
import type { Kind, Stored } from "@/shared/sync/kinds";

/** A failed read is thrown to the error boundary, so that no screen mistakes it for an empty list. */
function useView<K extends Kind>(
  prefix: string,
): readonly Stored<K>[] | undefined {
  const { views } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => views.subscribe(prefix, listener),
    [views, prefix],
  );
  const snapshot = useSyncExternalStore(subscribe, () =>
    views.snapshot(prefix),
  );
  if (snapshot instanceof Error) throw snapshot;
  return snapshot as readonly Stored<K>[] | undefined;
}

/** A kind's records, or one group of them, in no order. Undefined while loading. */
export function useRecords<K extends Kind>(
  kind: K,
  group?: string,
): readonly Stored<K>[] | undefined {
  return useView<K>(scopePrefix(kind, group));
}

/** Undefined while loading, and null if there is no such record. */
export function useRecord<K extends Kind>(
  kind: K,
  id: string,
): Stored<K> | null | undefined {
  const records = useView<K>(recordKey(kind, id));
  return records && (records[0] ?? null);
}
