import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner, users } from "@/drizzle/schema/auth";
import type { ParentLink } from "@/shared/parents/routes";

export const parentLinks = pgTable(
  "parent_links",
  {
    id: uuid("id").primaryKey(),
    studentId: owner("student_id"),
    parentId: uuid("parent_id").references(() => users.id, {
      onDelete: "cascade",
    }),
    code: text("code").notNull(),
    expiresAt: instant("expires_at").notNull(),
    status: text("status").$type<ParentLink["status"]>().notNull(),
  },
  (table) => [
    index().on(table.studentId),
    index().on(table.parentId),
    uniqueIndex()
      .on(table.code)
      .where(sql`status = 'pending'`),
  ],
);
