import type { AccountCache } from "@/lib/store/cache";

export type DeviceCache = Pick<AccountCache, "get" | "set">;

export interface DeviceCopy<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): Promise<void>;
}

/** A value kept for the next launch. The app goes on without it where storage is full or unreadable. */
export function deviceCopy<Value>(
  cache: DeviceCache,
  key: string,
): DeviceCopy<Value> {
  return {
    read: () =>
      cache
        .get(key)
        .then((json) => JSON.parse(json ?? "null"))
        .catch(() => null),
    write: (value) =>
      cache
        .set(key, value === null ? null : JSON.stringify(value))
        .catch(() => {}),
  };
}
