import { type ChildProcess, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { freePort } from "@/server/free-port";
import type { EngineFiles, Installation } from "@/server/mentor/engine/install";
import type { Address } from "@/server/mentor/model/endpoint";

export interface Engine {
  address: Address;
  /** Fires when the process has ended, with how it did as the reason. */
  exited: AbortSignal;
  /** The errors that it has printed lately. */
  complaints(): string;
}

const DEFAULT_SLOTS = 2;
const DEFAULT_CONTEXT_TOKENS = 16_384;
const KEPT_OUTPUT_LENGTH = 4000;

/**
 * A server that is killed outright runs no exit handler, and the engine would keep its gigabytes.
 * So a small process holds a pipe from us, and ends the engine when that pipe closes.
 */
function endWithThisProcess(engine: ChildProcess): void {
  if (!engine.pid) return;
  const script = `process.stdin.resume().on("close", () => process.kill(${engine.pid}, "SIGKILL"))`;
  const watcher = spawn(process.execPath, ["--eval", script], {
    stdio: ["pipe", "ignore", "ignore"],
    // Outside our process group, so that it outlives a signal to the whole group.
    detached: true,
    windowsHide: true,
  });
  watcher.on("error", () => engine.kill("SIGKILL"));
  engine.on("exit", () => watcher.kill("SIGKILL"));
}

/** Starts llama.cpp's server on loopback, behind a key of its own. The signal ends it. */
export async function startEngine(
  { binary, model, projector }: EngineFiles,
  { settings, env }: Installation,
  signal: AbortSignal,
): Promise<Engine> {
  const port = await freePort();
  const apiKey = randomBytes(24).toString("hex");
  const slots = settings.MENTOR_SLOTS ?? DEFAULT_SLOTS;
  const options = {
    "--model": model,
    ...(projector && { "--mmproj": projector, "--image-max-tokens": 1120 }),
    "--host": "127.0.0.1",
    "--port": port,
    // The engine divides its context between the slots.
    "--ctx-size": slots * (settings.MENTOR_CONTEXT ?? DEFAULT_CONTEXT_TOKENS),
    "--parallel": slots,
    "--reasoning": "off",
  };
  const child = spawn(
    binary,
    [
      ...Object.entries(options).flat(),
      "--jinja",
      "--no-webui",
      "--no-slots",
    ].map(String),
    {
      env: {
        LLAMA_ARG_CACHE_RAM: "1024",
        ...(env as NodeJS.ProcessEnv),
        LLAMA_API_KEY: apiKey,
      },
      stdio: ["ignore", "ignore", "pipe"],
      signal,
      // It keeps nothing on disk, and a polite stop waits for the prompt that it is reading.
      killSignal: "SIGKILL",
    },
  );
  endWithThisProcess(child);

  let output = "";
  const keep = (text: string): void => {
    output = (output + text).slice(-KEPT_OUTPUT_LENGTH);
  };
  const exit = new AbortController();
  child.stderr.setEncoding("utf8").on("data", keep);
  child.on("error", (error) => keep(`\nerror: ${error.message}`));
  child.on("close", (code, killer) => exit.abort(killer ?? `code ${code}`));
  return {
    address: { url: `http://127.0.0.1:${port}/v1`, apiKey },
    exited: exit.signal,
    complaints: () =>
      output
        .match(/(error|failed).*/gi)
        ?.slice(-3)
        .join("; ") ?? "",
  };
}
