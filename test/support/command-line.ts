import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { bundleServer } from "@/scripts/build/server";
import type { Environment } from "@/server/settings";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Its log, without the line for each request. */
  logs: { level: number; msg: string }[];
  /** Gives the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

export interface CommandLine {
  /** Scratch space, removed with the build. */
  folder: string;
  run(
    args: string[],
    env?: Environment,
  ): Promise<{ code: number; stdout: string; stderr: string }>;
  serve(env: Environment): Promise<ServerProcess>;
  remove(): Promise<void>;
}

/** Builds the production server bundle, to run as an operator would. */
export async function buildCommandLine(): Promise<CommandLine> {
  await mkdir(".cache", { recursive: true });
  const folder = await mkdtemp(resolve(".cache/command-line-"));
  await bundleServer(join(folder, "server"));
  const running = new Set<ServerProcess["kill"]>();

  function start(args: string[], env: Environment = {}) {
    const settings = {
      PORT: "0",
      DATA_DIR: join(folder, "data"),
      MENTOR_DOWNLOAD: "off",
      ...env,
    };
    const child = spawn(
      process.execPath,
      [join(folder, "server/cli.js"), ...args],
      {
        env: { NODE_ENV: "production", ...settings },
      },
    );
    const exited = once(child, "close").then(([code]) => {
      running.delete(kill);
      return code;
    });
    function kill(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      return exited;
    }
    running.add(kill);
    return { child, exited, kill, stderr: text(child.stderr) };
  }

  return {
    folder,
    async run(args, env) {
      const { child, exited, stderr } = start(args, env);
      return {
        stdout: await text(child.stdout),
        stderr: await stderr,
        code: await exited,
      };
    },
    serve(env) {
      const { child, exited, kill, stderr } = start(["serve"], env);
      const logs: ServerProcess["logs"] = [];
      return new Promise((resolve, reject) => {
        createInterface(child.stdout).on("line", (line) => {
          if (line.endsWith('"msg":"request"}')) return;
          const entry = JSON.parse(line);
          logs.push(entry);
          if (entry.msg === "listening")
            resolve({ url: entry.url, pid: entry.pid, logs, kill });
        });
        exited.then(async () => reject(new Error(await stderr)));
      });
    },
    async remove() {
      await Promise.all([...running].map((kill) => kill("SIGKILL")));
      await rm(folder, { recursive: true, force: true });
    },
  };
}
