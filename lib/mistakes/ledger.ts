import { createStore } from "zustand/vanilla";
import { Backlog } from "@/lib/mistakes/backlog";
import { groupOf } from "@/lib/mistakes/groups";
import type { Account } from "@/lib/sync/account";
import { mistakeKinds } from "@/shared/mistakes/records";
import type { MistakeSummary } from "@/shared/mistakes/summary";
import type { Day } from "@/shared/time/day";

const TALLIES = "mistakes.tallies";
const PAGE_KINDS = [
  "notebookPage",
  "pageReading",
  "questionMark",
  "mentorNote",
];

export interface Tallies {
  /** Due days depend on it. */
  examDate: Day;
  byGroup: Record<string, MistakeSummary>;
}

/**
 * What this device knows about the notebook without loading it: the saved counts, and
 * the pages that changed since they were counted or their crops were cut.
 */
export class Ledger {
  /** Undefined while loading, and null before the first count. */
  readonly tallies = createStore<Tallies | null | undefined>(() => undefined);
  readonly toCount: Backlog;
  readonly toCut: Backlog;

  constructor(private readonly account: Account) {
    this.toCount = new Backlog(account.cache, "mistakes.toCount");
    this.toCut = new Backlog(account.cache, "mistakes.toCut");
  }

  /** Notes every change from now on. Returns a function that stops it. */
  watch(): () => void {
    void this.loadTallies();
    return this.account.store.watch((changes) => {
      const groups = (concerns: (kind: string) => boolean): string[] =>
        changes
          .filter(({ kind }) => concerns(kind))
          .map(({ id }) => groupOf(id));
      this.toCount.add(groups((kind) => kind in mistakeKinds));
      // Before the first count, a first sync brings every page. That count finds the few left to cut.
      if (this.tallies.getState() !== null)
        this.toCut.add(groups((kind) => PAGE_KINDS.includes(kind)));
    });
  }

  async loadTallies(): Promise<Tallies | null> {
    if (this.tallies.getState() === undefined) {
      const saved = await this.account.cache.get(TALLIES).catch(() => null);
      this.tallies.setState(
        (newer) => newer ?? (JSON.parse(saved ?? "null") as Tallies | null),
        true,
      );
    }
    return this.tallies.getState() ?? null;
  }

  saveTallies(tallies: Tallies): Promise<void> {
    this.tallies.setState(tallies, true);
    return this.account.cache.set(TALLIES, JSON.stringify(tallies));
  }
}

const ledgers = new WeakMap<Account, Ledger>();

export function ledgerOf(account: Account): Ledger {
  const ledger = ledgers.get(account) ?? new Ledger(account);
  ledgers.set(account, ledger);
  return ledger;
}
