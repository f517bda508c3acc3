import type { SubscriptionService } from "@/lib/billing/subscription";
import { webMembership } from "@/lib/billing/web-membership";

export const subscriptionService: SubscriptionService = webMembership;
