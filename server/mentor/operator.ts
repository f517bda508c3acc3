import { randomBytes } from "node:crypto";
import { digest } from "@/server/digest";
import type { Context } from "@/server/feature";
import { bearerToken } from "@/server/http/access";
import { type Handler, implement } from "@/server/http/implement";
import { publishAccess, runOnData } from "@/server/local-access";
import { listReports } from "@/server/mentor/chat/reports";
import type { Settings } from "@/server/settings";
import { AppError } from "@/shared/api/error";
import { pathOf } from "@/shared/api/path";
import { type FiledReport, mentorRoutes } from "@/shared/mentor/routes";

const route = mentorRoutes.reports;

/** Lets `sorudas reports` ask the server that has the embedded database locked. */
export function operatorAccess(context: Context): {
  handler: Handler;
  publishKey(): Promise<void>;
} {
  const secret = randomBytes(32).toString("hex");
  return {
    handler: implement(route, ({ req, query }) => {
      if (digest(bearerToken(req)) !== digest(secret)) {
        throw new AppError(401, "operator_only", "Use `sorudas reports`.");
      }
      return listReports(context.db, query.limit);
    }),
    publishKey: () => publishAccess(context, "reports", secret),
  };
}

export function readReports(
  settings: Settings,
  limit: number,
): Promise<FiledReport[]> {
  return runOnData(settings, "reports", {
    direct: (db) => listReports(db, limit),
    async throughServer({ url, secret }) {
      const response = await fetch(url + pathOf(route, { query: { limit } }), {
        headers: { authorization: `Bearer ${secret}` },
      });
      return route.reply.parse(await response.json());
    },
  });
}
