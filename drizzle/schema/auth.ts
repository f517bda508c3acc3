import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import type { Role } from "@/shared/auth/routes";

export const users = pgTable("users", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  passwordHash: text("password_hash").notNull(),
  role: text("role").$type<Role>(),
  createdAt: instant("created_at").notNull().defaultNow(),
});

/** The account that a row belongs to. Deleting the account deletes the row. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from it.
export function owner(name = "user_id") {
  return uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: owner(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const passwordResets = pgTable(
  "password_resets",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: owner(),
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);
