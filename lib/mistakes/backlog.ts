import { createStore } from "zustand/vanilla";
import type { AccountCache } from "@/lib/store/cache";

/** Groups that some work is still owed to. It is saved, so a closed app picks up where it stopped. */
export class Backlog {
  /** Counts additions, for whoever does the work to follow. */
  readonly additions = createStore(() => 0);
  /** Each group, with the addition that last named it. */
  private readonly owed = new Map<string, number>();
  private loading: Promise<void> | undefined;

  constructor(
    private readonly cache: AccountCache,
    private readonly key: string,
  ) {}

  add(groups: readonly string[]): void {
    if (groups.length === 0) return;
    const addition = this.additions.getState() + 1;
    const { size } = this.owed;
    for (const group of groups) this.owed.set(group, addition);
    if (this.owed.size > size) void this.save();
    this.additions.setState(addition);
  }

  /** What is owed now. `settle` clears groups, but not one that has been added again since. */
  async take(): Promise<{
    groups: string[];
    settle: (done: string[]) => Promise<void>;
  }> {
    await this.load();
    const taken = new Map(this.owed);
    const settle = (done: string[]): Promise<void> => {
      for (const group of done) {
        if (this.owed.get(group) === taken.get(group)) this.owed.delete(group);
      }
      return this.save();
    };
    return { groups: [...taken.keys()], settle };
  }

  private load(): Promise<void> {
    this.loading ??= this.cache.get(this.key).then(
      (saved) => {
        for (const group of JSON.parse(saved ?? "[]") as string[]) {
          if (!this.owed.has(group)) this.owed.set(group, 0);
        }
      },
      (error: unknown) => {
        this.loading = undefined;
        throw error;
      },
    );
    return this.loading;
  }

  /** The store reports a full disk itself, and this run still has the list in memory. */
  private save(): Promise<void> {
    return this.load()
      .then(() =>
        this.cache.set(this.key, JSON.stringify([...this.owed.keys()])),
      )
      .catch(() => undefined);
  }
}
