import { randomBytes } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { digest } from "@/server/digest";
import type { Context } from "@/server/feature";
import { type Handler, implement } from "@/server/http/implement";
import { listReports } from "@/server/mentor/chat/reports";
import { AppError } from "@/shared/api/error";
import { type FiledReport, mentorRoutes } from "@/shared/mentor/routes";

const route = mentorRoutes.reports;
const KEY_FILE = "reports-key.json";

/**
 * A server locks the embedded database, so `sorudas reports` asks that server instead.
 * Only someone who can read DATA_DIR has the key.
 */
export function operatorAccess({ db, settings, localUrl }: Context): {
  handler: Handler;
  publishKey(): Promise<void>;
} {
  const authorization = `Bearer ${randomBytes(32).toString("hex")}`;
  return {
    handler: implement(route, ({ req, query }) => {
      if (digest(req.headers.authorization ?? "") !== digest(authorization)) {
        throw new AppError(401, "operator_only", "Use `sorudas reports`.");
      }
      return listReports(db, query.limit);
    }),
    async publishKey() {
      if (settings.DATABASE_URL) return;
      await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
      await writeFile(
        join(settings.DATA_DIR, KEY_FILE),
        JSON.stringify({ url: localUrl(), authorization }),
        { mode: 0o600 },
      );
    },
  };
}

export async function fetchReports(
  dataDir: string,
  limit: number,
): Promise<FiledReport[]> {
  const { url, authorization } = JSON.parse(
    await readFile(join(dataDir, KEY_FILE), "utf8"),
  );
  const response = await fetch(`${url}${route.path}?limit=${limit}`, {
    headers: { authorization },
  });
  const reply = await response.json();
  if (response.ok) return reply;
  throw new AppError(response.status, reply.error.code, reply.error.message);
}
