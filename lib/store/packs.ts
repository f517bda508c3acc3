import type { Change, KeyValueStorage } from "@/lib/store/key-value";
import { RECORDS } from "@/lib/store/keys";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";

/** On iOS, AsyncStorage keeps every key, and each value up to this length, in one file that a save rewrites. */
export const SMALL_VALUE = 1024;
const FULL_PACK = 64_000;

/** A pack's key is its group's prefix. Only records that are in a group have one. */
function packKeyOf(key: string): string | undefined {
  const end = key.startsWith(RECORDS) ? key.indexOf(GROUP_SEPARATOR) : -1;
  return end === -1 ? undefined : key.slice(0, end + 1);
}

/** A line for each record: the rest of its key, a tab, and its JSON. */
class Pack {
  readonly values = new Map<string, string>();
  isChanged = false;
  private length: number;

  constructor(
    readonly key: string,
    text: string | null | undefined,
  ) {
    this.length = text?.length ?? 0;
    for (const line of text ? text.split("\n") : []) {
      const tab = line.indexOf("\t");
      this.values.set(key + line.slice(0, tab), line.slice(tab + 1));
    }
  }

  /** False if the value needs a row of its own. The pack then drops its older copy. */
  take(key: string, value: string | null): boolean {
    const fits =
      value !== null &&
      value.length <= SMALL_VALUE &&
      (this.values.has(key) || this.length < FULL_PACK);
    if (fits && !this.values.has(key)) this.length += key.length + value.length;
    if (fits) this.values.set(key, value);
    if (fits || this.values.delete(key)) this.isChanged = true;
    return fits;
  }

  toChange(): Change {
    const lines = [...this.values].map(
      ([key, value]) => `${key.slice(this.key.length)}\t${value}`,
    );
    return [this.key, lines.join("\n") || null];
  }
}

/** The rows that may hold some keys: each key's own, which comes first, and its pack. */
class Lookup {
  readonly rowKeys: string[];
  private readonly packKeys: string[];
  private readonly packs = new Map<string | undefined, Pack>();
  private readonly unpacked = new Set<string>();

  constructor(private readonly keys: string[]) {
    this.packKeys = [...new Set(keys.flatMap((key) => packKeyOf(key) ?? []))];
    this.rowKeys = [...keys, ...this.packKeys];
  }

  read(rows: (string | null)[]): (string | null)[] {
    for (const [index, key] of this.packKeys.entries()) {
      this.packs.set(key, new Pack(key, rows[this.keys.length + index]));
    }
    return this.keys.map((key, index) => {
      if (rows[index]) this.unpacked.add(key);
      return rows[index] ?? this.packOf(key)?.values.get(key) ?? null;
    });
  }

  /** Own rows are written before packs, so a record that leaves its pack is never in neither. */
  write(changes: Change[]): Change[] {
    const ownRows = changes.filter(
      ([key, value]) =>
        this.unpacked.has(key) || !this.packOf(key)?.take(key, value),
    );
    const packs = [...this.packs.values()].filter(({ isChanged }) => isChanged);
    return [...ownRows, ...packs.map((pack) => pack.toChange())];
  }

  private packOf(key: string): Pack | undefined {
    return this.packs.get(packKeyOf(key));
  }
}

/**
 * Keeps the small records of a group in one row, because a year has tens of thousands of them
 * and every platform's storage is slow by the row. An update must read each record that it writes.
 */
export function withPacks(rows: KeyValueStorage): KeyValueStorage {
  async function scan(prefix: string): Promise<[string, string][]> {
    const around = packKeyOf(prefix);
    const isInsidePack = around !== undefined && around !== prefix;
    const packs = isInsidePack
      ? [new Pack(around, (await rows.get([around]))[0])]
      : [];
    const values = new Map<string, string>();
    for (const [key, text] of await rows.scan(prefix)) {
      if (packKeyOf(key) === key) packs.push(new Pack(key, text));
      else values.set(key, text);
    }
    for (const pack of packs) {
      for (const [key, value] of pack.values) {
        if (key.startsWith(prefix) && !values.has(key)) values.set(key, value);
      }
    }
    return [...values];
  }

  async function keysIn(rowKeys: string[]): Promise<string[]> {
    const packKeys = rowKeys.filter((key) => packKeyOf(key) === key);
    const texts = await rows.get(packKeys);
    return [
      ...rowKeys.filter((key) => packKeyOf(key) !== key),
      ...packKeys.flatMap((key, index) => [
        ...new Pack(key, texts[index]).values.keys(),
      ]),
    ];
  }

  return {
    scan,
    async get(keys) {
      const lookup = new Lookup(keys);
      return lookup.read(await rows.get(lookup.rowKeys));
    },
    update(keys, decide) {
      const lookup = new Lookup(keys);
      return rows.update(lookup.rowKeys, (found) =>
        lookup.write(decide(lookup.read(found))),
      );
    },
    clear: () => rows.clear(),
    watch: (listener) =>
      rows.watch?.((rowKeys) => void keysIn(rowKeys).then(listener)),
  };
}
