import type { Route } from "@/shared/api/route";
import { fileIdSchema, fileLimits } from "@/shared/files/routes";
import { pageImageSchema, pageReadingSchema } from "@/shared/pages/reading";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { z } from "@/shared/zod";

export const pageRoutes = {
  fromPdf: {
    method: "POST",
    path: "/pages/from-pdf",
    summary:
      "Store one page of an uploaded PDF as an image; a repeat is harmless",
    access: "student",
    body: z.object({
      fileId: fileIdSchema,
      /** Counted from 1. */
      page: z.int().min(1).max(fileLimits.pdfPages),
    }),
    reply: pageImageSchema,
  },
  read: {
    method: "POST",
    path: "/pages/read",
    summary:
      "Find the questions on a stored image; a repeat gives the same answer",
    access: "student",
    body: z.object({
      fileId: fileIdSchema,
      /** The syllabus in which to look for the heading. */
      examType: examTypeSchema.optional(),
    }),
    reply: pageReadingSchema,
  },
} satisfies Record<string, Route>;
