import { execSync } from "node:child_process";
import { existsSync } from "node:fs";
import { chromium, type LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function onPath(name: string): string | null {
  return which.sync(name, { nothrow: true });
}

function findChromium(): string | undefined {
  return [
    process.env.CHROMIUM_PATH,
    ...NAMES.map(onPath),
    chromium.executablePath(),
  ].find((path): path is string => !!path && existsSync(path));
}

/** Gets the system's package where that needs no password, and Playwright's build otherwise. */
export function ensureChromium(): void {
  if (findChromium()) return;
  console.log("Installing Chromium…");
  const canUseApt = process.getuid?.() === 0 && onPath("apt-get");
  execSync(
    canUseApt
      ? "apt-get update && apt-get install -y chromium"
      : "npx playwright install chromium",
    { stdio: "inherit" },
  );
}

export function chromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ["--disable-quic"] };
}
