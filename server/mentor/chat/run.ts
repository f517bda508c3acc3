import { EventEmitter, once } from "node:events";
import type { Outcome, Turn } from "@/server/mentor/chat/turns";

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
  private readonly events = new EventEmitter().setMaxListeners(0);

  constructor(readonly turn: Turn) {}

  write(text: string): void {
    this.text += text;
    this.events.emit("change");
  }

  settle(outcome: Outcome): void {
    this.settledAs = outcome;
    this.events.emit("change");
  }

  /** Resolves at the next change, or when the signal fires. */
  async changed(signal?: AbortSignal): Promise<void> {
    await once(this.events, "change", { signal }).catch(() => {});
  }
}
