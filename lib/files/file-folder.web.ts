import type { FileFolder } from "@/lib/files/types";
import { toBlob } from "@/lib/files/web-blob";
import { accountDatabase } from "@/lib/store/web-database";

/** Each object URL holds its picture in memory, so the least recently asked for are let go. */
const LIVE_URLS = 200;

export function openFileFolder(userId: string): FileFolder {
  const database = accountDatabase(userId);
  const urls = new Map<string, string>();

  async function read(
    id: string,
  ): Promise<{ bytes: Uint8Array; type: string } | null> {
    const file = await (await database()).get("files", id);
    return file ? { bytes: new Uint8Array(file.bytes), type: file.type } : null;
  }

  function revoke(id: string): void {
    const url = urls.get(id);
    if (url) URL.revokeObjectURL(url);
    urls.delete(id);
  }

  async function createUrl(id: string): Promise<string | null> {
    const source = await read(id);
    const blob = source && (await toBlob(source));
    // Another reader may have made one meanwhile.
    return blob && (urls.get(id) ?? URL.createObjectURL(blob));
  }

  return {
    read,
    async uri(id) {
      const url = urls.get(id) ?? (await createUrl(id));
      if (!url) return null;
      urls.delete(id);
      urls.set(id, url);
      if (urls.size > LIVE_URLS) revoke(urls.keys().next().value!);
      return url;
    },
    bytes: async (id) => (await read(id))?.bytes ?? null,
    async write(id, source) {
      const bytes = await (await toBlob(source)).arrayBuffer();
      await (await database()).put("files", { bytes, type: source.type }, id);
      revoke(id);
    },
    async remove(id) {
      await (await database()).delete("files", id);
      revoke(id);
    },
    ids: async () => (await database()).getAllKeys("files"),
    async clear() {
      await (await database()).clear("files");
      [...urls.keys()].forEach(revoke);
    },
  };
}
