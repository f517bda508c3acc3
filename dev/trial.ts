import { consoleLog } from "@/dev/console-log";
import { mailboxRoutes } from "@/dev/mail/handlers";
import { refuseOtherHosts, refuseProduction } from "@/dev/refuse-production";
import { startWithStandIns } from "@/dev/stand-in-server";
import { trialWebRoot } from "@/dev/trial-web";
import { exitWithError, stopOnSignal } from "@/server/process";
import {
  readSettings,
  settingsSchema,
  type Environment,
} from "@/server/settings";

async function startTrial(env: Environment): Promise<void> {
  refuseProduction(env);
  refuseOtherHosts(env);
  const { DATA_DIR, DATABASE_URL } = readSettings(settingsSchema, env);
  const webRoot = await trialWebRoot();

  console.log("Opening the database…");
  const { url, stop } = await startWithStandIns({
    env,
    webRoot,
    logTo: consoleLog,
  });
  stopOnSignal(stop);
  console.log(`
Sorudaş is running at ${url}

  Sign up with any address. Premium costs nothing here: buy it on the Paywall.
  Mail arrives at ${url}${mailboxRoutes.page.path}
  Data is kept in ${DATABASE_URL ? "the database at DATABASE_URL" : DATA_DIR}. Stop with Ctrl-C.
`);
}

await startTrial(process.env).catch(exitWithError);
