import { Platform } from "react-native";
import { storeSubscription } from "@/lib/billing/store-subscription";
import type { SubscriptionService } from "@/lib/billing/subscription";
import { webMembership } from "@/lib/billing/web-membership";
import { updateAccount } from "@/lib/session/session";
import { storeBilling } from "@/modules/store-billing";

const productId = process.env.EXPO_PUBLIC_STORE_PRODUCT;

export const subscriptionService: SubscriptionService =
  storeBilling && productId
    ? storeSubscription(
        storeBilling,
        Platform.OS === "ios" ? "apple" : "google",
        productId,
      )
    : webMembership;

storeBilling?.addListener("onChange", () => {
  subscriptionService.getEntitlement().then(
    (entitlement) => updateAccount({ entitlement }),
    // Offline or signed out: the next look at the entitlement finds the purchase.
    () => {},
  );
});
