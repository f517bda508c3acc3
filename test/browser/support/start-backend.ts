import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { createSampleAccounts } from "@/dev/samples/accounts";
import { exportWeb } from "@/scripts/export-web";

export default async function startBackend() {
  const outDir = ".cache/web-test";
  if (!process.env.REUSE_WEB_BUILD)
    await exportWeb({ outDir, standIns: ["store", "reminders"] });

  return serveWebBuild(outDir);
}

/** A web build on the real backend, with a scripted model server behind it. Gives the way to stop both. */
export async function serveWebBuild(outDir: string) {
  const model = await startScriptedModel({});
  process.env.MENTOR_URL = model.url;
  process.env.MEMBERSHIP_SECRET = `whsec_${randomBytes(32).toString("base64")}`;

  const server = spawn(
    process.execPath,
    ["--import", "tsx", "dev/serve.ts", outDir],
    {
      env: { ...process.env, DATABASE_URL: undefined, PORT: "0" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exited = once(server, "exit");
  process.env.PLAYWRIGHT_TEST_BASE_URL = await new Promise(
    (resolve, reject) => {
      void exited.then(() => reject(new Error("The backend did not start.")));
      createInterface(server.stdout).on("line", (line) => {
        const url = line.match(/^Listening on (.+)/)?.[1];
        if (url) resolve(url);
        else console.log(line);
      });
    },
  );

  await createSampleAccounts(process.env.PLAYWRIGHT_TEST_BASE_URL!, new Date());

  return async () => {
    server.kill();
    await exited;
    await model.close();
  };
}
