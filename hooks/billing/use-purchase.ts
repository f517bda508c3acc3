import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { ENTITLEMENT_QUERY } from "@/hooks/billing/use-premium";
import { subscriptionService } from "@/lib/billing/subscription-service";
import { haptic } from "@/lib/feedback/haptics";
import { updateAccount } from "@/lib/session/session";

export type PurchaseStep = "buy" | "restore" | "refreshFromWeb";

export function usePurchase(): UseMutationResult<void, Error, PurchaseStep> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(step) {
      const entitlement = await subscriptionService[step]();
      // Coming back from the store's sheet starts a check whose answer may predate the purchase.
      await queryClient.cancelQueries(ENTITLEMENT_QUERY);
      if (entitlement.premium) haptic("success");
      await updateAccount({ entitlement });
    },
  });
}
