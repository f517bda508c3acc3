import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";

async function readForm(
  req: Request,
  res: Response,
  dest: string,
): Promise<void> {
  let claimsPdf = false;
  const form = multer({
    dest,
    limits: {
      fileSize: fileLimits.imageBytes,
      files: 1,
      fields: 4,
      fieldSize: 1024,
    },
    fileFilter(_req, { mimetype, originalname }, accept) {
      claimsPdf =
        mimetype === "application/pdf" || /\.pdf$/i.test(originalname);
      accept(null, true);
    },
  });
  try {
    await promisify(form.single("file"))(req, res);
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (syscall) throw error;
    if (code === "LIMIT_UNEXPECTED_FILE") throw fileError("file_missing");
    if (code === "LIMIT_FILE_SIZE") {
      throw fileError(claimsPdf ? "pdf_too_large" : "image_too_large");
    }
    throw new AppError(
      400,
      "invalid_input",
      "The multipart form is malformed.",
    );
  }
}

/** Keeps the form's file on disk while `take` runs, so that slow uploads hold no memory. */
export async function withUpload<Result>(
  req: Request,
  res: Response,
  take: (path: string, fields: unknown) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), "sorudas-upload-"));
  try {
    await readForm(req, res, folder);
    if (!req.file) throw fileError("file_missing");
    return await take(req.file.path, req.body);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
