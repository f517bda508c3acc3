import type { Context } from "@/server/feature";
import { imageFile } from "@/server/files/new-file";
import {
  findFile,
  readFileContent,
  requireFile,
  requirePage,
  saveFile,
  type StoredFile,
} from "@/server/files/store";
import { fileWorkers } from "@/server/files/workers";
import { pdfPageId } from "@/server/pages/file-ids";
import { AppError } from "@/shared/api/error";
import type { PageImage } from "@/shared/pages/reading";

interface PageOfPdf {
  fileId: string;
  page: number;
}

async function storePage(
  context: Context,
  userId: string,
  { fileId, page }: PageOfPdf,
): Promise<StoredFile> {
  const { db } = context;
  const pdf = await requireFile(db, userId, fileId);
  if (pdf.type !== "pdf") {
    throw new AppError(400, "invalid_input", "The file is not a PDF.");
  }
  requirePage(pdf, page);
  const { words, ...image } = await fileWorkers(context).run(
    userId,
    "renderPdfPage",
    async () => ({ ...(await readFileContent(db, userId, fileId)), page }),
  );
  return saveFile(db, userId, pdfPageId(fileId, page), {
    ...imageFile(image),
    words,
  });
}

/** The image keeps the page's text layer, so that reading it later does not need the PDF. */
export async function pageFromPdf(
  context: Context,
  userId: string,
  source: PageOfPdf,
): Promise<PageImage> {
  const fileId = pdfPageId(source.fileId, source.page);
  const { width, height } =
    (await findFile(context.db, userId, fileId)) ??
    (await storePage(context, userId, source));
  return { fileId, width, height };
}
