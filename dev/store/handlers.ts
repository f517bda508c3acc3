import dayjs from "dayjs";
import { sandboxStoreRoutes } from "@/dev/store/routes";
import { entitlementOf, recordMembership } from "@/server/billing/memberships";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";

export function sandboxStoreFeature({ db }: Context): Feature {
  return {
    handlers: [
      implement(sandboxStoreRoutes.purchase, async ({ user }) => {
        const now = new Date();
        await recordMembership(db, {
          seller: "sandbox",
          purchaseId: user.id,
          userId: user.id,
          expiresAt: dayjs(now).add(1, "month").toDate(),
          statedAt: now,
        });
        return entitlementOf(db, user.id, now);
      }),
    ],
  };
}
