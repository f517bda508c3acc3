import { sql } from "drizzle-orm";
import {
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner, users } from "@/drizzle/schema/auth";
import type { ParentLink } from "@/shared/parents/routes";

export const parentLinks = pgTable(
  "parent_links",
  {
    studentId: owner("student_id"),
    id: text("id").notNull(),
    parentId: uuid("parent_id").references(() => users.id, {
      onDelete: "cascade",
    }),
    code: text("code").notNull(),
    expiresAt: instant("expires_at").notNull(),
    status: text("status").$type<ParentLink["status"]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.studentId, table.id] }),
    index().on(table.parentId),
    uniqueIndex()
      .on(table.code)
      .where(sql`status = 'pending'`),
  ],
);
