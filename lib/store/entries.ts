import type { Entry } from "@/lib/store/entry";
import type { Change, KeyValueStorage } from "@/lib/store/key-value";
import { fromOutboxKey, OUTBOX, toOutboxKey } from "@/lib/store/keys";
import { Outbox, WAITING } from "@/lib/store/outbox";
import { saveError } from "@/lib/store/save-error";
import type { AppError } from "@/shared/api/error";
import { sameVersion, type Version, wins } from "@/shared/sync/version";

export interface Revised {
  key: string;
  before: Entry | undefined;
  entry: Entry;
}

function markOf(entry: Entry | undefined): string | null {
  return entry?.pending ? (entry.pending.refused ?? WAITING) : null;
}

function parse(value: string | null | undefined): Entry | undefined {
  return value ? (JSON.parse(value) as Entry) : undefined;
}

/**
 * Entries in storage. Beside each pending one lies a small outbox key, written with it,
 * so that a start finds what to push without reading a year of ink.
 */
export class Entries {
  readonly outbox = new Outbox();
  /** Entries that storage would not take, each with the stored version it was to replace. */
  private readonly unsaved = new Map<
    string,
    { entry: Entry; over?: Version }
  >();

  constructor(private readonly storage: KeyValueStorage) {}

  async loadOutbox(): Promise<void> {
    const marks = await this.storage.scan(OUTBOX);
    this.outbox.mark(marks.map(([key, mark]) => [fromOutboxKey(key), mark]));
  }

  unsavedKeys(): string[] {
    return [...this.unsaved.keys()];
  }

  async get(keys: string[]): Promise<Map<string, Entry>> {
    const values = await this.storage.get(keys);
    return this.resolve(keys.map((key, index) => [key, values[index] ?? null]));
  }

  async scan(prefix: string): Promise<Map<string, Entry>> {
    const stored = await this.storage.scan(prefix);
    const unsaved = this.unsavedKeys()
      .filter((key) => key.startsWith(prefix))
      .map((key): Change => [key, null]);
    return this.resolve([...unsaved, ...stored]);
  }

  /**
   * Replaces each entry with what `revise` makes of it, in one transaction.
   * If storage refuses, `keep` holds the results in memory, where they can still be seen and pushed.
   */
  async revise(
    keys: string[],
    revise: (entry: Entry | undefined, key: string) => Entry | undefined,
    { keep }: { keep: boolean },
  ): Promise<{ revised: Revised[]; error?: AppError }> {
    if (keys.length === 0) return { revised: [] };
    const revised: (Revised & { stored?: Entry })[] = [];
    let error;
    try {
      await this.storage.update(keys, (values) =>
        keys.flatMap((key, index) => {
          const stored = parse(values[index]);
          const before = this.current(key, stored);
          const entry = revise(before, key);
          if (!entry) return [];
          revised.push({ key, stored, before, entry });
          return changesFor(key, stored, entry);
        }),
      );
    } catch (cause) {
      error = saveError(cause);
      if (!keep) return { revised: [], error };
    }
    for (const { key, stored, entry } of revised) {
      if (error) this.unsaved.set(key, { entry, over: stored });
      else this.unsaved.delete(key);
    }
    this.outbox.mark(revised.map(({ key, entry }) => [key, markOf(entry)]));
    return { revised, error };
  }

  private current(key: string, stored: Entry | undefined): Entry | undefined {
    if (this.unsaved.size === 0) return stored;
    const unsaved = this.unsaved.get(key);
    const stands =
      unsaved &&
      (sameVersion(unsaved.over, stored) || wins(unsaved.entry, stored));
    return stands ? unsaved.entry : stored;
  }

  /** The entry has the last word on whether it is pending, so each read also corrects the outbox. */
  private resolve(values: Change[]): Map<string, Entry> {
    const entries = new Map<string, Entry>();
    const marks = new Map<string, string | null>();
    for (const [key, value] of values) {
      const entry = this.current(key, parse(value));
      if (entry) entries.set(key, entry);
      if (entry?.pending || this.outbox.has(key)) marks.set(key, markOf(entry));
    }
    this.outbox.mark([...marks]);
    return entries;
  }
}

function changesFor(
  key: string,
  stored: Entry | undefined,
  entry: Entry,
): Change[] {
  if (entry === stored) return [];
  const record: Change = [key, JSON.stringify(entry)];
  if (markOf(entry) === markOf(stored)) return [record];
  return [[toOutboxKey(key), markOf(entry)], record];
}
