import type { Entitlement } from "@/shared/billing/routes";

export interface Offer {
  /** A month's price, formatted by the store in the buyer's currency. */
  price: string;
}

export interface SubscriptionService {
  /** Null where nothing can be bought: in a browser, or in a build that names no store product. */
  getOffer(): Promise<Offer | null>;
  getEntitlement(): Promise<Entitlement>;
  /** A cancelled purchase gives the entitlement unchanged. A failure throws an AppError. */
  buy(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  refreshFromWeb(): Promise<Entitlement>;
  /** The store's page for changing or cancelling the subscription. */
  manageUrl: string | null;
}
