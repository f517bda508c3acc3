import { parseKey, recordKey, scopePrefix } from "@/lib/store/keys";
import type { Replica } from "@/lib/store/replica";
import type { Kind, NewFields, Stored } from "@/shared/sync/kinds";

/** Null fields delete the record. */
export type Write = {
  [K in Kind]: { kind: K; id: string; fields: NewFields<K> | null };
}[Kind];

/**
 * One account's records, as features use them. A write shows at once, and its promise
 * resolves when it is on disk. It may be ignored: a failed save is also reported in the sync status.
 */
export class RecordStore {
  constructor(private readonly replica: Replica) {}

  async get<K extends Kind>(kind: K, id: string): Promise<Stored<K> | null> {
    const [record] = await this.replica.views.list(recordKey(kind, id));
    return (record as Stored<K> | undefined) ?? null;
  }

  async list<K extends Kind>(
    kind: K,
    group?: string,
  ): Promise<readonly Stored<K>[]> {
    const records = await this.replica.views.list(scopePrefix(kind, group));
    return records as readonly Stored<K>[];
  }

  put<K extends Kind>(
    kind: K,
    id: string,
    fields: NewFields<K>,
  ): Promise<void> {
    return this.replica.write([{ kind, id, fields }]);
  }

  remove(kind: Kind, id: string): Promise<void> {
    return this.replica.write([{ kind, id, fields: null }]);
  }

  /** Saves all of the writes in one transaction. If one is invalid, none is made. */
  write(writes: readonly Write[]): Promise<void> {
    return this.replica.write(writes);
  }

  /** Reports every change, wherever it was made, and loads nothing. Returns a function that stops it. */
  watch(listener: (changed: { kind: Kind; id: string }[]) => void): () => void {
    return this.replica.views.watch((keys) => listener(keys.map(parseKey)));
  }
}
