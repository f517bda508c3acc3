export { webMembership as subscriptionService } from "@/lib/billing/web-membership";
