import { boxSchema } from "@/shared/geometry/box";
import { MAX_TITLE_LENGTH } from "@/shared/notebook/records";
import { daySchema } from "@/shared/time/day-schema";
import { z } from "@/shared/zod";

export const MAX_NOTE_LENGTH = 4_000;
export const MAX_RICH_TEXT_LENGTH = 40_000;
export const MAX_COVERS = 50;

const id = z.string().min(1).max(200);
const instant = z.iso.datetime({ offset: true });

export const optionSchema = z.enum(["A", "B", "C", "D", "E"]);
export type Option = z.infer<typeof optionSchema>;

export const causeSchema = z.enum(["unknown", "careless", "misread", "noTime"]);
export type Cause = z.infer<typeof causeSchema>;

/** A place on a sheet. A sheet is a page image, measured in fractions, or a page of ink, in its own units. */
const areaSchema = z.object({ sheet: id, box: boxSchema });
export type Area = z.infer<typeof areaSchema>;

/** What the student says about a wrong question. Only the student's own actions write it. */
export const mistakeItemSchema = z.object({
  pageId: id.nullable().default(null),
  /** A picture given through the API. The app keeps its own in the item's crop. */
  imagePath: z.string().max(500).default(""),
  subjectId: id.nullable().default(null),
  topicId: id.nullable().default(null),
  note: z.string().max(MAX_NOTE_LENGTH).default(""),
  reviewed: z.boolean().default(false),
  createdAt: instant,
  answer: optionSchema.nullable().default(null),
  cause: causeSchema.nullable().default(null),
  /** Paper-coloured patches over pencil marks. The picture under them is untouched. */
  covers: z.array(areaSchema).max(MAX_COVERS).default([]),
});
export type MistakeItem = z.infer<typeof mistakeItemSchema>;

const pictureSchema = areaSchema.extend({
  /** Width over height. */
  aspect: z.number().positive(),
  /** The cut-out. Until it is cut this is the sheet itself, or null for ink. */
  fileId: id.nullable(),
});
export type Picture = z.infer<typeof pictureSchema>;

/**
 * What the page or chat says about the item with the same id. Background work writes here alone,
 * so a late crop cannot overwrite an edit or revive a deleted item.
 */
export const mistakeCropSchema = z.object({
  /** Top to bottom: a shared passage, if any, then the question. */
  pictures: z.array(pictureSchema).max(8),
  /** Where the student tapped, while the question has no box. */
  pin: z.object({ x: z.number(), y: z.number() }).nullable(),
  pageTitle: z.string().max(MAX_TITLE_LENGTH),
  pageNumber: z.int().nullable(),
  questionNumber: z.int().nullable(),
  /** A question that was typed in chat. */
  questionText: z.string().max(MAX_RICH_TEXT_LENGTH),
  mentorNote: z.string().max(MAX_RICH_TEXT_LENGTH),
  /** Read from the printed heading. The student's own choice comes first. */
  subjectId: id.nullable(),
  topicId: id.nullable(),
});
export type MistakeCrop = z.infer<typeof mistakeCropSchema>;

export const EMPTY_CROP: MistakeCrop = {
  pictures: [],
  pin: null,
  pageTitle: "",
  pageNumber: null,
  questionNumber: null,
  questionText: "",
  mentorNote: "",
  subjectId: null,
  topicId: null,
};

/** One try at an item. The item's schedule is derived from its attempts. */
export const mistakeAttemptSchema = z.object({
  itemId: id,
  at: instant,
  /** The student's calendar day, so that every device and the server replay alike. */
  day: daySchema,
  /** Null where the student graded themself. */
  choice: optionSchema.nullable(),
  correct: z.boolean(),
});
export type MistakeAttempt = z.infer<typeof mistakeAttemptSchema>;

export const mistakeKinds = {
  mistakeItem: mistakeItemSchema,
  mistakeCrop: mistakeCropSchema,
  mistakeAttempt: mistakeAttemptSchema,
};
