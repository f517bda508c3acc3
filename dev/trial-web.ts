import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { filesUnder } from "@/scripts/build/files";
import { buildWeb } from "@/scripts/build/web";

const outDir = ".cache/trial-web";
const stamp = join(outDir, ".sources");

const sourceFolders = [
  "app",
  "assets",
  "components",
  "constants",
  "dev/app",
  "dev/store",
  "hooks",
  "lib",
  "locales",
  "public",
  "scripts",
  "shared",
];
const sourceFiles = [
  "app.json",
  "babel.config.cjs",
  "global.css",
  "index.ts",
  "metro.config.cjs",
  "package-lock.json",
  "tailwind.config.ts",
];

function fingerprint(): string {
  const hash = createHash("sha256");
  for (const file of [
    ...sourceFiles,
    ...sourceFolders.filter(existsSync).flatMap(filesUnder),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** The web app with the sandbox store, built again only when its sources have changed. */
export async function trialWebRoot(): Promise<string> {
  const sources = fingerprint();
  if (!existsSync(stamp) || readFileSync(stamp, "utf8") !== sources) {
    console.log("Building the web app. The first time takes about a minute…");
    await buildWeb({ outDir, standIns: ["store"] });
    writeFileSync(stamp, sources);
  }
  return resolve(outDir);
}
