import { consoleLog } from "@/dev/console-log";
import { startInMemory } from "@/dev/memory-server";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { refuseOtherHosts, refuseProduction } from "@/dev/refuse-production";
import {
  createSampleAccounts,
  sampleAccounts,
  samplePassword,
} from "@/dev/samples/accounts";
import { trialWebRoot } from "@/dev/trial-web";
import { exitWithError, stopOnSignal } from "@/server/process";
import type { Environment } from "@/server/settings";

async function startDemo(env: Environment): Promise<void> {
  refuseProduction(env);
  refuseOtherHosts(env);
  const webRoot = await trialWebRoot();
  const model = await startScriptedModel({ wordDelayMs: 30 });
  const { url, stop } = await startInMemory({
    env: {
      HOST: env.HOST,
      PORT: env.PORT,
      MENTOR_URL: model.url,
      LOG_LEVEL: "warn",
    },
    webRoot,
    logTo: consoleLog,
  });
  stopOnSignal(stop);

  console.log("Creating the sample accounts…");
  await createSampleAccounts(url, new Date());
  console.log(`\nThe Sorudaş demo is running at ${url}\n`);
  for (const [email, who] of Object.entries(sampleAccounts))
    console.log(`  ${email.padEnd(18)}${who}`);
  console.log(
    `\n  The password is ${samplePassword}. The mentor's answers are canned, and nothing is kept.\n`,
  );
}

await startDemo(process.env).catch(exitWithError);
