import { GROUP_SEPARATOR } from "@/shared/sync/groups";
import type { Kind } from "@/shared/sync/kinds";

// A record's key ends in a slash, so that a kind, a group and one record are each a prefix.
export const RECORDS = "r/";
export const OUTBOX = "q/";

export function recordKey(kind: string, id: string): string {
  return `${RECORDS}${kind}/${id}/`;
}

export function scopePrefix(kind: string, group?: string): string {
  const start = group === undefined ? "" : group + GROUP_SEPARATOR;
  return `${RECORDS}${kind}/${start}`;
}

export function parseKey(key: string): { kind: Kind; id: string } {
  const slash = key.indexOf("/", RECORDS.length);
  return {
    kind: key.slice(RECORDS.length, slash) as Kind,
    id: key.slice(slash + 1, -1),
  };
}

/** The prefixes of the kind and the groups that hold a key, widest first. */
export function scopesAround(key: string): string[] {
  const scopes = [key.slice(0, key.indexOf("/", RECORDS.length) + 1)];
  let end = key.indexOf(GROUP_SEPARATOR);
  while (end !== -1) {
    scopes.push(key.slice(0, end + 1));
    end = key.indexOf(GROUP_SEPARATOR, end + 1);
  }
  return scopes;
}

export function toOutboxKey(key: string): string {
  return OUTBOX + key.slice(RECORDS.length);
}

export function fromOutboxKey(key: string): string {
  return RECORDS + key.slice(OUTBOX.length);
}
