import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { bytes, instant } from "@/drizzle/columns";
import { owner } from "@/drizzle/schema/auth";
import type { FileType } from "@/shared/files/routes";
import type { PageFindings, PrintedWord } from "@/shared/pages/findings";

export const files = pgTable(
  "files",
  {
    userId: owner(),
    id: text("id").notNull(),
    type: text("type").$type<FileType>().notNull(),
    pages: integer("pages").notNull(),
    /** An image's size in pixels; 0 for a PDF. */
    width: integer("width").notNull(),
    height: integer("height").notNull(),
    size: integer("size").notNull(),
    content: bytes("content").notNull(),
    /** The text layer of the PDF page that this image shows. */
    words: jsonb("words").$type<PrintedWord[]>(),
    findings: jsonb("findings").$type<PageFindings>(),
    /** When the sweep last looked for something that names the file, and whether it found nothing. */
    checkedAt: instant("checked_at").notNull().defaultNow(),
    unused: boolean("unused").notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.checkedAt),
  ],
);
