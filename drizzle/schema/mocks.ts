import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner } from "@/drizzle/schema/auth";

/** A row with neither `advice` nor `failure` is still being written. */
export const analyses = pgTable(
  "analyses",
  {
    userId: owner(),
    mockId: text("mock_id").notNull(),
    /** The `updatedAt` of the mock that it is about. */
    mockVersion: instant("mock_version").notNull(),
    /** A digest of the facts given to the model. */
    basis: text("basis").notNull(),
    advice: text("advice"),
    failure: text("failure"),
    startedAt: instant("started_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mockId] })],
);
