import { useStore } from "zustand";
import { sessionStore, type Account } from "@/lib/session/session";

/** Undefined while the device is being read; null when nobody is signed in. */
export function useSession(): Account | null | undefined {
  return useStore(sessionStore, (state) => state.account);
}
