// The backend that browser tests run against: `tsx dev/serve.ts [web export folder]`.
// It takes the usual settings, and keeps its data in memory unless DATABASE_URL is set.
import { openMemoryDatabase } from "@/dev/memory-database";
import { startWithStandIns } from "@/dev/stand-in-server";
import { exitWithError, stopOnSignal } from "@/server/process";

const server = await startWithStandIns({
  env: { LOG_LEVEL: "warn", MENTOR_DOWNLOAD: "off", ...process.env },
  webRoot: process.argv[2],
  database: process.env.DATABASE_URL ? undefined : await openMemoryDatabase(),
}).catch(exitWithError);

stopOnSignal(server.stop);
console.log(`Listening on ${server.url}`);
