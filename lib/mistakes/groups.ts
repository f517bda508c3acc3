import type { RecordStore } from "@/lib/store/record-store";
import type { MistakeRecords } from "@/shared/mistakes/mistake";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";
import type { Kind, Stored } from "@/shared/sync/kinds";

/** The mistakes of one page form a group. A mistake from chat is a group of its own. */
export function groupOf(id: string): string {
  return id.split(GROUP_SEPARATOR, 1)[0] ?? id;
}

/** One group's records, or without a group the whole notebook's. */
export async function readMistakes(
  store: RecordStore,
  group?: string,
): Promise<MistakeRecords> {
  async function read<K extends Kind>(kind: K): Promise<readonly Stored<K>[]> {
    const members = await store.list(kind, group);
    const alone = group === undefined ? null : await store.get(kind, group);
    return alone ? [alone, ...members] : members;
  }
  const [items, crops, attempts] = await Promise.all([
    read("mistakeItem"),
    read("mistakeCrop"),
    store.list("mistakeAttempt", group),
  ]);
  return { items, crops, attempts };
}
