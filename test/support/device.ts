import { randomUUID } from "node:crypto";
import type { ApiClient } from "@/dev/api-client";
import type { FileFolder, FileSource } from "@/lib/files/types";
import type { Change, KeyValueStorage } from "@/lib/store/key-value";
import { Account, type Device } from "@/lib/sync/account";
import { AppError } from "@/shared/api/error";
import { fileRoutes } from "@/shared/files/routes";
import { syncRoutes } from "@/shared/sync/routes";

/** A device's storage, with the faults that a real one has. */
export class MemoryStorage implements KeyValueStorage {
  isFull = false;
  isUnreadable = false;

  constructor(readonly values = new Map<string, string>()) {}

  async get(keys: string[]) {
    return this.read(keys);
  }

  async scan(prefix: string) {
    this.read([]);
    return [...this.values].filter(([key]) => key.startsWith(prefix));
  }

  async update(
    keys: string[],
    decide: (values: (string | null)[]) => Change[],
  ) {
    const changes = decide(this.read(keys));
    if (this.isFull && changes.some(([, value]) => value !== null)) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    for (const [key, value] of changes) {
      if (value === null) this.values.delete(key);
      else this.values.set(key, value);
    }
  }

  async clear() {
    this.values.clear();
  }

  private read(keys: string[]) {
    if (this.isUnreadable) throw new Error("disk I/O error");
    return keys.map((key) => this.values.get(key) ?? null);
  }
}

export function bytesOf(source: FileSource): Uint8Array {
  if ("bytes" in source) return source.bytes;
  throw new Error("A device in memory takes files as bytes.");
}

export function memoryFolder(): FileFolder {
  const files = new Map<string, FileSource>();
  return {
    read: async (id) => files.get(id) ?? null,
    uri: async (id) => (files.has(id) ? `memory:${id}` : null),
    bytes: async (id) => (files.has(id) ? bytesOf(files.get(id)!) : null),
    write: async (id, source) => void files.set(id, source),
    remove: async (id) => void files.delete(id),
    ids: async () => [...files.keys()],
    clear: async () => files.clear(),
  };
}

export async function offline(): Promise<never> {
  throw new AppError(0, "offline", "The device is offline");
}

export function httpTransport(client: ApiClient): Device["transport"] {
  return {
    push: (records) => client.call(syncRoutes.push, { body: { records } }),
    pull: (query) => client.call(syncRoutes.pull, { query }),
    upload(id, source) {
      const form = new FormData();
      form.append("id", id);
      form.append("file", new Blob([new Uint8Array(bytesOf(source))]), id);
      return client.call(fileRoutes.upload, {}, { form });
    },
    async download(id) {
      const response = await client.open(fileRoutes.download, {
        params: { id },
      });
      if (!response.ok) {
        const { error } = await response.json();
        throw new AppError(response.status, error.code, error.message);
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      return { bytes, type: response.headers.get("content-type")! };
    },
  };
}

/** The real store, files and sync on a device in memory. Without a transport it is offline. */
export function memoryAccount(device: Partial<Device> = {}): Account {
  return new Account({
    storage: new MemoryStorage(),
    folder: memoryFolder(),
    transport: {
      push: offline,
      pull: offline,
      upload: offline,
      download: offline,
    },
    now: Date.now,
    newId: randomUUID,
    ...device,
  });
}
