import { scopesAround } from "@/lib/store/keys";

/** Undefined while loading. */
export type Snapshot = readonly object[] | Error | undefined;
export type Records = Map<string, object>;

interface View {
  records?: Records;
  snapshot?: Snapshot;
  loading?: Promise<void>;
  listeners: Set<() => void>;
}

/** Groups and single records that stay in memory after their last reader has left. Kinds always stay. */
const IDLE_VIEWS = 40;

/** What screens see: the records under each key prefix that has been asked for. */
export class Views {
  private readonly views = new Map<string, View>();
  private readonly idle = new Set<string>();
  private readonly watchers = new Set<(keys: string[]) => void>();

  /** `read` hands over its records at a moment when no change can slip in between. */
  constructor(
    private readonly read: (
      prefix: string,
      receive: (records: Records) => void,
    ) => Promise<void>,
  ) {}

  /** The same array until a record under the prefix changes. */
  snapshot(prefix: string): Snapshot {
    const view = this.viewOf(prefix);
    view.snapshot ??= view.records && [...view.records.values()];
    return view.snapshot;
  }

  subscribe(prefix: string, listener: () => void): () => void {
    const view = this.viewOf(prefix);
    view.listeners.add(listener);
    this.idle.delete(prefix);
    if (!view.records) view.loading ??= this.load(prefix, view);
    return () => {
      view.listeners.delete(listener);
      if (view.listeners.size === 0) this.release(prefix, view);
    };
  }

  async list(prefix: string): Promise<readonly object[]> {
    const unsubscribe = this.subscribe(prefix, () => undefined);
    await this.viewOf(prefix).loading;
    const snapshot = this.snapshot(prefix);
    unsubscribe();
    if (snapshot instanceof Error) throw snapshot;
    return snapshot!;
  }

  watch(watcher: (keys: string[]) => void): () => void {
    this.watchers.add(watcher);
    return () => this.watchers.delete(watcher);
  }

  /** A null record is one that was deleted. */
  show(changes: [key: string, record: object | null][]): void {
    if (changes.length === 0) return;
    const changed = new Set<View>();
    for (const [key, record] of changes) {
      for (const prefix of [...scopesAround(key), key]) {
        const view = this.views.get(prefix);
        if (!view?.records) continue;
        if (record) view.records.set(key, record);
        else if (!view.records.delete(key)) continue;
        view.snapshot = undefined;
        changed.add(view);
      }
    }
    changed.forEach(notify);
    const keys = changes.map(([key]) => key);
    for (const watcher of [...this.watchers]) watcher(keys);
  }

  private viewOf(prefix: string): View {
    let view = this.views.get(prefix);
    if (!view) {
      view = { records: this.fromWiderView(prefix), listeners: new Set() };
      this.views.set(prefix, view);
    }
    return view;
  }

  private fromWiderView(prefix: string): Records | undefined {
    const wider = scopesAround(prefix)
      .map((scope) => this.views.get(scope)?.records)
      .findLast(Boolean);
    if (!wider) return undefined;
    const isOneRecord = prefix.endsWith("/");
    const records: Records = new Map();
    for (const key of isOneRecord ? [prefix] : wider.keys()) {
      const record = key.startsWith(prefix) && wider.get(key);
      if (record) records.set(key, record);
    }
    return records;
  }

  private async load(prefix: string, view: View): Promise<void> {
    try {
      await this.read(prefix, (records) => (view.records = records));
    } catch (error) {
      view.snapshot = error instanceof Error ? error : new Error(String(error));
    }
    notify(view);
  }

  private release(prefix: string, view: View): void {
    // Forgetting a failed read makes the next reader try again.
    if (view.snapshot instanceof Error) this.views.delete(prefix);
    else if (scopesAround(prefix)[0] !== prefix) this.idle.add(prefix);

    for (const oldest of this.idle) {
      if (this.idle.size <= IDLE_VIEWS) break;
      this.idle.delete(oldest);
      this.views.delete(oldest);
    }
  }
}

function notify(view: View): void {
  for (const listener of [...view.listeners]) listener();
}
