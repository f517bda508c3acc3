import {
  fileIdSchema,
  fileLimits,
  fileTypeSchema,
} from "@/shared/files/routes";
import { taskSchema } from "@/shared/study/records";
import { recordIdSchema } from "@/shared/sync/envelope";
import { languageSchema } from "@/shared/text/language";
import { z } from "@/shared/zod";

export const MAX_MESSAGE_LENGTH = 8000;
export const MAX_TITLE_LENGTH = 80;

/** What a follow-up chip asks for. */
const intentSchema = z.enum([
  "hint",
  "full_solution",
  "another_way",
  "similar",
]);
export type Intent = z.infer<typeof intentSchema>;

/** Text copied from a PDF can hold NUL characters, which PostgreSQL cannot store. */
export const typedText = z
  .string()
  .overwrite((text) => text.replaceAll("\0", ""))
  .trim();

/** What a chat was opened from. */
export const aboutSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("topic"), topicId: recordIdSchema }),
  z.object({
    type: z.literal("task"),
    topicId: recordIdSchema.nullable(),
    kind: taskSchema.shape.kind,
    minutes: taskSchema.shape.minutes,
    covers: taskSchema.shape.covers,
  }),
  z.object({ type: z.literal("mistake"), mistakeId: recordIdSchema }),
]);
export type About = z.infer<typeof aboutSchema>;

const fraction = z.number().min(0).max(1);

const areaSchema = z.object({
  x: fraction,
  y: fraction,
  w: fraction.positive(),
  h: fraction.positive(),
});

/** One question on an attached page. Its boxes are in fractions of the upright page. */
export const pickSchema = z.object({
  page: z.int().min(1).max(fileLimits.pdfPages).default(1),
  box: areaSchema,
  /** A text that this question shares with others. */
  passage: areaSchema.nullish(),
  number: z.int().min(1).max(999).nullish(),
});
export type PickedQuestion = z.infer<typeof pickSchema>;

export const questionSchema = z
  .object({
    id: z.uuid(),
    threadId: z.uuid(),
    text: typedText.max(MAX_MESSAGE_LENGTH).default(""),
    fileId: fileIdSchema.nullish(),
    pick: pickSchema.nullish(),
    /** The app's language, for a message whose own words do not show one. */
    language: languageSchema.default("tr"),
    intent: intentSchema.nullish(),
    /** Read from a thread's first message only. */
    about: aboutSchema.nullish(),
  })
  .refine(({ text, fileId }) => text !== "" || !!fileId, {
    path: ["text"],
    message: "Write a question or attach a file",
  });
export type Question = z.infer<typeof questionSchema>;

/** Why an answer is `failed`. */
const answerFailureSchema = z.enum([
  "stopped",
  "answer_cut",
  "question_too_long",
  "attachment_missing",
  "mentor_no_vision",
  "mentor_loading",
  "mentor_unavailable",
  "mentor_busy",
  "mentor_failed",
]);
export type AnswerFailure = z.infer<typeof answerFailureSchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.uuid(),
  /** The student's message that this one is, or answers. Routes take this id. */
  questionId: z.uuid(),
  role: z.enum(["user", "mentor"]),
  text: z.string(),
  /** The id of the attached file. */
  attachmentPath: z.string().nullable(),
  attachmentType: fileTypeSchema.nullable(),
  attachmentPages: z.int().nullable(),
  pick: pickSchema.nullable(),
  intent: intentSchema.nullable(),
  /** `sending` exists on the device only. */
  status: z.enum(["sending", "streaming", "done", "failed"]),
  failure: answerFailureSchema.nullable(),
  reported: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Message = z.infer<typeof messageSchema>;

/** A question has one answer, which Retry and Regenerate replace. */
export function answerIdOf(questionId: string): string {
  return `${questionId}-answer`;
}

export const threadSchema = z.object({
  id: z.uuid(),
  title: z.string(),
  /** The start of the student's latest question in their own words. */
  preview: z.string(),
  about: aboutSchema.nullable(),
  updatedAt: z.iso.datetime(),
});
export type Thread = z.infer<typeof threadSchema>;

/**
 * A server-sent event: `event` is its name and `data` its JSON. Every stream gives the
 * answer from its first character, and ends with `done` or `error`.
 */
export type AnswerEvent =
  | { event: "chunk"; data: { text: string } }
  | { event: "done"; data: { id: string } }
  | { event: "error"; data: { code: AnswerFailure; message: string } };
