import { api } from "@/lib/api/client";
import type { SubscriptionService } from "@/lib/billing/subscription";
import { webMembership } from "@/lib/billing/web-membership";
import type { StoreBilling } from "@/modules/store-billing";
import { AppError } from "@/shared/api/error";
import {
  billingRoutes,
  type Entitlement,
  type StoreName,
} from "@/shared/billing/routes";

function storeFailed(cause: unknown): never {
  throw new AppError(
    0,
    "store_failed",
    "The store did not complete the request.",
    { cause },
  );
}

/** Sells through the device's store. Premium is only ever what the backend has verified. */
export function storeSubscription(
  billing: StoreBilling,
  store: StoreName,
  productId: string,
): SubscriptionService {
  async function claimPurchases(): Promise<Entitlement> {
    let entitlement: Entitlement | undefined;
    for (const proof of await billing.proofs(productId).catch(storeFailed)) {
      entitlement = await api.call(billingRoutes.claimPurchase, {
        body: { store, proof },
      });
    }
    await billing.finish?.();
    return entitlement ?? webMembership.getEntitlement();
  }

  return {
    async getOffer() {
      const price = await billing.price(productId).catch(storeFailed);
      return price ? { price } : null;
    },

    // The store may hold a purchase that never reached the backend, if the connection dropped after paying.
    async getEntitlement() {
      const known = await webMembership.getEntitlement();
      return known.premium ? known : claimPurchases().catch(() => known);
    },

    async buy() {
      // Asked first, so nobody pays while the backend is out of reach.
      const before = await webMembership.getEntitlement();
      const outcome = await billing
        .purchase(productId, before.userId)
        .catch(storeFailed);
      if (outcome === "pending")
        throw new AppError(
          0,
          "purchase_pending",
          "The purchase is waiting for approval.",
        );
      return outcome === "purchased" ? claimPurchases() : before;
    },

    async restore() {
      await billing.sync?.().catch(storeFailed);
      return claimPurchases();
    },

    refreshFromWeb: webMembership.refreshFromWeb,
    manageUrl: billing.manageUrl(productId),
  };
}
