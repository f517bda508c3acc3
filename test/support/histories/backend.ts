import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import type { FileSource } from "@/lib/files/types";
import type { Device } from "@/lib/sync/account";
import type { Database } from "@/server/database/database";
import { pullRecords } from "@/server/sync/pull";
import { pushRecords } from "@/server/sync/push";
import { AppError } from "@/shared/api/error";
import { syncRoutes } from "@/shared/sync/routes";

export interface Backend {
  /** The true time, which the history moves. */
  now: number;
  transport: Device["transport"];
  removeAccount(): Promise<unknown>;
}

/** The server's sync code and database for one new account, without HTTP. Files' bytes are kept in memory. */
export async function openBackend(db: Database): Promise<Backend> {
  const id = randomUUID();
  await db
    .insert(users)
    .values({ id, email: `${id}@example.com`, passwordHash: "" });
  const contents = new Map<string, FileSource>();

  const backend: Backend = {
    now: Date.UTC(2027, 0, 4),
    removeAccount: () => db.delete(users).where(eq(users.id, id)),
    transport: {
      push(records) {
        const body = syncRoutes.push.body.parse(
          JSON.parse(JSON.stringify({ records })),
        );
        return pushRecords(db, id, backend.now, () => body.records);
      },
      pull: (query) => pullRecords(db, id, query, backend.now),
      async upload(fileId, source) {
        contents.set(fileId, source);
        return { id: fileId, type: "image", pages: 1 };
      },
      async download(fileId) {
        const source = contents.get(fileId);
        if (!source) throw new AppError(404, "not_found", `No file ${fileId}`);
        return source;
      },
    },
  };
  return backend;
}
