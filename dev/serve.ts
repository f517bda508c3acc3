// The backend that browser tests run against: `tsx dev/serve.ts [web export folder]`.
import { startInMemory } from "@/dev/memory-server";
import { exitWithError, stopOnSignal } from "@/server/process";

const server = await startInMemory({
  env: { LOG_LEVEL: "warn", ...process.env },
  webRoot: process.argv[2],
}).catch(exitWithError);

stopOnSignal(server.stop);
console.log(`Listening on ${server.url}`);
