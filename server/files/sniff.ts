import type { FileType } from "@/shared/files/routes";

/** JPEG, PNG, GIF, WebP, and HEIC or AVIF. Sharp would also open SVG, which is a program. */
const photoStart =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avif))/s;

/** What a file is by its first bytes; its name and declared type are often wrong. */
export function sniffType(bytes: Buffer): FileType | null {
  const start = bytes.toString("latin1", 0, 1024);
  if (photoStart.test(start)) return "image";
  return start.includes("%PDF-") ? "pdf" : null;
}
