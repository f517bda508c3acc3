import { Piscina } from "piscina";
import type { Feature } from "@/server/feature";
import { createTurns } from "@/server/files/turns";
import { implement } from "@/server/http/implement";
import {
  type Drawing,
  type Formula,
  formulaRoutes,
} from "@/shared/formulas/routes";

/** Enough to start the thread on a busy machine. One that takes longer is ended. */
const LIMIT_MS = 20_000;
const IDLE_MS = 30 * 60_000;

export function formulasFeature(): Feature {
  // MathJax has a thread of its own, so a long formula never holds up a streaming answer.
  const thread = new Piscina<Formula, Drawing | null>({
    filename: new URL("./formula-worker.js", import.meta.url).href,
    name: "typeset",
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
    execArgv: [],
  });
  // The next formula starts a new thread. Unheard, the old one's error would end the process.
  thread.on("error", () => {});
  const takeTurn = createTurns({
    running: 1,
    waitingPerAccount: 8,
    waitingAccounts: 500,
  });

  return {
    handlers: [
      implement(
        formulaRoutes.typeset,
        async ({ user, body }) => {
          const drawings = [];
          for (const formula of body.formulas) {
            const drawing = await takeTurn(user.id, () =>
              thread.run(formula, { signal: AbortSignal.timeout(LIMIT_MS) }),
            );
            drawings.push(drawing);
          }
          return { drawings };
        },
        { rate: { max: 300, minutes: 1 }, bodyBytes: 300_000 },
      ),
    ],
    stop: () => thread.destroy(),
  };
}
