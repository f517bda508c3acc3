import type { Route } from "@/shared/api/route";
import { entitlementSchema } from "@/shared/billing/routes";

export const sandboxStoreRoutes = {
  purchase: {
    method: "POST",
    path: "/dev/store/purchase",
    summary: "Get a month of Premium without paying",
    access: "student",
    reply: entitlementSchema,
  },
} satisfies Record<string, Route>;
