import { readFile } from "node:fs/promises";
import { openPhoto, toJpeg } from "@/server/files/image";
import { imageFile, type NewFile } from "@/server/files/new-file";
import { withPdf } from "@/server/files/pdf";
import { sniffType } from "@/server/files/sniff";
import { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";

async function preparePhoto(bytes: Buffer): Promise<NewFile> {
  try {
    return imageFile(await toJpeg(await openPhoto(bytes)));
  } catch (error) {
    throw error instanceof AppError ? error : fileError("image_broken", error);
  }
}

async function preparePdf(content: Buffer): Promise<NewFile> {
  if (content.length > fileLimits.pdfBytes) throw fileError("pdf_too_large");
  return withPdf(content, ({ pages, withPage }) => {
    if (pages > fileLimits.pdfPages) throw fileError("pdf_too_many_pages");
    // A page that cannot be opened is reported now, not when the student turns to it.
    for (let page = 1; page <= pages; page++) withPage(page, () => {});
    return { type: "pdf", pages, width: 0, height: 0, content };
  });
}

/** Checks an upload and puts it in the form in which it is stored. */
export async function prepareUpload(path: string): Promise<NewFile> {
  const bytes = await readFile(path);
  const type = sniffType(bytes);
  if (!type) throw fileError("file_unsupported");
  return type === "pdf" ? preparePdf(bytes) : preparePhoto(bytes);
}
