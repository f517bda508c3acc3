export interface QueueLimits {
  /** The part of the slots that one student may hold. */
  share: number;
  waitingPerStudent: number;
  waitingInAll: number;
  /** The refusal for work that would pass a limit. */
  busy(): Error;
}

interface Line {
  running: number;
  waiting: (() => void)[];
  /** When this student was last given a slot, counted in turns. */
  servedAt: number;
}

/** Shares slots between students. They take turns, so one's pile of work does not hold up another's. */
export class FairQueue {
  private readonly lines = new Map<string, Line>();
  private running = 0;
  private waiting = 0;
  private turn = 0;

  constructor(
    private slots: number,
    private readonly limits: QueueLimits,
  ) {}

  resize(slots: number): void {
    this.slots = slots;
    this.dispatch();
  }

  async run<Result>(
    studentId: string,
    signal: AbortSignal,
    work: () => Promise<Result>,
  ): Promise<Result> {
    signal.throwIfAborted();
    // A newcomer goes ahead of the student just served, and behind those already waiting.
    const line = this.lines.get(studentId) ?? {
      running: 0,
      waiting: [],
      servedAt: this.turn - 0.5,
    };
    if (
      line.waiting.length >= this.limits.waitingPerStudent ||
      this.waiting >= this.limits.waitingInAll
    ) {
      throw this.limits.busy();
    }
    this.lines.set(studentId, line);
    const admitted = await this.awaitTurn(line, signal);
    try {
      signal.throwIfAborted();
      return await work();
    } finally {
      if (admitted) {
        line.running -= 1;
        this.running -= 1;
      }
      const isIdle = line.running === 0 && line.waiting.length === 0;
      if (isIdle && this.lines.get(studentId) === line) {
        this.lines.delete(studentId);
      }
      this.dispatch();
    }
  }

  /** Resolves to false if the signal fires first. */
  private awaitTurn(line: Line, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      const leave = (admitted: boolean): void => {
        signal.removeEventListener("abort", giveUp);
        line.waiting.splice(line.waiting.indexOf(admit), 1);
        this.waiting -= 1;
        resolve(admitted);
      };
      const admit = (): void => leave(true);
      const giveUp = (): void => leave(false);
      signal.addEventListener("abort", giveUp);
      line.waiting.push(admit);
      this.waiting += 1;
      this.dispatch();
    });
  }

  private dispatch(): void {
    while (this.running < this.slots) {
      const line = this.nextLine();
      if (!line) return;
      line.running += 1;
      line.servedAt = ++this.turn;
      this.running += 1;
      line.waiting[0]?.();
    }
  }

  private nextLine(): Line | undefined {
    const share = Math.max(1, Math.floor(this.slots * this.limits.share));
    let next: Line | undefined;
    for (const line of this.lines.values()) {
      if (line.waiting.length === 0 || line.running >= share) continue;
      if (!next || line.servedAt < next.servedAt) next = line;
    }
    return next;
  }
}
