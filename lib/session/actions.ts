import { api } from "@/lib/api/client";
import { endSession, updateAccount } from "@/lib/session/session";
import { hasCode } from "@/shared/api/error";
import { authRoutes, type Role } from "@/shared/auth/routes";

export async function chooseRole(role: Role): Promise<void> {
  const user = await api
    .call(authRoutes.chooseRole, { body: { role } })
    .catch((error: unknown) => {
      // Another device chose first, and its choice stands.
      if (hasCode(error, "role_chosen")) return api.call(authRoutes.me);
      throw error;
    });
  await updateAccount({ user });
}

/** Works offline too: the device forgets the token, and the session then runs out on the server. */
export function signOut(): Promise<void> {
  api.call(authRoutes.signOut).catch(() => undefined);
  return endSession();
}

export async function deleteAccount(
  wipeDevice?: () => Promise<void>,
): Promise<void> {
  await api.call(authRoutes.deleteAccount, {}, { timeoutMs: 60_000 });
  try {
    await wipeDevice?.();
  } finally {
    await endSession();
  }
}
