import { files } from "@/drizzle/schema/files";
import { type Context, perServer } from "@/server/feature";
import { imageFile } from "@/server/files/new-file";
import {
  isFile,
  readFileContent,
  requireFile,
  saveFile,
} from "@/server/files/store";
import { createWorkers } from "@/server/files/workers";
import { straightPageId } from "@/server/pages/file-ids";
import { pageSettings } from "@/server/pages/settings";
import { readSettings } from "@/server/settings";
import { AppError } from "@/shared/api/error";
import type { PageFindings } from "@/shared/pages/findings";
import { matchHeadings } from "@/shared/pages/heading";
import type { PageReading } from "@/shared/pages/reading";
import type { ExamType } from "@/shared/syllabus/exam-type";

export const pageWorkers = perServer(({ env }) =>
  createWorkers(readSettings(pageSettings, env).PAGE_READERS),
);

async function examine(
  context: Context,
  userId: string,
  fileId: string,
): Promise<PageFindings> {
  const { db } = context;
  const { type } = await requireFile(db, userId, fileId);
  if (type !== "image") {
    throw new AppError(
      400,
      "invalid_input",
      "Turn the PDF's page into an image first.",
    );
  }
  const { straight, ...found } = await pageWorkers(context).run(
    userId,
    "examinePage",
    () => readFileContent(db, userId, fileId),
  );
  const findings: PageFindings = { ...found, straightened: null };
  if (straight) {
    const { id, width, height } = await saveFile(
      db,
      userId,
      straightPageId(fileId),
      imageFile(straight),
    );
    findings.straightened = { fileId: id, width, height, mesh: straight.mesh };
  }
  await db.update(files).set({ findings }).where(isFile(userId, fileId));
  return findings;
}

/** An image is examined once. A phone that lost the reply gets the stored findings. */
export async function readPage(
  context: Context,
  userId: string,
  { fileId, examType }: { fileId: string; examType?: ExamType },
): Promise<PageReading> {
  const [stored] = await context.db
    .select({ findings: files.findings })
    .from(files)
    .where(isFile(userId, fileId));
  const { headings, ...findings } =
    stored?.findings ?? (await examine(context, userId, fileId));
  return { ...findings, ...matchHeadings(headings, examType) };
}
