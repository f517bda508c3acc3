import { api } from "@/lib/api/client";
import type { SubscriptionService } from "@/lib/billing/subscription";
import { AppError } from "@/shared/api/error";
import { billingRoutes, type Entitlement } from "@/shared/billing/routes";

function readEntitlement(): Promise<Entitlement> {
  return api.call(billingRoutes.entitlement, {});
}

/** All that is possible without a store: reading what the backend knows. */
export const webMembership: SubscriptionService = {
  getOffer: async () => null,
  getEntitlement: readEntitlement,
  buy: async () => {
    throw new AppError(0, "store_unavailable", "There is no store here.");
  },
  restore: readEntitlement,
  refreshFromWeb: readEntitlement,
  manageUrl: null,
};
