import { spawnSync } from "node:child_process";
import { ensureChromium } from "@/dev/chromium";

const suites = {
  "Rules and API": "vitest run",
  "Phone code, as iOS and Android": "jest",
  "The web app in Chromium": "playwright test",
};

ensureChromium();
const failed = Object.entries(suites).filter(([name, command]) => {
  console.log(`\n▸ ${name}`);
  return (
    spawnSync(`npx ${command}`, { shell: true, stdio: "inherit" }).status !== 0
  );
});
for (const [name] of failed) console.error(`Failed: ${name}`);
process.exitCode = failed.length > 0 ? 1 : 0;
