import type { Route } from "@/shared/api/route";
import { z } from "@/shared/zod";

const MB = 1024 * 1024;

export const fileLimits = {
  pdfBytes: 15 * MB,
  pdfPages: 10,
  imageBytes: 30 * MB,
  imagePixels: 70_000_000,
  /** Larger images are stored shrunk to this many pixels on their long side. */
  storedSide: 2400,
  /** Twice a heavy year of 15 pages and 25 crops a day. */
  accountBytes: 8192 * MB,
};

/** An id names a file within one account only. */
export const fileIdSchema = z.string().regex(/^[\w~-][\w.~-]{0,199}$/);

export const fileTypeSchema = z.enum(["image", "pdf"]);
export type FileType = z.infer<typeof fileTypeSchema>;

export const uploadedFileSchema = z.object({
  id: fileIdSchema,
  type: fileTypeSchema,
  /** 1 for an image. */
  pages: z.int().positive(),
});
export type UploadedFile = z.infer<typeof uploadedFileSchema>;

export const fileRoutes = {
  upload: {
    method: "POST",
    path: "/files",
    summary:
      "Store a photo or a PDF (field `file`); with the field `id`, a repeat is harmless",
    access: "student",
    consumes: "multipart/form-data",
    reply: uploadedFileSchema,
  },
  download: {
    method: "GET",
    path: "/files/:id",
    summary: "A stored file: an upright JPEG without metadata, or the PDF",
    access: "student",
    params: z.object({ id: fileIdSchema }),
    produces: "application/octet-stream",
  },
} satisfies Record<string, Route>;
