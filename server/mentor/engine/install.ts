import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdtemp, readdir, rename } from "node:fs/promises";
import { basename, dirname, join, resolve } from "node:path";
import { promisify } from "node:util";
import {
  download,
  pathOf,
  WrongChecksum,
} from "@/server/mentor/engine/download";
import type { Pin, Pins } from "@/server/mentor/engine/pins";
import { reasonOf } from "@/server/mentor/model/host";
import type { MentorSettings } from "@/server/mentor/settings";
import type { Environment } from "@/server/settings";
import { SetupError } from "@/server/setup-error";

export interface Installation {
  settings: MentorSettings;
  /** The engine's environment, which can tune it with llama.cpp's `LLAMA_ARG_*` variables. */
  env: Environment;
  folder: string;
  pins: Pins;
}

export interface EngineFiles {
  binary: string;
  model: string;
  /** The part of a vision model that reads images. */
  projector?: string;
}

interface Job extends Installation {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

const run = promisify(execFile);
const ENGINE_NAME = "llama-server";
const OTHER_SERVER =
  "or set MENTOR_URL to a llama.cpp, Ollama or vLLM server (docs/mentor.md).";
const ENGINE_ADVICE = `Install llama.cpp so that ${ENGINE_NAME} is on PATH or named by MENTOR_BIN, ${OTHER_SERVER}`;
const MODEL_ADVICE = `Set MENTOR_MODEL to a GGUF file, ${OTHER_SERVER}`;

async function fetchPin(
  { settings, folder, signal }: Job,
  pin: Pin,
  advice: string,
  onBytes: (bytes: number) => void,
): Promise<string> {
  if (!settings.MENTOR_DOWNLOAD && !existsSync(pathOf(pin, folder))) {
    throw new SetupError(`MENTOR_DOWNLOAD is off. ${advice}`);
  }
  return download(pin, folder, signal, onBytes).catch((error: unknown) => {
    const problem = `Could not download ${pin.url} (${reasonOf(error)})`;
    throw error instanceof WrongChecksum
      ? new WrongChecksum(
          `${problem}; restart the server to try again. ${advice}`,
        )
      : new SetupError(`${problem}; it will be tried again. ${advice}`);
  });
}

async function unpackEngine(archive: string): Promise<string> {
  const folder = join(dirname(archive), "engine");
  if (!existsSync(folder)) {
    const partial = await mkdtemp(`${folder}-`);
    await run("tar", ["-xf", archive, "-C", partial]);
    await rename(partial, folder);
  }
  const files = await readdir(folder, { recursive: true });
  const binary = files.find((file) => basename(file, ".exe") === ENGINE_NAME);
  return join(folder, binary ?? ENGINE_NAME);
}

async function findEngine(job: Job): Promise<string> {
  const { settings, pins, env } = job;
  const tried = (binary: string): Promise<string> =>
    run(binary, ["--version"], {
      env: env as NodeJS.ProcessEnv,
      timeout: 60_000,
    }).then(
      () => binary,
      (error: unknown) => {
        throw new SetupError(
          `${binary} does not run (${reasonOf(error).trim()}). ${ENGINE_ADVICE}`,
        );
      },
    );

  if (settings.MENTOR_BIN) return tried(settings.MENTOR_BIN);
  return tried(ENGINE_NAME).catch(async (notOnPath: unknown) => {
    if (!pins.engine) throw notOnPath;
    const archive = await fetchPin(job, pins.engine, ENGINE_ADVICE, () =>
      job.onProgress(0),
    );
    return tried(await unpackEngine(archive));
  });
}

function requireFile(setting: string, path: string): string {
  if (existsSync(path)) return resolve(path);
  throw new SetupError(`${setting} names no file: ${path}. ${MODEL_ADVICE}`);
}

async function projectorBeside(model: string): Promise<string | undefined> {
  const names = await readdir(dirname(model));
  const [name, another] = names.filter((file) => /mmproj.*\.gguf$/i.test(file));
  return name && !another ? join(dirname(model), name) : undefined;
}

async function findModel(job: Job): Promise<Omit<EngineFiles, "binary">> {
  const { MENTOR_MODEL, MENTOR_MMPROJ } = job.settings;
  if (MENTOR_MODEL) {
    const model = requireFile("MENTOR_MODEL", MENTOR_MODEL);
    const projector = MENTOR_MMPROJ
      ? requireFile("MENTOR_MMPROJ", MENTOR_MMPROJ)
      : await projectorBeside(model);
    return { model, projector };
  }
  const { model, projector } = job.pins;
  const total = model.bytes + projector.bytes;
  return {
    model: await fetchPin(job, model, MODEL_ADVICE, (bytes) =>
      job.onProgress(bytes / total),
    ),
    projector: await fetchPin(job, projector, MODEL_ADVICE, (bytes) =>
      job.onProgress((model.bytes + bytes) / total),
    ),
  };
}

/** Finds or fetches the files. The engine is tried first, so no model is fetched in vain. */
export async function install(job: Job): Promise<EngineFiles> {
  const binary = await findEngine(job);
  return { binary, ...(await findModel(job)) };
}
