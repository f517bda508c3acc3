import type { z } from "zod";
import { findAccount } from "@/server/auth/accounts";
import { entitlementOf, recordMembership } from "@/server/billing/memberships";
import type { Database } from "@/server/database/database";
import { AppError } from "@/shared/api/error";
import type { billingRoutes, Entitlement } from "@/shared/billing/routes";

export type MembershipEvent = z.output<typeof billingRoutes.webMembership.body>;

/** An event states the expiry as of its timestamp, so repeats and late arrivals are harmless. */
export async function applyMembershipEvent(
  db: Database,
  { timestamp, data }: MembershipEvent,
  now: Date,
): Promise<Entitlement> {
  const account = await findAccount(db, data.email);
  if (!account)
    throw new AppError(
      404,
      "not_found",
      `No account has the address ${data.email}.`,
    );
  await recordMembership(db, {
    seller: "web",
    purchaseId: data.id,
    userId: account.id,
    expiresAt: new Date(data.expiresAt),
    statedAt: new Date(timestamp),
  });
  return entitlementOf(db, account.id, now);
}
