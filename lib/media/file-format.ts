import type { AppError } from "@/shared/api/error";
import { fileError } from "@/shared/files/errors";
import { fileLimits } from "@/shared/files/routes";

/** A PDF's header may stand anywhere in its first kilobyte. */
export const HEAD_BYTES = 1024;

const signatures = [
  ["jpeg", /^\xff\xd8\xff/],
  ["heic", /^[^]{4}ftyp(hei|hev|mif1|msf1)/],
  ["graphic", /^(\x89PNG|GIF8|RIFF[^]{4}WEBP|[^]{4}ftypavi)/],
  ["pdf", /%PDF-/],
] as const;

/** A `graphic` may be transparent. */
export type FileFormat = (typeof signatures)[number][0] | "unknown";

/** Goes by a file's first bytes, since names and declared types are often wrong. */
export function formatOf(head: Uint8Array): FileFormat {
  const text = String.fromCharCode(...head);
  return signatures.find(([, start]) => start.test(text))?.[0] ?? "unknown";
}

/** Why a file would not open as a photo. */
export function photoFailure(format: FileFormat, cause: unknown): AppError {
  const isImage = format !== "unknown" && format !== "pdf";
  return fileError(isImage ? "image_broken" : "file_unsupported", cause);
}

/** Refuses what can be told without an upload. */
export function checkPdf(format: FileFormat, size: number): void {
  if (size > fileLimits.pdfBytes) throw fileError("pdf_too_large");
  if (format !== "pdf") throw fileError("pdf_broken");
}
