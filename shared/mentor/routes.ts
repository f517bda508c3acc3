import type { Route } from "@/shared/api/route";
import {
  MAX_TITLE_LENGTH,
  messageSchema,
  questionSchema,
  threadSchema,
  typedText,
} from "@/shared/mentor/messages";
import { mentorStateSchema } from "@/shared/mentor/state";
import { z } from "@/shared/zod";

const byId = z.object({ id: z.uuid() });
const eventStream = "text/event-stream";

export const reportSchema = z.object({
  reason: z.enum(["wrong", "unclear", "harmful", "other"]).default("other"),
  comment: typedText.max(1000).default(""),
});
export type Report = z.infer<typeof reportSchema>;

const filedReportSchema = reportSchema.extend({
  createdAt: z.iso.datetime(),
  question: z.string(),
  answer: z.string(),
});
export type FiledReport = z.infer<typeof filedReportSchema>;

export const mentorRoutes = {
  state: {
    method: "GET",
    path: "/chat/state",
    summary: "Whether the model is ready",
    access: "student",
    reply: mentorStateSchema,
  },
  threads: {
    method: "GET",
    path: "/chat/threads",
    summary: "The student's threads, newest first",
    access: "premium",
    reply: z.array(threadSchema),
  },
  thread: {
    method: "GET",
    path: "/chat/threads/:id",
    summary: "A thread with its messages, oldest first",
    access: "premium",
    params: byId,
    reply: threadSchema.extend({ messages: z.array(messageSchema) }),
  },
  renameThread: {
    method: "PUT",
    path: "/chat/threads/:id",
    summary: "Rename a thread",
    access: "premium",
    params: byId,
    body: z.object({ title: typedText.min(1).max(MAX_TITLE_LENGTH) }),
    reply: threadSchema,
  },
  deleteThread: {
    method: "DELETE",
    path: "/chat/threads/:id",
    summary: "Delete a thread with its messages",
    access: "student",
    params: byId,
  },
  ask: {
    method: "POST",
    path: "/chat/messages",
    summary: "Ask, and stream the answer; the same id again asks nothing new",
    access: "premium",
    body: questionSchema,
    produces: eventStream,
  },
  resume: {
    method: "GET",
    path: "/chat/messages/:id/answer",
    summary: "Stream a question's answer from its start, finished or not",
    access: "premium",
    params: byId,
    produces: eventStream,
  },
  answerAgain: {
    method: "POST",
    path: "/chat/messages/:id/answer",
    summary: "Retry or regenerate: replace a question's answer, and stream it",
    access: "premium",
    params: byId,
    produces: eventStream,
  },
  stop: {
    method: "POST",
    path: "/chat/messages/:id/stop",
    summary: "Stop a question's answer, keeping the text so far",
    access: "student",
    params: byId,
  },
  report: {
    method: "POST",
    path: "/chat/messages/:id/report",
    summary: "Report a question's answer to the operator",
    access: "student",
    params: byId,
    body: reportSchema,
  },
  reports: {
    method: "GET",
    path: "/operator/reports",
    summary:
      "Reported answers, for `sorudas reports` and the key that it finds in DATA_DIR",
    access: "anyone",
    query: z.object({
      limit: z.coerce.number().int().min(1).max(10_000).default(50),
    }),
    reply: z.array(filedReportSchema),
  },
} satisfies Record<string, Route>;
