import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { users } from "@/drizzle/schema/auth";

export const rateCounters = pgTable(
  "rate_counters",
  {
    /** A hash, so that the table holds no e-mail or network address. */
    key: text("key").primaryKey(),
    userId: uuid("user_id").references(() => users.id, { onDelete: "cascade" }),
    count: integer("count").notNull(),
    resetsAt: instant("resets_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);
