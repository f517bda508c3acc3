import { createStore } from "zustand/vanilla";
import type { Stroke } from "@/shared/notebook/stroke";
import { isAccentOf, wordsOf } from "@/shared/notebook/words";

/** Long enough to go back and dot an i. */
export const PEN_REST_MS = 900;

export interface ConversionHost {
  /** Null where the ink should stay. */
  recognize(
    strokes: readonly Stroke[],
    signal: AbortSignal,
  ): Promise<string | null>;
  replace(strokes: readonly Stroke[], text: string): void;
  /** Those of the strokes that have not been erased. */
  stillOnPage(strokes: readonly Stroke[]): Stroke[];
  onFailure(error: unknown): void;
}

export type Conversion = "converted" | "unreadable" | "dropped";

/** Turns ink into text: a selection when asked, and each word once the pen has rested. */
export class InkConverter {
  readonly isBusy = createStore<boolean>(() => false);
  private readonly running = new Map<AbortController, readonly Stroke[]>();
  private unsent: Stroke[] = [];
  private rest: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly host: ConversionHost) {}

  /** Takes these strokes and no others. Nothing is retried or queued. */
  async convert(strokes: readonly Stroke[]): Promise<Conversion> {
    const request = new AbortController();
    this.running.set(request, strokes);
    this.isBusy.setState(true, true);
    try {
      const text = await this.host.recognize(strokes, request.signal);
      if (
        request.signal.aborted ||
        this.host.stillOnPage(strokes).length < strokes.length
      )
        return "dropped";
      if (!text?.trim()) return "unreadable";
      this.host.replace(strokes, text.trim());
      return "converted";
    } catch (error) {
      if (!request.signal.aborted) this.host.onFailure(error);
      return "dropped";
    } finally {
      this.running.delete(request);
      this.isBusy.setState(this.running.size > 0, true);
    }
  }

  penDown(): void {
    clearTimeout(this.rest);
  }

  /** A dot or cedilla that comes late calls its word back, to be read whole. */
  wrote(stroke: Stroke): void {
    for (const [request, word] of this.running) {
      if (request.signal.aborted || !isAccentOf(word, stroke)) continue;
      request.abort();
      this.unsent.unshift(...word);
    }
    this.unsent.push(stroke);
  }

  penUp(): void {
    clearTimeout(this.rest);
    if (this.unsent.length === 0) return;
    this.rest = setTimeout(() => {
      const written = this.host.stillOnPage(this.unsent);
      this.unsent = [];
      for (const word of wordsOf(written)) void this.convert(word);
    }, PEN_REST_MS);
  }

  /** Leaves all that is not yet text as ink. */
  stop(): void {
    clearTimeout(this.rest);
    this.unsent = [];
    for (const request of this.running.keys()) request.abort();
  }
}
