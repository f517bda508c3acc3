import { useStore } from "zustand";
import { connectionStore } from "@/lib/network/connection";

export function useOnline(): boolean {
  return useStore(connectionStore);
}
