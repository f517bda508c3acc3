import { entitlementOf } from "@/server/billing/memberships";
import { billingSettings } from "@/server/billing/settings";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { readSettings } from "@/server/settings";
import { AppError } from "@/shared/api/error";
import { billingRoutes } from "@/shared/billing/routes";

function required<Store>(store: Promise<Store> | undefined): Promise<Store> {
  if (store) return store;
  throw new AppError(
    400,
    "store_unavailable",
    "This server is not set up for that store.",
  );
}

export function billingFeature({ db, env }: Context): Feature {
  const settings = readSettings(billingSettings, env);
  const { APPLE_APP_ID, GOOGLE_SERVICE_ACCOUNT: account } = settings;
  // A store's libraries are loaded only by a server that sells through it.
  const apple = APPLE_APP_ID
    ? import("@/server/billing/app-store").then(({ createAppStore }) =>
        createAppStore(db, settings),
      )
    : undefined;
  const google = account
    ? import("@/server/billing/play-store").then(({ createPlayStore }) =>
        createPlayStore(db, account, settings),
      )
    : undefined;

  return {
    handlers: [
      implement(billingRoutes.entitlement, ({ user }) =>
        entitlementOf(db, user.id, new Date()),
      ),
      implement(
        billingRoutes.claimPurchase,
        async ({ user, body }) => {
          const store = await (body.store === "apple"
            ? required(apple)
            : required(google));
          await store.claim(body.proof, user, new Date());
          return entitlementOf(db, user.id, new Date());
        },
        { rate: { max: 120, minutes: 60 } },
      ),
      implement(billingRoutes.appleNotification, async ({ body }) =>
        (await required(apple)).takeNotification(body.signedPayload),
      ),
    ],
    sweep: async (now) => (await google)?.recheckDue(now),
  };
}
