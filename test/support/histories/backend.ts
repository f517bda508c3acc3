import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import type { Device } from "@/lib/sync/account";
import type { Database } from "@/server/database/database";
import { imageFile } from "@/server/files/new-file";
import { readFileContent, saveFile } from "@/server/files/store";
import { pullRecords } from "@/server/sync/pull";
import { pushRecords } from "@/server/sync/push";
import { syncRoutes } from "@/shared/sync/routes";
import { bytesOf } from "@/test/support/device";

export interface Backend {
  /** The true time, which the history moves. */
  now: number;
  transport: Device["transport"];
  removeAccount(): Promise<unknown>;
}

/** The server's sync code and database for one new account, without HTTP and image decoding. */
export async function openBackend(db: Database): Promise<Backend> {
  const id = randomUUID();
  await db
    .insert(users)
    .values({ id, email: `${id}@example.com`, passwordHash: "" });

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
      upload: (fileId, source) =>
        saveFile(
          db,
          id,
          fileId,
          imageFile({
            jpeg: Buffer.from(bytesOf(source)),
            width: 1,
            height: 1,
          }),
        ),
      async download(fileId) {
        const { content } = await readFileContent(db, id, fileId);
        return { bytes: content, type: "image/jpeg" };
      },
    },
  };
  return backend;
}
