import { desc, eq, lte } from "drizzle-orm";
import { memberships } from "@/drizzle/schema/billing";
import type { Database } from "@/server/database/database";
import { AppError } from "@/shared/api/error";
import type { Entitlement } from "@/shared/billing/routes";

export type Membership = typeof memberships.$inferInsert;

export async function entitlementOf(
  db: Database,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const [longest] = await db
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(desc(memberships.expiresAt))
    .limit(1);
  if (!longest)
    return { userId, premium: false, source: null, expiresAt: null };
  return {
    userId,
    premium: longest.expiresAt > now,
    source: longest.seller === "web" ? "web" : "store",
    expiresAt: longest.expiresAt.toISOString(),
  };
}

export async function requirePremium(
  db: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const { premium } = await entitlementOf(db, userId, now);
  if (!premium)
    throw new AppError(403, "premium_required", "This needs Premium.");
}

/** A purchase has one row, so it serves one account. A replayed statement cannot undo a later one. */
export async function recordMembership(
  db: Database,
  membership: Membership,
): Promise<void> {
  const { userId, expiresAt, statedAt, recheckAt } = membership;
  await db
    .insert(memberships)
    .values(membership)
    .onConflictDoUpdate({
      target: [memberships.seller, memberships.purchaseId],
      set: { userId, expiresAt, statedAt, recheckAt },
      setWhere: lte(memberships.statedAt, statedAt),
    });
}
