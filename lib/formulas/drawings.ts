import {
  type DeviceCache,
  readDrawings,
  type SavedDrawing,
  saveDrawings,
} from "@/lib/formulas/saved-drawings";
import {
  type Drawing,
  type Formula,
  MAX_FORMULAS_PER_CALL,
} from "@/shared/formulas/routes";

type Typeset = (formulas: Formula[]) => Promise<(Drawing | null)[]>;
type Found = [key: string, drawing: Drawing | null];

/** The text around a formula is drawn first, and its neighbours join the call. */
const GATHER_MS = 20;

const keyOf = ({ tex, display }: Formula): string =>
  (display ? "$$" : "$ ") + tex;

/** Finds each formula's drawing in memory, else on the device, else on the server. */
export class Drawings {
  /** Whether the last call to the server failed. */
  isStalled = false;
  private readonly known = new Map<string, Drawing | null>();
  private readonly unread = new Map<string, Formula>();
  /** Not on the device. They stay here until the server has answered for them. */
  private readonly missing = new Map<string, Formula>();
  private readonly listeners = new Set<() => void>();
  private isReading = false;
  private isFetching = false;

  constructor(
    private readonly cache: DeviceCache,
    private readonly typeset: Typeset,
  ) {}

  /** Undefined until it has loaded; null for a formula that cannot be typeset. */
  get(formula: Formula): Drawing | null | undefined {
    return this.known.get(keyOf(formula));
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Also tries again for those that an earlier call could not get. */
  async load(formulas: Formula[]): Promise<void> {
    for (const formula of formulas) {
      const key = keyOf(formula);
      if (!this.known.has(key) && !this.missing.has(key)) {
        this.unread.set(key, formula);
      }
    }
    await this.readDevice();
    await this.askServer();
  }

  private async readDevice(): Promise<void> {
    if (this.isReading) return;
    this.isReading = true;
    // The rest of this render's formulas join the batch.
    await Promise.resolve();
    while (this.unread.size > 0) {
      const batch = [...this.unread].slice(0, MAX_FORMULAS_PER_CALL);
      const keys = batch.map(([key]) => key);
      this.learn(await readDrawings(this.cache, keys).catch(() => []));
      for (const [key, formula] of batch) {
        this.unread.delete(key);
        if (!this.known.has(key)) this.missing.set(key, formula);
      }
    }
    this.isReading = false;
  }

  private async askServer(): Promise<void> {
    if (this.isFetching || this.missing.size === 0) return;
    this.isFetching = true;
    await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    while (this.missing.size > 0) {
      // The latest to be wanted are the ones on screen.
      const batch = [...this.missing.values()].slice(-MAX_FORMULAS_PER_CALL);
      const drawings = await this.typeset(batch).catch(() => null);
      this.isStalled = !drawings;
      if (!drawings) {
        this.notify();
        break;
      }
      const found = batch.map((formula, at): Found => [
        keyOf(formula),
        drawings[at] ?? null,
      ]);
      for (const [key] of found) this.missing.delete(key);
      this.learn(found);
      const drawn = found.filter(
        (each): each is SavedDrawing => each[1] !== null,
      );
      // The copy only spares a request, so a full device does without it.
      await saveDrawings(this.cache, drawn).catch(() => {});
    }
    this.isFetching = false;
  }

  private learn(found: Found[]): void {
    for (const [key, drawing] of found) this.known.set(key, drawing);
    if (found.length > 0) this.notify();
  }

  private notify(): void {
    this.listeners.forEach((listener) => listener());
  }
}
