import type { Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { RateLimited } from "@/server/limits/rate";
import { createThreads } from "@/server/threads";
import { AppError } from "@/shared/api/error";
import { type Drawing, formulaRoutes } from "@/shared/formulas/routes";

export function formulasFeature(): Feature {
  // MathJax has a thread of its own, so a long formula never holds up a streaming answer.
  const thread = createThreads({
    worker: new URL("./formula-worker.js", import.meta.url),
    count: 1,
    idleMs: 30 * 60_000,
    // Enough to start the thread on a busy machine.
    jobLimitMs: 20_000,
    tooSlow: () => new AppError(503, "timeout", "A formula took too long."),
    waitingPerStudent: 8,
    waitingInAll: 1000,
    busy: () => new RateLimited(5),
  });

  return {
    handlers: [
      implement(
        formulaRoutes.typeset,
        async ({ user, body }) => {
          const drawings: (Drawing | null)[] = [];
          for (const formula of body.formulas)
            drawings.push(await thread.run(user.id, () => formula));
          return { drawings };
        },
        { rate: { max: 300, minutes: 1 }, bodyBytes: 300_000 },
      ),
    ],
    close: thread.stop,
  };
}
