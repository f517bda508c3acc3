#!/usr/bin/env node
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import { grantCommand } from "@/server/billing/commands";
import { copyCommand } from "@/server/database/commands";
import { mentorCommands } from "@/server/mentor/commands";
import { exitWithError, stopOnSignal } from "@/server/process";

const manifest = createRequire(import.meta.url)("#manifest");

const settingsHelp = `
Settings are environment variables. The main ones:
  PORT, HOST    where to listen (3000, 127.0.0.1)
  PUBLIC_URL    the address that users open, for links in mail
  DATA_DIR      the embedded database's folder (.data)
  DATABASE_URL  a PostgreSQL database to use instead
  SMTP_URL      the mail server for password resets
  MENTOR_URL    a model server, ending in /v1; without it, a model is downloaded and run here
All of them are in docs/operating.md.`;

const program = new Command("sorudas")
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText("afterAll", settingsHelp);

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

for (const command of [grantCommand, copyCommand, ...mentorCommands])
  program.addCommand(command);

await program.parseAsync().catch(exitWithError);
