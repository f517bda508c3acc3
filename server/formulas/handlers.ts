import { setImmediate as nextTurn } from "node:timers/promises";
import type { Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { formulaRoutes } from "@/shared/formulas/routes";

export function formulasFeature(): Feature {
  return {
    handlers: [
      implement(
        formulaRoutes.typeset,
        async ({ body }) => {
          const { typeset } = await import("@/server/formulas/typeset");
          const drawings = [];
          for (const formula of body.formulas) {
            drawings.push(await typeset(formula));
            await nextTurn();
          }
          return { drawings };
        },
        { rate: { max: 300, minutes: 1 }, bodyBytes: 300_000 },
      ),
    ],
  };
}
