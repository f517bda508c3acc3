import { spawn } from "node:child_process";
import { once } from "node:events";
import { exitWithError } from "@/server/process";
import { startPostgres } from "@/test/support/postgres-cluster";

const cluster = await startPostgres().catch(exitWithError);
const chosen = process.argv.length > 2 ? process.argv.slice(2) : ["test/api"];
const vitest = spawn("vitest", ["run", ...chosen], {
  stdio: "inherit",
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
for (const signal of ["SIGINT", "SIGTERM"] as const)
  process.on(signal, () => vitest.kill(signal));

const [code] = await once(vitest, "exit").finally(cluster.remove);
process.exitCode = code ?? 1;
