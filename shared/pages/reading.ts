import { fileIdSchema } from "@/shared/files/routes";
import { boxSchema } from "@/shared/geometry/box";
import { z } from "@/shared/zod";

/** The mesh has this many cells along each side of the photo. */
export const MESH_CELLS = 8;

const regionSchema = z.object({
  /** In fractions of the image as given. */
  box: boxSchema,
  /** In fractions of the straightened page; equal to `box` where there is none. */
  straightBox: boxSchema,
});
export type PageRegion = z.infer<typeof regionSchema>;

const questionSchema = regionSchema.extend({
  /** The printed number, where it could be read. */
  number: z.int().nullable(),
  /** The index in `passages` of a text that this question shares with others. */
  passage: z.int().nullable(),
});

export const pageImageSchema = z.object({
  fileId: fileIdSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});
export type PageImage = z.infer<typeof pageImageSchema>;

export const straightPageSchema = pageImageSchema.extend({
  /** Where each corner of an even grid over the photo lands on this page: x, y, x, y, … by rows. */
  mesh: z.array(z.number()).length(2 * (MESH_CELLS + 1) ** 2),
});
export type StraightPage = z.infer<typeof straightPageSchema>;

export const pageReadingSchema = z.object({
  /** In reading order. */
  questions: z.array(questionSchema),
  passages: z.array(regionSchema),
  pageNumber: z.int().nullable(),
  heading: z.string().nullable(),
  /** Null unless the heading names exactly one topic of the exam. */
  topicId: z.string().nullable(),
  /** The topic's subject, or the one subject that the heading names. */
  subjectId: z.string().nullable(),
  /** Null where the image is already straight and evenly lit, as a PDF's page is. */
  straightened: straightPageSchema.nullable(),
});
export type PageReading = z.infer<typeof pageReadingSchema>;
