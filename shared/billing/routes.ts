import { z } from "zod";
import type { Route } from "@/shared/api/route";

export const entitlementSchema = z.object({
  userId: z.string(),
  premium: z.boolean(),
  source: z.enum(["store", "web"]).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const billingRoutes = {
  entitlement: {
    method: "GET",
    path: "/entitlement",
    summary: "The account's Premium, from the stores and the web combined",
    access: "user",
    reply: entitlementSchema,
  },
} satisfies Record<string, Route>;
