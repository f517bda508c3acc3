import dayjs from "dayjs";
import { and, eq, inArray, lte, sql } from "drizzle-orm";
import { memberships } from "@/drizzle/schema/billing";
import {
  createPlayApi,
  type PlaySubscription,
} from "@/server/billing/play-api";
import {
  invalidPurchase,
  isPurchase,
  settlePurchase,
  type Holder,
  type Purchase,
  type Store,
} from "@/server/billing/purchases";
import type {
  BillingSettings,
  ServiceAccount,
} from "@/server/billing/settings";
import type { Database } from "@/server/database/database";

export interface PlayStore extends Store {
  /** Google's notices need its Pub/Sub service, so each purchase is read again daily and at its expiry. */
  recheckDue(now: Date): Promise<void>;
}

const seller = "google";
/** A cancelled subscription is paid up to its expiry. */
const paidStates = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
const finalStates = ["EXPIRED", "PENDING_PURCHASE_CANCELED"];
const rechecksAtOnce = 10;

function nextCheck(state: string, expiresAt: Date, now: Date): Date | null {
  if (finalStates.includes(state)) return null;
  const tomorrow = dayjs(now).add(1, "day").toDate();
  if (expiresAt > now) return expiresAt < tomorrow ? expiresAt : tomorrow;
  const isRenewing = state === "ACTIVE";
  return isRenewing ? dayjs(now).add(1, "minute").toDate() : tomorrow;
}

function toPurchase(
  token: string,
  subscription: PlaySubscription,
  expiry: Date,
  now: Date,
): Purchase {
  const state = subscription.subscriptionState.replace(
    "SUBSCRIPTION_STATE_",
    "",
  );
  const expiresAt = paidStates.includes(state) || expiry < now ? expiry : now;
  return {
    seller,
    purchaseId: token,
    expiresAt,
    statedAt: now,
    recheckAt: nextCheck(state, expiresAt, now),
    buyerId:
      subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    isTest: !!subscription.testPurchase,
  };
}

async function endPurchase(
  db: Database,
  purchaseId: string,
  now: Date,
): Promise<void> {
  await db
    .update(memberships)
    .set({
      expiresAt: sql`least(${memberships.expiresAt}, ${now.toISOString()})`,
      statedAt: now,
      recheckAt: null,
    })
    .where(isPurchase({ seller, purchaseId }));
}

/** Putting their check off by an hour keeps other servers away, and retries one that fails. */
async function takeDue(db: Database, now: Date): Promise<string[]> {
  const isDue = and(
    eq(memberships.seller, seller),
    lte(memberships.recheckAt, now),
  );
  const batch = db
    .select({ id: memberships.purchaseId })
    .from(memberships)
    .where(isDue)
    .limit(rechecksAtOnce);
  const taken = await db
    .update(memberships)
    .set({ recheckAt: dayjs(now).add(1, "hour").toDate() })
    .where(and(isDue, inArray(memberships.purchaseId, batch)))
    .returning();
  return taken.map(({ purchaseId }) => purchaseId);
}

export function createPlayStore(
  db: Database,
  account: ServiceAccount,
  settings: BillingSettings,
): PlayStore {
  const api = createPlayApi(account, settings);

  /** False when the token is not a purchase of Premium. */
  async function refresh(
    token: string,
    now: Date,
    claimant?: Holder,
  ): Promise<boolean> {
    const subscription = await api.read(token);
    const item = subscription?.lineItems.find(
      ({ productId }) => productId === settings.STORE_PRODUCT,
    );
    if (!subscription || !item) return false;

    const purchase = toPurchase(
      token,
      subscription,
      item.expiryTime ?? now,
      now,
    );
    await settlePurchase(db, settings.STORE_TESTERS, purchase, claimant);
    if (purchase.expiresAt > now) {
      if (subscription.linkedPurchaseToken)
        await endPurchase(db, subscription.linkedPurchaseToken, now);
      // Google refunds a purchase that is not acknowledged within three days.
      if (subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING")
        await api.acknowledge(token);
    }
    return true;
  }

  return {
    async claim(token, claimant, now) {
      if (!(await refresh(token, now, claimant)))
        throw invalidPurchase("Google Play knows no such purchase of Premium.");
    },
    async recheckDue(now) {
      for (
        let due = await takeDue(db, now);
        due.length > 0;
        due = await takeDue(db, now)
      ) {
        await Promise.all(
          due.map(async (token) => {
            if (!(await refresh(token, now))) await endPurchase(db, token, now);
          }),
        );
      }
    },
  };
}
