import AsyncStorage from "@react-native-async-storage/async-storage";
import { takeTurns } from "@/lib/store/in-turn";
import { KeyTree } from "@/lib/store/key-tree";
import type { Change, KeyValueStorage } from "@/lib/store/key-value";

/** `multiGet` compares each of its keys with all the others. */
const KEYS_PER_READ = 200;

const inTurn = takeTurns();

export function openStorage(userId: string): KeyValueStorage {
  const root = `account/${userId}/`;
  // AsyncStorage cannot list by prefix, and listing all of it takes long, so it is asked once.
  let knownKeys: KeyTree | undefined;

  async function keysUnder(prefix: string): Promise<string[]> {
    if (!knownKeys) {
      const all = await AsyncStorage.getAllKeys();
      knownKeys = new KeyTree();
      for (const key of all) {
        if (key.startsWith(root)) knownKeys.add(key.slice(root.length));
      }
    }
    return knownKeys.under(prefix);
  }

  async function get(keys: string[]): Promise<(string | null)[]> {
    const values = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const pairs = await AsyncStorage.multiGet(
        keys.slice(start, start + KEYS_PER_READ).map((key) => root + key),
      );
      values.push(...pairs.map(([, value]) => value ?? null));
    }
    return values;
  }

  async function apply(changes: Change[]): Promise<void> {
    const written: [string, string][] = [];
    const removed: string[] = [];
    for (const [key, value] of changes) {
      if (value === null) removed.push(key);
      else {
        written.push([root + key, value]);
        knownKeys?.add(key);
      }
    }
    if (written.length > 0) await AsyncStorage.multiSet(written);
    if (removed.length === 0) return;
    await AsyncStorage.multiRemove(removed.map((key) => root + key));
    for (const key of removed) knownKeys?.delete(key);
  }

  return {
    get: (keys) => inTurn(() => get(keys)),
    scan: (prefix) =>
      inTurn(async () => {
        const keys = await keysUnder(prefix);
        const values = await get(keys);
        return keys.flatMap((key, index): [string, string][] => {
          const value = values[index];
          return typeof value === "string" ? [[key, value]] : [];
        });
      }),
    update: (keys, decide) =>
      inTurn(async () => apply(decide(await get(keys)))),
    clear: () =>
      inTurn(async () =>
        apply((await keysUnder("")).map((key) => [key, null])),
      ),
  };
}
