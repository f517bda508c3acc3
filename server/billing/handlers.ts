import { entitlementOf } from "@/server/billing/memberships";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { billingRoutes } from "@/shared/billing/routes";

export function billingFeature({ db }: Context): Feature {
  return {
    handlers: [
      implement(billingRoutes.entitlement, ({ user }) =>
        entitlementOf(db, user.id, new Date()),
      ),
    ],
  };
}
