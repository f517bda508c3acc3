import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { AccountContext } from "@/hooks/sync/use-account";
import { openAccount, surroundings } from "@/lib/sync/open-account";
import { keepInSync } from "@/lib/sync/schedule";

interface AccountProviderProps {
  userId: string;
  children: ReactNode;
}

/** Opens a student's records and files, and keeps them in sync while it is mounted. */
export function AccountProvider({
  userId,
  children,
}: AccountProviderProps): ReactElement {
  const account = useMemo(() => openAccount(userId), [userId]);
  useEffect(() => keepInSync(account, surroundings), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}
