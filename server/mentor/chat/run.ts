import type { Outcome, Turn } from "@/server/mentor/chat/turns";

export interface Progress {
  text: string;
  outcome: Outcome | null;
}

/** An answer that this server is writing. */
export class Run {
  text = "";
  facts = "";
  /** How the writing ended. */
  outcome: Outcome | null = null;
  /** How much of the text the database holds. */
  savedLength = 0;
  /** Set once the database has the last word on this run. */
  settledAs: Outcome | null = null;
  readonly cancel = new AbortController();
  private readonly followers = new Set<() => void>();

  constructor(readonly turn: Turn) {}

  write(text: string): void {
    this.text += text;
    this.announce();
  }

  settle(outcome: Outcome): void {
    this.settledAs = outcome;
    this.announce();
  }

  /** The answer now and after each change, until it is settled or the signal fires. */
  async *follow(signal: AbortSignal): AsyncGenerator<Progress> {
    let resume = (): void => {};
    const wake = (): void => resume();
    this.followers.add(wake);
    signal.addEventListener("abort", wake);
    try {
      while (!this.settledAs) {
        if (signal.aborted) return;
        const changed = new Promise<void>((resolve) => (resume = resolve));
        yield { text: this.text, outcome: null };
        await changed;
      }
      yield { text: this.text, outcome: this.settledAs };
    } finally {
      this.followers.delete(wake);
      signal.removeEventListener("abort", wake);
    }
  }

  private announce(): void {
    for (const wake of this.followers) wake();
  }
}
