import type { FileParts, UploadQueue } from "@/lib/files/upload-queue";
import type { AccountCache } from "@/lib/store/cache";
import { scopePrefix } from "@/lib/store/keys";
import { fileIdsIn } from "@/shared/sync/file-ids";
import { kindsOf } from "@/shared/sync/stages";

const WEEK_MS = 7 * 24 * 3_600_000;
const CACHE_KEY = "unused-files";

interface TidyParts extends Pick<FileParts, "replica" | "folder"> {
  uploads: UploadQueue;
  cache: AccountCache;
}

interface Survey {
  at: number;
  unusedIds: string[];
}

/**
 * Removes the device's copies of files that no record named at two looks a week apart.
 * The week leaves time for an undo. A file that the server has not confirmed always stays.
 */
export async function tidyFiles(
  { replica, folder, uploads, cache }: TidyParts,
  now: number,
): Promise<void> {
  const last = JSON.parse(
    (await cache.get(CACHE_KEY)) ?? "null",
  ) as Survey | null;
  if (last && now - last.at < WEEK_MS) return;

  const unused = new Set(
    (await folder.ids()).filter((id) => !uploads.outbox.has(id)),
  );
  for (const kind of kindsOf("lists")) {
    if (unused.size === 0) break;
    for (const { fields } of (await replica.scan(scopePrefix(kind))).values()) {
      for (const id of fileIdsIn(fields)) unused.delete(id);
    }
  }
  for (const id of last?.unusedIds ?? []) {
    if (unused.delete(id)) await folder.remove(id);
  }
  await cache.set(
    CACHE_KEY,
    JSON.stringify({ at: now, unusedIds: [...unused] } satisfies Survey),
  );
}
