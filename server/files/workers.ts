import { perServer } from "@/server/feature";
import type {
  JobInput,
  JobName,
  JobResult,
  Outcome,
} from "@/server/files/jobs";
import { createThreads } from "@/server/threads";
import { fileError } from "@/shared/files/errors";

export interface Workers {
  run<Name extends JobName>(
    userId: string,
    name: Name,
    load: () => JobInput<Name> | Promise<JobInput<Name>>,
  ): Promise<JobResult<Name>>;
  stop(): Promise<void>;
}

export function createWorkers(count: number): Workers {
  const threads = createThreads({
    worker: new URL("./worker.js", import.meta.url),
    count,
    idleMs: 10 * 60_000,
    jobLimitMs: 60_000,
    tooSlow: () => fileError("file_too_complex"),
    waitingPerStudent: 30,
    waitingInAll: 100 * count,
    busy: () => fileError("files_busy"),
  });
  return {
    async run(userId, name, load) {
      const outcome: Outcome<JobResult<typeof name>> = await threads.run(
        userId,
        async () => ({ name, input: await load() }),
      );
      if ("refusal" in outcome) throw fileError(outcome.refusal);
      return outcome.result;
    },
    stop: threads.stop,
  };
}

/** For short jobs. Reading pages has threads of its own, so an upload never waits behind it. */
export const fileWorkers = perServer(() => createWorkers(2));
