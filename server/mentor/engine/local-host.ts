import { once } from "node:events";
import { WrongChecksum } from "@/server/mentor/engine/download";
import { install, type Installation } from "@/server/mentor/engine/install";
import { type Engine, startEngine } from "@/server/mentor/engine/process";
import { connect, type Endpoint } from "@/server/mentor/model/endpoint";
import { type Host, pause, reasonOf } from "@/server/mentor/model/host";
import { SetupError } from "@/server/setup-error";

const LOAD_CHECK_MS = 200;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 10 * 60_000;
/** An engine that ran this long was sound, and is started again at once. */
const SOUND_RUN_MS = 60_000;

async function whenLoaded(engine: Engine): Promise<Endpoint> {
  const { address, exited } = engine;
  while (!exited.aborted) {
    try {
      return await connect(address, exited);
    } catch {
      await pause(LOAD_CHECK_MS, exited);
    }
  }
  throw new SetupError(
    `The engine could not load the model (${engine.complaints() || exited.reason}). Check MENTOR_MODEL, MENTOR_MMPROJ, the free memory, and that llama.cpp is recent.`,
  );
}

/** llama.cpp as a child process: fetched if need be, and started again whenever it ends. */
export function localHost(installation: Installation): Host {
  return async (report, signal) => {
    let retryMs = FIRST_RETRY_MS;
    let furthest = 0;
    const onProgress = (progress: number): void => {
      // A line that drops now and then is still getting somewhere.
      if (progress > furthest) [furthest, retryMs] = [progress, FIRST_RETRY_MS];
      report({ status: "downloading", progress });
    };

    report({ status: "loading" });
    while (!signal.aborted) {
      try {
        const files = await install({
          ...installation,
          signal,
          onProgress,
        });
        report({ status: "loading" });
        const engine = await startEngine(files, installation, signal);
        const { exited } = engine;
        report({ status: "ready", endpoint: await whenLoaded(engine) });
        const readyAt = Date.now();
        if (!exited.aborted) await once(exited, "abort");
        if (Date.now() - readyAt > SOUND_RUN_MS) retryMs = FIRST_RETRY_MS;
        throw new Error(`The engine ended (${exited.reason}); restarting it.`);
      } catch (error) {
        report({ status: "unavailable", problem: reasonOf(error) });
        // Otherwise the same gigabytes would be fetched and thrown away for ever.
        if (error instanceof WrongChecksum) return;
      }
      await pause(retryMs, signal);
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    }
  };
}
