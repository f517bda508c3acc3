import { AppError } from "@/shared/api/error";

const refusals = {
  file_missing: [400, "The form has no file in its `file` field."],
  file_unsupported: [415, "The file is neither a photo nor a PDF."],
  image_broken: [422, "The image is damaged."],
  image_too_large: [413, "The image is over 30 MB or 70 megapixels."],
  pdf_broken: [422, "The PDF is damaged."],
  pdf_locked: [422, "The PDF needs a password."],
  pdf_too_large: [413, "The PDF is over 15 MB."],
  pdf_too_many_pages: [413, "The PDF has more than 10 pages."],
  file_too_complex: [422, "The file takes too long to open."],
  storage_full: [413, "The account's storage is full."],
  files_busy: [503, "Too many files are waiting. Try again shortly."],
} as const;

export type FileErrorCode = keyof typeof refusals;

export function fileError(code: FileErrorCode, cause?: unknown): AppError {
  const [status, message] = refusals[code];
  return new AppError(status, code, message, { cause });
}
