import { Piscina } from "piscina";
import { perServer } from "@/server/feature";
import type {
  JobInput,
  JobName,
  JobResult,
  Outcome,
} from "@/server/files/jobs";
import { createTurns } from "@/server/files/turns";
import { fileError } from "@/shared/files/errors";

const JOB_LIMIT_MS = 60_000;
const IDLE_MS = 10 * 60_000;

export interface Workers {
  /** `load` is called when the job's turn comes, so that waiting jobs hold no file in memory. */
  run<Name extends JobName>(
    userId: string,
    name: Name,
    load: () => JobInput<Name> | Promise<JobInput<Name>>,
  ): Promise<JobResult<Name>>;
  stop(): Promise<void>;
}

/** Aborting a job ends its thread, which is the only way to stop a PDF that never finishes drawing. */
async function runLimited<Result>(pool: Piscina, job: object): Promise<Result> {
  const watch = new AbortController();
  const fail = (reason: Error): void => watch.abort(reason);
  const timer = setTimeout(
    () => fail(fileError("file_too_complex")),
    JOB_LIMIT_MS,
  );
  // A thread that cannot start is the server's fault, and must not be blamed on the file.
  pool.once("error", fail);
  try {
    const outcome: Outcome<Result> = await pool.run(job, {
      signal: watch.signal,
    });
    if ("refusal" in outcome) throw fileError(outcome.refusal);
    return outcome.result;
  } catch (error) {
    throw watch.signal.reason ?? error;
  } finally {
    clearTimeout(timer);
    pool.off("error", fail);
  }
}

/** Threads start on demand and end when idle, which gives their WebAssembly memory back. */
export function createWorkers(threads: number): Workers {
  const pool = new Piscina({
    filename: new URL("./worker.js", import.meta.url).href,
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_MS,
    execArgv: [],
  });
  // A thread that fails between jobs is replaced; unheard, its error would end the process.
  pool.setMaxListeners(threads + 1).on("error", () => {});
  const takeTurn = createTurns({
    running: threads,
    waitingPerAccount: 30,
    waitingAccounts: 50 * threads,
  });

  return {
    run: (userId, name, load) =>
      takeTurn(userId, async () =>
        runLimited<JobResult<typeof name>>(pool, { name, input: await load() }),
      ),
    stop: () => pool.destroy(),
  };
}

/** For short jobs. Reading pages has threads of its own, so an upload never waits behind it. */
export const fileWorkers = perServer(() => createWorkers(2));
