// The backend of `npm run dev`. Metro serves the app from another port, hence CORS.
import cors from "cors";
import { consoleLog } from "@/dev/console-log";
import { mailboxRoutes } from "@/dev/mail/handlers";
import { startWithStandIns } from "@/dev/stand-in-server";
import { exitWithError, stopOnSignal } from "@/server/process";

const metro = new URL(process.env.PUBLIC_URL ?? "");
const { url, stop } = await startWithStandIns({
  env: process.env,
  logTo: consoleLog,
  middleware: [
    cors({
      origin: [
        metro.origin,
        `http://localhost:${metro.port}`,
        `http://127.0.0.1:${metro.port}`,
      ],
    }),
  ],
}).catch(exitWithError);

stopOnSignal(stop);
console.log(`Backend at ${url}, mail at ${url}${mailboxRoutes.page.path}`);
