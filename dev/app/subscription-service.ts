import { sandboxStoreRoutes } from "@/dev/store/routes";
import { api } from "@/lib/api/client";
import type { SubscriptionService } from "@/lib/billing/subscription";
import { webMembership } from "@/lib/billing/web-membership";

/** A store that charges nothing. The purchase is kept by the backend's own stand-in. */
export const subscriptionService: SubscriptionService = {
  ...webMembership,
  getOffer: async () => ({ price: "₺0 (sandbox)" }),
  buy: () => api.call(sandboxStoreRoutes.purchase, {}),
};
