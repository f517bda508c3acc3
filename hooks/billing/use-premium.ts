import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { subscriptionService } from "@/lib/billing/subscription-service";
import { sessionStore, updateAccount } from "@/lib/session/session";
import { isPremium } from "@/shared/billing/premium";
import type { Entitlement } from "@/shared/billing/routes";

export const ENTITLEMENT_QUERY = { queryKey: ["entitlement"] };

function currentPremium(): Entitlement | null | undefined {
  const entitlement = sessionStore.getState().account?.entitlement;
  return (
    entitlement && (isPremium(entitlement, Date.now()) ? entitlement : null)
  );
}

/** The entitlement while it is current, null without Premium, and undefined until the server has said. */
export function usePremium(): Entitlement | null | undefined {
  return useStore(sessionStore, currentPremium);
}

/** Asks the server again on mounting, on reconnecting and on returning to the app. */
export function useEntitlementCheck(): UseQueryResult<Entitlement> {
  return useQuery({
    ...ENTITLEMENT_QUERY,
    async queryFn({ signal }) {
      const entitlement = await subscriptionService.getEntitlement();
      if (!signal.aborted) await updateAccount({ entitlement });
      return entitlement;
    },
  });
}
