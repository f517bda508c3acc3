import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { users } from "@/drizzle/schema/auth";
import { memberships } from "@/drizzle/schema/billing";
import {
  recordMembership,
  type Membership,
} from "@/server/billing/memberships";
import type { Database } from "@/server/database/database";
import { AppError } from "@/shared/api/error";
import type { User } from "@/shared/auth/routes";

/** What a store has vouched for. */
export interface Purchase extends Omit<Membership, "userId"> {
  /** The account that the app named when buying. */
  buyerId: string | undefined;
  /** Made in the store's test environment, with no money paid. */
  isTest: boolean;
}

export type Holder = Pick<User, "id" | "email">;

export interface Store {
  /** Verifies the proof with the store, and records the purchase. */
  claim(proof: string, claimant: Holder, now: Date): Promise<void>;
}

export function invalidPurchase(reason: string): AppError {
  return new AppError(400, "purchase_invalid", reason);
}

export function storeFailure(cause: unknown): AppError {
  return new AppError(503, "store_failed", "The store could not be reached.", {
    cause,
  });
}

export function isPurchase({
  seller,
  purchaseId,
}: Pick<Membership, "seller" | "purchaseId">): ReturnType<typeof and> {
  return and(
    eq(memberships.seller, seller),
    eq(memberships.purchaseId, purchaseId),
  );
}

/** The buyer; or, once that account is deleted, whoever restored the purchase first. */
async function holderOf(
  db: Database,
  purchase: Purchase,
): Promise<Holder | undefined> {
  const holder = { id: users.id, email: users.email };
  const buyerId = z.guid().safeParse(purchase.buyerId).data;
  const [buyer] = buyerId
    ? await db.select(holder).from(users).where(eq(users.id, buyerId))
    : [];
  if (buyer) return buyer;
  const [restorer] = await db
    .select(holder)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isPurchase(purchase));
  return restorer;
}

/** Records a purchase for its holder. With no claimant it is the store's own news, which is never refused. */
export async function settlePurchase(
  db: Database,
  testers: string[],
  purchase: Purchase,
  claimant?: Holder,
): Promise<void> {
  const holder = (await holderOf(db, purchase)) ?? claimant;
  if (!holder) return;
  if (claimant && claimant.id !== holder.id) {
    throw new AppError(
      409,
      "purchase_taken",
      "This purchase belongs to another account.",
    );
  }
  if (!purchase.isTest || testers.includes(holder.email)) {
    await recordMembership(db, { ...purchase, userId: holder.id });
  } else if (claimant) {
    throw invalidPurchase(
      "Sandbox purchases are not accepted for this account.",
    );
  }
}
