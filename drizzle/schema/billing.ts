import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "@/drizzle/columns";
import { owner } from "@/drizzle/schema/auth";

/** One row per purchase. The account's entitlement is the one that lasts longest. */
export const memberships = pgTable(
  "memberships",
  {
    /** `web`, or the name of the store that sold it. */
    seller: text("seller").notNull(),
    /** The seller's permanent id for the purchase. */
    purchaseId: text("purchase_id").notNull(),
    userId: owner(),
    expiresAt: instant("expires_at").notNull(),
    /** When the seller said so. An older statement never replaces a newer one. */
    statedAt: instant("stated_at").notNull(),
    /** When to ask a seller that sends no notices again. */
    recheckAt: instant("recheck_at"),
  },
  (table) => [
    primaryKey({ columns: [table.seller, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.recheckAt),
  ],
);
