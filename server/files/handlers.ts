import { randomUUID } from "node:crypto";
import type { Response } from "express";
import { z } from "zod";
import { DISK_RESERVE_BYTES, freeBytes } from "@/server/disk";
import type { Context, Feature } from "@/server/feature";
import { removeAbandonedUploads, withUpload } from "@/server/files/receive";
import {
  findFile,
  readFileContent,
  saveFile,
  type StoredFile,
} from "@/server/files/store";
import { sweepFiles } from "@/server/files/sweep";
import { fileWorkers } from "@/server/files/workers";
import { implement } from "@/server/http/implement";
import { parseInput } from "@/server/http/router";
import { fileError } from "@/shared/files/errors";
import {
  fileIdSchema,
  fileRoutes,
  type FileType,
  uploadedFileSchema,
} from "@/shared/files/routes";

const formSchema = z.object({ id: fileIdSchema.default(randomUUID) });

/** A month offline, at 15 pages and 25 crops a day, still goes up in one sitting. */
const uploadRate = { max: 2000, minutes: 60 };

/** Three times a whole year of that. */
const downloadRate = { max: 45_000, minutes: 60 };

/** Devices keep a file that is put off, and send it again. Records still sync meanwhile. */
async function requireDiskRoom({ settings, log }: Context): Promise<void> {
  if (settings.DATABASE_URL) return;
  if ((await freeBytes(settings.DATA_DIR)) >= DISK_RESERVE_BYTES) return;
  log.error("DATA_DIR's disk is nearly full, so uploads are put off");
  throw fileError("files_busy");
}

async function storeUpload(
  context: Context,
  userId: string,
  id: string,
  path: string,
): Promise<StoredFile> {
  const earlier = await findFile(context.db, userId, id);
  if (earlier) return earlier;
  await requireDiskRoom(context);
  const file = await fileWorkers(context).run(
    userId,
    "prepareUpload",
    () => path,
  );
  return saveFile(context.db, userId, id, file);
}

function sendInert(res: Response, type: FileType, content: Buffer): void {
  res
    .attachment(type === "pdf" ? "file.pdf" : "file.jpg")
    .set({
      "Cache-Control": "no-store",
      "Content-Security-Policy": "default-src 'none'; sandbox",
      "X-Content-Type-Options": "nosniff",
    })
    .send(content);
}

export function filesFeature(context: Context): Feature {
  return {
    handlers: [
      implement(
        fileRoutes.upload,
        ({ user, req, res }) =>
          withUpload(req, res, async (path, fields) => {
            const { id } = parseInput(formSchema, fields);
            return uploadedFileSchema.parse(
              await storeUpload(context, user.id, id, path),
            );
          }),
        { rate: uploadRate },
      ),
      implement(
        fileRoutes.download,
        async ({ user, params, res }) => {
          const { type, content } = await readFileContent(
            context.db,
            user.id,
            params.id,
          );
          sendInert(res, type, content);
        },
        { localRate: downloadRate },
      ),
    ],
    async sweep(now) {
      await removeAbandonedUploads();
      await sweepFiles(context.db, now);
    },
    close: () => fileWorkers(context).stop(),
  };
}
