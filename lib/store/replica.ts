import { createStore } from "zustand/vanilla";
import type { Clock } from "@/lib/store/clock";
import { Entries } from "@/lib/store/entries";
import { type Draft, type Entry, stamp } from "@/lib/store/entry";
import { checkFormat } from "@/lib/store/format";
import { takeTurns } from "@/lib/store/in-turn";
import type { KeyValueStorage } from "@/lib/store/key-value";
import { parseKey, recordKey, RECORDS } from "@/lib/store/keys";
import { saveError } from "@/lib/store/save-error";
import { type Records, Views } from "@/lib/store/views";
import { AppError } from "@/shared/api/error";
import { checkFields, checkId } from "@/shared/sync/kinds";
import { sameVersion } from "@/shared/sync/version";

interface UncheckedWrite {
  kind: string;
  id: string;
  fields: unknown;
}

interface Saving {
  /** Why the latest changes are not on disk. */
  error: AppError | null;
  /** Counts the writes so far, so that sync can follow them. */
  count: number;
}

/** The device's copy of an account's records: what is stored, what is about to be, and what screens see. */
export class Replica {
  readonly saving = createStore<Saving>(() => ({ error: null, count: 0 }));
  readonly outbox: Entries["outbox"];
  readonly views = new Views((prefix, receive) =>
    this.whenOpen(async () =>
      receive(this.withDrafts(prefix, await this.entries.scan(prefix))),
    ),
  );
  private readonly entries: Entries;
  private readonly drafts = new Map<string, Draft>();
  private readonly inTurn = takeTurns();
  private state: "new" | "open" | "wiped" = "new";

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
    private readonly newId: () => string,
  ) {
    this.entries = new Entries(storage);
    this.outbox = this.entries.outbox;
  }

  write(writes: readonly UncheckedWrite[]): Promise<void> {
    let drafts;
    try {
      drafts = writes.map((write) => this.draftOf(write));
    } catch (cause) {
      const error = new AppError(0, "save_invalid", String(cause), { cause });
      this.saving.setState({ error });
      return this.inTurn(() => Promise.reject(error));
    }
    for (const [key, draft] of drafts) this.drafts.set(key, draft);
    this.views.show(drafts.map(([key, draft]) => [key, recordOf(key, draft)]));
    this.saving.setState(({ count }) => ({ count: count + drafts.length }));
    return this.save();
  }

  /** Saves every change that is only in memory, earlier failures included. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      const error = await this.open()
        .then(() => this.saveDrafts())
        .catch(saveError);
      this.saving.setState({ error });
      if (error) throw error;
    });
  }

  read(keys: string[]): Promise<Map<string, Entry>> {
    return this.whenOpen(() => this.entries.get(keys));
  }

  scan(prefix: string): Promise<Map<string, Entry>> {
    return this.whenOpen(() => this.entries.scan(prefix));
  }

  /** Sync's way to change entries; see `Entries.revise`. */
  revise(...revision: Parameters<Entries["revise"]>): Promise<void> {
    return this.whenOpen(async () => {
      const { revised, error } = await this.entries.revise(...revision);
      this.show(
        revised.filter(({ before, entry }) => !sameVersion(before, entry)),
      );
      if (error) throw error;
    });
  }

  /** Takes in what another tab wrote. */
  reread(keys: string[]): Promise<void> {
    return this.whenOpen(async () => {
      const entries = await this.entries.get(
        keys.filter((key) => key.startsWith(RECORDS)),
      );
      this.show([...entries].map(([key, entry]) => ({ key, entry })));
    });
  }

  wipe(): Promise<void> {
    return this.inTurn(() => {
      this.state = "wiped";
      return this.storage.clear();
    });
  }

  /** Runs a task on storage after those before it, and never on a store that cannot be used. */
  whenOpen<T>(task: () => Promise<T>): Promise<T> {
    return this.inTurn(() => this.open().then(task));
  }

  private async open(): Promise<void> {
    if (this.state === "open") return;
    if (this.state === "wiped") {
      throw new AppError(0, "unauthorized", "The account was removed.");
    }
    await checkFormat(this.storage);
    await this.entries.loadOutbox();
    this.state = "open";
  }

  private async saveDrafts(): Promise<AppError | null> {
    const drafts = new Map(this.drafts);
    const { revised, error = null } = await this.entries.revise(
      [...new Set([...this.entries.unsavedKeys(), ...drafts.keys()])],
      (entry, key) => {
        const draft = drafts.get(key);
        return draft ? stamp(draft, entry, this.newId()) : entry;
      },
      { keep: true },
    );
    for (const { key } of revised) {
      if (this.drafts.get(key) === drafts.get(key)) this.drafts.delete(key);
    }
    const redated = revised.filter(
      ({ key, entry }) =>
        entry.updatedAt > (drafts.get(key)?.updatedAt ?? Infinity),
    );
    this.show(redated);
    return error;
  }

  private draftOf({ kind, id, fields }: UncheckedWrite): [string, Draft] {
    const draft = {
      fields: fields === null ? null : checkFields(kind, fields),
      updatedAt: this.clock.now(),
      deviceTime: this.clock.deviceTime(),
    };
    return [recordKey(kind, checkId(id)), draft];
  }

  private withDrafts(prefix: string, entries: Map<string, Entry>): Records {
    const records: Records = new Map();
    const enter = (value: Draft | Entry, key: string): void => {
      const record = key.startsWith(prefix) && recordOf(key, value);
      if (record) records.set(key, record);
      else records.delete(key);
    };
    entries.forEach(enter);
    this.drafts.forEach(enter);
    return records;
  }

  /** A draft will be dated after whatever is stored, so it stays in view. */
  private show(changed: { key: string; entry: Entry }[]): void {
    this.views.show(
      changed
        .filter(({ key }) => !this.drafts.has(key))
        .map(({ key, entry }) => [key, recordOf(key, entry)]),
    );
  }
}

function recordOf(key: string, value: Draft | Entry): object | null {
  const { fields, updatedAt } = value;
  // A spread that is followed by new keys is many times slower in V8.
  return (
    fields && Object.assign({}, fields, { id: parseKey(key).id, updatedAt })
  );
}
