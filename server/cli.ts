#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import manifest from "@/package.json" with { type: "json" };
import { mentorCommands } from "@/server/mentor/commands";
import { exitWithError, stopOnSignal } from "@/server/process";

const program = new Command("sorudas")
  .description(manifest.description)
  .version(manifest.version);

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => {
    const { startServer } = await import("@/server/server");
    const { url, context, stop } = await startServer({
      env: process.env,
      webRoot: fileURLToPath(new URL("../web", import.meta.url)),
    });
    stopOnSignal(stop);
    context.log.info({ url }, "listening");
  });

for (const command of mentorCommands) program.addCommand(command);

await program.parseAsync().catch(exitWithError);
