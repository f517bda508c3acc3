import { bigint, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner } from "@/drizzle/schema/auth";

export const records = pgTable(
  "records",
  {
    userId: owner(),
    kind: text("kind").notNull(),
    id: text("id").notNull(),
    /** Epoch milliseconds. */
    updatedAt: bigint("updated_at", { mode: "number" }).notNull(),
    writeId: text("write_id").notNull(),
    revision: bigint("revision", { mode: "number" }).notNull(),
    /** JSON, or null for a tombstone. Text, because jsonb refuses a NUL or half an emoji in a note. */
    fields: text("fields"),
    fileIds: text("file_ids").array(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index().on(table.userId, table.revision),
  ],
);

/** One row an account. Writers lock it, so an account's revisions become visible in order. */
export const recordHeads = pgTable("record_heads", {
  userId: owner().primaryKey(),
  revision: bigint("revision", { mode: "number" }).notNull().default(0),
  storedBytes: bigint("stored_bytes", { mode: "number" }).notNull().default(0),
  /** The latest push. */
  syncedAt: instant("synced_at").notNull(),
});
