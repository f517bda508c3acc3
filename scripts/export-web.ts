import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export interface WebExport {
  /** Expo requires a folder inside the project. */
  outDir: string;
  /** Services to replace with their stand-ins; see `metro.config.cjs`. */
  standIns?: string[];
}

export async function exportWeb({
  outDir,
  standIns = [],
}: WebExport): Promise<void> {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = spawn(
    process.execPath,
    [expo, "export", "--platform", "web", "--output-dir", outDir],
    {
      cwd: path.join(import.meta.dirname, ".."),
      stdio: "inherit",
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: "",
        SORUDAS_STAND_INS: standIns.join(","),
      },
    },
  );
  const [code] = await once(child, "exit");
  if (code !== 0) throw new Error("The web app could not be built.");
}
