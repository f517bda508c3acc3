import { boxSchema } from "@/shared/geometry/box";
import { pageReadingSchema } from "@/shared/pages/reading";
import { GROUP_SEPARATOR } from "@/shared/sync/groups";
import { z } from "@/shared/zod";

/** Everything on a page is placed in page units: from its top-left corner, on a page this wide. */
export const PAGE_WIDTH = 1000;
export const BLANK_PAGE_HEIGHT = 1800;
export const MAX_STROKE_POINTS = 5000;
export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_NOTE_LENGTH = 40_000;

const id = z.string().min(1).max(200);
export const coordinateSchema = z.number().min(-100_000).max(100_000);

export const notebookPageSchema = z.object({
  /** Empty until the student, or the page's printed heading, names it. */
  title: z.string().max(MAX_TITLE_LENGTH),
  createdAt: z.iso.datetime(),
  height: z.number().positive().max(100_000),
  /** The photo or rendered PDF page that fills the page; null on blank paper. */
  imageFileId: id.nullable(),
  /** Where the image came from, if from a PDF. `page` counts from 1. */
  pdf: z.object({ fileId: id, page: z.int().min(1) }).nullable(),
  /** The number printed on the page, once it has been read. */
  printedNumber: z.int().optional(),
  /** True until the backend has looked for the image's questions. */
  awaitsReading: z.boolean(),
});
export type NotebookPage = z.infer<typeof notebookPageSchema>;

export function newPage(
  now: Date,
  fields: Partial<NotebookPage> = {},
): NotebookPage {
  return {
    title: "",
    createdAt: now.toISOString(),
    height: BLANK_PAGE_HEIGHT,
    imageFileId: null,
    pdf: null,
    awaitsReading: !!fields.imageFileId,
    ...fields,
  };
}

/** The pages of one PDF stay in their own order. */
export function newestFirst(a: NotebookPage, b: NotebookPage): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return (a.pdf?.page ?? 0) - (b.pdf?.page ?? 0);
}

export const inkColorSchema = z.enum(["black", "blue", "red"]);
export type InkColor = z.infer<typeof inkColorSchema>;

const packedStrokeSchema = z.object({
  /** x, y, x, y, … in tenths of a page unit; each point counts from the one before. */
  steps: z
    .array(z.int())
    .min(2)
    .max(2 * MAX_STROKE_POINTS),
  color: inkColorSchema,
  width: z.number().positive().max(100),
});
export type PackedStroke = z.infer<typeof packedStrokeSchema>;

/** Only the device that began a batch writes it. A stroke's id is `<batch key>.<index>`. */
export const inkBatchSchema = z.object({
  /** Epoch milliseconds; orders the batches of a page. */
  startedAt: z.number(),
  strokes: z.array(packedStrokeSchema).max(500),
  /** How often each stroke was erased or brought back. The page's highest count holds, and odd means erased. */
  erasures: z.record(id, z.int().min(1)),
});
export type InkBatch = z.infer<typeof inkBatchSchema>;

/** What the student did to one question: pinned, drew, resized, marked or removed it. */
export const questionMarkSchema = z.object({
  /** A tap that had no box under it. It takes the box that is found there. */
  pin: z.object({ x: coordinateSchema, y: coordinateSchema }).nullable(),
  /** The student's own box, which beats a found one. */
  box: boxSchema.nullable(),
  state: z.enum(["plain", "wrong", "removed"]),
});
export type QuestionMark = z.infer<typeof questionMarkSchema>;

export const mentorNoteSchema = z.object({
  pageId: id,
  /** The question that the note is about; null for a note on the page as a whole. */
  questionRegion: boxSchema.nullable(),
  text: z.string().max(MAX_NOTE_LENGTH),
  x: coordinateSchema,
  y: coordinateSchema,
  collapsed: z.boolean(),
});
export type MentorNote = z.infer<typeof mentorNoteSchema>;

export const textFontSchema = z.enum(["print", "book", "hand"]);
export type TextFont = z.infer<typeof textFontSchema>;

export const textBoxSchema = z.object({
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  font: textFontSchema,
  fontSize: z.number().positive().max(500),
  x: coordinateSchema,
  y: coordinateSchema,
});
export type TextBox = z.infer<typeof textBoxSchema>;

/** Every record on a page has the id `<pageId>~<key>`, so a page loads alone. */
export const notebookKinds = {
  notebookPage: notebookPageSchema,
  pageReading: pageReadingSchema,
  inkBatch: inkBatchSchema,
  questionMark: questionMarkSchema,
  mentorNote: mentorNoteSchema,
  textBox: textBoxSchema,
};

export function idOnPage(pageId: string, key: string): string {
  return `${pageId}${GROUP_SEPARATOR}${key}`;
}

export function keyOnPage(recordId: string): string {
  return recordId.slice(recordId.indexOf(GROUP_SEPARATOR) + 1);
}

export function readingId(pageId: string): string {
  return idOnPage(pageId, "reading");
}
