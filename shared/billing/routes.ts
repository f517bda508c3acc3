import type { Route } from "@/shared/api/route";
import { emailSchema } from "@/shared/auth/credentials";
import { z } from "@/shared/zod";

export const entitlementSchema = z.object({
  userId: z.string(),
  premium: z.boolean(),
  source: z.enum(["store", "web"]).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const storeNameSchema = z.enum(["apple", "google"]);
export type StoreName = z.infer<typeof storeNameSchema>;

export const billingRoutes = {
  entitlement: {
    method: "GET",
    path: "/entitlement",
    summary: "The account's Premium, from the stores and the web combined",
    access: "user",
    reply: entitlementSchema,
  },
  claimPurchase: {
    method: "POST",
    path: "/purchases",
    summary:
      "Verify a store purchase: Apple's signed transaction, or Google's purchase token",
    access: "student",
    body: z.object({
      store: storeNameSchema,
      proof: z
        .string()
        .max(20_000)
        .regex(/^[\w-][\w.-]*$/),
    }),
    reply: entitlementSchema,
  },
  appleNotification: {
    method: "POST",
    path: "/webhooks/apple",
    summary: "Take an App Store Server Notification, version 2",
    access: "anyone",
    body: z.object({ signedPayload: z.string() }),
  },
  webMembership: {
    method: "POST",
    path: "/webhooks/membership",
    summary:
      "Start, renew or end a web membership; signed as Standard Webhooks specifies",
    access: "anyone",
    // The signature covers the exact bytes, so the handler reads them itself.
    consumes: "application/json",
    body: z.object({
      type: z.literal("membership.updated"),
      timestamp: z.iso.datetime({ offset: true }),
      data: z.object({
        id: z.string().min(1).max(300),
        email: emailSchema,
        expiresAt: z.iso.datetime({ offset: true }),
      }),
    }),
    reply: entitlementSchema,
  },
} satisfies Record<string, Route>;
