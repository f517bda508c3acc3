import type { Entitlement } from "@/shared/billing/routes";

export function isPremium(
  entitlement: Entitlement | null | undefined,
  now: number,
): boolean {
  return (
    !!entitlement?.premium &&
    !!entitlement.expiresAt &&
    Date.parse(entitlement.expiresAt) > now
  );
}
