import {
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner } from "@/drizzle/schema/auth";
import type { FileType } from "@/shared/files/routes";
import type {
  About,
  AnswerFailure,
  Intent,
  PickedQuestion,
} from "@/shared/mentor/messages";
import type { Report } from "@/shared/mentor/routes";
import type { Language } from "@/shared/text/language";

export const chatThreads = pgTable(
  "chat_threads",
  {
    userId: owner(),
    id: uuid("id").notNull(),
    title: text("title").notNull(),
    preview: text("preview").notNull(),
    about: json("about").$type<About>(),
    turnCount: integer("turn_count").notNull(),
    updatedAt: instant("updated_at").notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A student's message together with the mentor's answer to it. */
export const chatTurns = pgTable(
  "chat_turns",
  {
    userId: owner(),
    id: uuid("id").notNull(),
    threadId: uuid("thread_id").notNull(),
    /** Its place in its thread, from 1. */
    position: integer("position").notNull(),
    text: text("text").notNull(),
    fileId: text("file_id"),
    fileType: text("file_type").$type<FileType>(),
    filePages: integer("file_pages"),
    pick: json("pick").$type<PickedQuestion>(),
    intent: text("intent").$type<Intent>(),
    language: text("language").$type<Language>().notNull(),
    createdAt: instant("created_at").notNull().defaultNow(),
    /** Names one try at the answer. Only that try may write the columns below. */
    runId: uuid("run_id").notNull(),
    /** What the model was told of the student. Later prompts repeat it, so the engine can reuse its work. */
    facts: text("facts").notNull().default(""),
    answer: text("answer").notNull(),
    outcome: text("outcome").$type<"done" | AnswerFailure>(),
    /** Renewed while a server works on the answer. */
    aliveAt: instant("alive_at").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({
      columns: [table.userId, table.threadId],
      foreignColumns: [chatThreads.userId, chatThreads.id],
    }).onDelete("cascade"),
    index().on(table.userId, table.threadId, table.position),
  ],
);

/** A copy of a reported answer, which outlives Regenerate and its thread. */
export const answerReports = pgTable(
  "answer_reports",
  {
    userId: owner(),
    runId: uuid("run_id").notNull(),
    reason: text("reason").$type<Report["reason"]>().notNull(),
    comment: text("comment").notNull(),
    question: text("question").notNull(),
    answer: text("answer").notNull(),
    createdAt: instant("created_at").notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.runId] }),
    index().on(table.createdAt),
  ],
);
