import { Piscina } from "piscina";
import { FairQueue, type QueueLimits } from "@/server/limits/fair-queue";

interface ThreadOptions extends Omit<QueueLimits, "share"> {
  /** A module whose default export does one job. */
  worker: URL;
  count: number;
  idleMs: number;
  jobLimitMs: number;
  tooSlow(): Error;
}

export interface Threads {
  /** `load` is called when the job's turn comes, so that waiting jobs hold no file in memory. */
  run<Result>(
    userId: string,
    load: () => object | Promise<object>,
  ): Promise<Result>;
  stop(): Promise<void>;
}

/** Threads start on demand and end when idle, which gives their memory back. */
export function createThreads({
  worker,
  count,
  idleMs,
  jobLimitMs,
  tooSlow,
  ...limits
}: ThreadOptions): Threads {
  const queue = new FairQueue(count, { ...limits, share: 1 });
  const pool = new Piscina({
    filename: worker.href,
    minThreads: 0,
    maxThreads: count,
    idleTimeout: idleMs,
    execArgv: [],
  });
  // A thread that fails between jobs is replaced; unheard, its error would end the process.
  pool.setMaxListeners(count + 1).on("error", () => {});

  /** Aborting a job ends its thread, which is the only way to stop one that never finishes. */
  async function runLimited<Result>(
    job: object,
    watch: AbortController,
  ): Promise<Result> {
    const fail = (reason: Error): void => watch.abort(reason);
    const timer = setTimeout(() => fail(tooSlow()), jobLimitMs);
    // A thread that cannot start is the server's fault, and must not be blamed on the job.
    pool.once("error", fail);
    try {
      return await pool.run(job, { signal: watch.signal });
    } catch (error) {
      throw watch.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
      pool.off("error", fail);
    }
  }

  return {
    run(userId, load) {
      const watch = new AbortController();
      return queue.run(userId, watch.signal, async () =>
        runLimited(await load(), watch),
      );
    },
    stop: () => pool.destroy(),
  };
}
