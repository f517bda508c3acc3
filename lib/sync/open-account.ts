import { AppState } from "react-native";
import { openFileFolder } from "@/lib/files/file-folder";
import { newId } from "@/lib/ids";
import { onConnectionChange } from "@/lib/network/connection";
import { openStorage } from "@/lib/store/storage";
import { Account } from "@/lib/sync/account";
import type { Surroundings } from "@/lib/sync/schedule";
import { serverTransport } from "@/lib/sync/server-transport";

// An account outlives its session, so that changes a full device holds only in memory survive a 401.
const accounts = new Map<string, Account>();

export function openAccount(userId: string): Account {
  const account =
    accounts.get(userId) ??
    new Account({
      storage: openStorage(userId),
      folder: openFileFolder(userId),
      transport: serverTransport(userId),
      now: () => Date.now(),
      newId,
      onWiped: () => accounts.delete(userId),
    });
  accounts.set(userId, account);
  return account;
}

export const surroundings: Surroundings = {
  isInForeground: () => AppState.currentState !== "background",
  onChange(listener) {
    const appState = AppState.addEventListener("change", listener);
    const stopWatchingConnection = onConnectionChange(listener);
    return () => {
      appState.remove();
      stopWatchingConnection();
    };
  },
};
