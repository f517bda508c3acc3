import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { program } from "commander";
import { stopOnSignal } from "@/server/process";
import type { Environment } from "@/server/settings";

const { lan, metroPort } = program
  .name("npm run dev --")
  .option(
    "--lan",
    "let phones on this network in; anyone there can then read the mailbox",
  )
  .option("--metro-port <port>", "where Metro listens", "8081")
  .parse()
  .opts<{ lan?: true; metroPort: string }>();

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  return found?.address ?? program.error("This machine is on no network.");
}

function run(
  tool: string,
  args: string[],
  env: Environment,
  stdin: "inherit" | "ignore",
): ChildProcess {
  return spawn(
    process.execPath,
    [createRequire(import.meta.url).resolve(tool), ...args],
    {
      stdio: [stdin, "inherit", "inherit"],
      env: { ...process.env, ...env },
    },
  );
}

const host = lan ? lanAddress() : "127.0.0.1";
const port = process.env.PORT || "3000";

const children = [
  run(
    "tsx/cli",
    ["watch", "--clear-screen=false", "dev/backend.ts"],
    {
      HOST: host,
      PORT: port,
      PUBLIC_URL: `http://${lan ? host : "localhost"}:${metroPort}`,
    },
    "ignore",
  ),
  run(
    "expo/bin/cli",
    ["start", lan ? "--lan" : "--localhost", "--port", metroPort],
    {
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
      SORUDAS_STAND_INS: process.env.SORUDAS_STAND_INS ?? "store",
    },
    "inherit",
  ),
];
const exits = children.map((child) => once(child, "exit"));

async function stopBoth(): Promise<void> {
  for (const child of children) child.kill();
  await Promise.all(exits);
}

stopOnSignal(stopBoth);
const [code] = await Promise.race(exits);
await stopBoth();
process.exitCode = code ?? 1;
