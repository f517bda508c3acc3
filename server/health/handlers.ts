import { sql } from "drizzle-orm";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { AppError } from "@/shared/api/error";
import { healthRoutes } from "@/shared/health/routes";

export function healthFeature({ db }: Context, features: Feature[]): Feature {
  return {
    handlers: [
      implement(healthRoutes.health, async () => {
        await db.execute(sql`select 1`).catch((cause) => {
          throw new AppError(
            503,
            "database_unavailable",
            "The database does not answer.",
            { cause },
          );
        });
        const reports = await Promise.all(
          features.map((feature) => feature.health?.()),
        );
        return Object.assign({ status: "ok" }, ...reports);
      }),
    ],
  };
}
