import type { KeyValueStorage } from "@/lib/store/key-value";
import { accountDatabase } from "@/lib/store/web-database";

/** IndexedDB, because AsyncStorage on the web is localStorage, which ends at 5 MB. */
export function openStorage(userId: string): KeyValueStorage {
  const database = accountDatabase(userId);
  const otherTabs = new BroadcastChannel(`sorudas-${userId}`);

  return {
    async get(keys) {
      const { store } = (await database()).transaction("values");
      const values = await Promise.all(keys.map((key) => store.get(key)));
      return values.map((value) => value ?? null);
    },

    async scan(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { store } = (await database()).transaction("values");
      const [keys, values] = await Promise.all([
        store.getAllKeys(range),
        store.getAll(range),
      ]);
      return keys.map((key, index) => [key, values[index]!]);
    },

    async update(keys, decide) {
      const { store, done } = (await database()).transaction(
        "values",
        "readwrite",
      );
      async function apply(): Promise<string[]> {
        const values = await Promise.all(keys.map((key) => store.get(key)));
        const changes = decide(values.map((value) => value ?? null));
        await Promise.all(
          changes.map(([key, value]) =>
            value === null ? store.delete(key) : store.put(value, key),
          ),
        );
        return changes.map(([key]) => key);
      }
      const [changed] = await Promise.all([apply(), done]);
      if (changed.length > 0) otherTabs.postMessage(changed);
    },

    async clear() {
      await (await database()).clear("values");
    },

    watch(listener) {
      const onMessage = (event: MessageEvent<string[]>): void =>
        listener(event.data);
      otherTabs.addEventListener("message", onMessage);
      return () => otherTabs.removeEventListener("message", onMessage);
    },
  };
}
