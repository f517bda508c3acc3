import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";
import { tokenStore } from "@/lib/session/token-store";
import type { Session } from "@/shared/auth/routes";
import type { Entitlement } from "@/shared/billing/routes";

const ACCOUNT_KEY = "sorudas.account";

export interface Account extends Session {
  /** The server's last word, kept for offline use. Undefined until it has been asked. */
  entitlement?: Entitlement | null;
}

interface SessionState {
  /** Undefined until the device has been read; null when nobody is signed in. */
  account?: Account | null;
  /** The server ended the last session, so sign-in says why it opened. */
  expired: boolean;
}

export const sessionStore = createStore<SessionState>(() => ({
  expired: false,
}));

function remember({ user, entitlement }: Account): Promise<void> {
  return AsyncStorage.setItem(
    ACCOUNT_KEY,
    JSON.stringify({ user, entitlement }),
  );
}

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read leads to sign-in, which repairs it.
  const [token, saved] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]).catch(() => []);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  sessionStore.setState({
    account: token && saved ? { ...JSON.parse(saved), token } : null,
  });
}

tokenStore.watch?.(restoreSession);

export async function beginSession(session: Session): Promise<void> {
  // Cleared first, so that a crash midway cannot pair one user with another's token.
  await tokenStore.clear();
  await remember(session);
  await tokenStore.write(session.token);
  sessionStore.setState({ account: session, expired: false });
}

export async function updateAccount(
  change: Partial<Omit<Account, "token">>,
): Promise<void> {
  const current = sessionStore.getState().account;
  const owner =
    change.user?.id ?? change.entitlement?.userId ?? current?.user.id;
  if (!current || owner !== current.user.id) return;
  const account = { ...current, ...change };
  sessionStore.setState({ account });
  await remember(account);
}

/** The account's records stay on the device, pending writes included, for its next sign-in. */
export async function endSession({ expired = false } = {}): Promise<void> {
  sessionStore.setState({ account: null, expired });
  await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}
