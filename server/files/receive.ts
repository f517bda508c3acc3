import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";

const FOLDER_PREFIX = "sorudas-upload-";
const ABANDONED_AFTER_MS = 3_600_000;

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
  const folder = await mkdtemp(join(tmpdir(), FOLDER_PREFIX));
  try {
    await readForm(req, res, folder);
    if (!req.file) throw fileError("file_missing");
    return await take(req.file.path, req.body);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** A crash leaves photos behind as they were sent, with their location. */
export async function removeAbandonedUploads(): Promise<void> {
  const names = await readdir(tmpdir());
  // A folder may be gone already, or belong to another user's server.
  await Promise.allSettled(
    names
      .filter((name) => name.startsWith(FOLDER_PREFIX))
      .map(async (name) => {
        const folder = join(tmpdir(), name);
        if (Date.now() - (await stat(folder)).mtimeMs > ABANDONED_AFTER_MS)
          await rm(folder, { recursive: true });
      }),
  );
}
