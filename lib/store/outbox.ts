import { createStore } from "zustand/vanilla";
import type { Change } from "@/lib/store/key-value";

/** The mark of something that waits to be sent. Any other mark is the code with which it was refused. */
export const WAITING = "waiting";

interface Unsent {
  waiting: string[];
  refused: { key: string; code: string }[];
}

/** What the server has not confirmed, as far as this tab has read or written its marks. */
export class Outbox {
  private readonly marks = new Map<string, string>();
  private readonly store = createStore<Unsent>(() => ({
    waiting: [],
    refused: [],
  }));
  readonly getState = this.store.getState;
  readonly subscribe = this.store.subscribe;

  has(key: string): boolean {
    return this.marks.has(key);
  }

  mark(marks: Change[]): void {
    const changed = marks.filter(
      ([key, mark]) => (this.marks.get(key) ?? null) !== mark,
    );
    if (changed.length === 0) return;
    for (const [key, mark] of changed) {
      if (mark === null) this.marks.delete(key);
      else this.marks.set(key, mark);
    }
    const unsent: Unsent = { waiting: [], refused: [] };
    for (const [key, code] of this.marks) {
      if (code === WAITING) unsent.waiting.push(key);
      else unsent.refused.push({ key, code });
    }
    this.store.setState(unsent);
  }

  replace(marks: Change[]): void {
    const cleared = [...this.marks.keys()].map((key): Change => [key, null]);
    this.mark([...new Map([...cleared, ...marks])]);
  }
}
