import type { FileParts, UploadQueue } from "@/lib/files/upload-queue";
import type { AccountCache } from "@/lib/store/cache";
import { scopePrefix } from "@/lib/store/keys";
import { fileIdsIn } from "@/shared/sync/file-ids";
import { kindsOf } from "@/shared/sync/stages";

const WEEK_MS = 7 * 24 * 3_600_000;
const CACHE_KEY = "unused-files";

export interface TidyParts extends Pick<FileParts, "replica" | "folder"> {
  uploads: UploadQueue;
  cache: AccountCache;
}

interface Survey {
  at: number;
  unusedIds: string[];
}

/** Those of the files that the server has confirmed and no record names. */
async function unusedAmong(
  { replica, uploads }: TidyParts,
  ids: string[],
): Promise<Set<string>> {
  const unused = new Set(ids.filter((id) => !uploads.outbox.has(id)));
  for (const kind of kindsOf("lists")) {
    if (unused.size === 0) break;
    for (const { fields } of (await replica.scan(scopePrefix(kind))).values()) {
      for (const id of fileIdsIn(fields)) unused.delete(id);
    }
  }
  return unused;
}

export async function removeUnused(
  parts: TidyParts,
  ids: string[],
): Promise<void> {
  for (const id of await unusedAmong(parts, ids)) await parts.folder.remove(id);
}

/**
 * Removes the device's copies of files that no record named at two looks a week apart.
 * The week leaves time for an undo. A file that the server has not confirmed always stays.
 */
export async function tidyFiles(parts: TidyParts, now: number): Promise<void> {
  const { folder, cache } = parts;
  const last = JSON.parse(
    (await cache.get(CACHE_KEY)) ?? "null",
  ) as Survey | null;
  if (last && now - last.at < WEEK_MS) return;

  const unused = await unusedAmong(parts, await folder.ids());
  for (const id of last?.unusedIds ?? []) {
    if (unused.delete(id)) await folder.remove(id);
  }
  await cache.set(
    CACHE_KEY,
    JSON.stringify({ at: now, unusedIds: [...unused] } satisfies Survey),
  );
}
