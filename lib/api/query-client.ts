import {
  focusManager,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query";
import { AppState } from "react-native";
import { onConnectionChange } from "@/lib/network/connection";

onlineManager.setEventListener(onConnectionChange);
AppState.addEventListener("change", (state) =>
  focusManager.setFocused(state === "active"),
);

/** Offline, a call fails at once with "Needs connection": nothing waits in a queue. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: "always" },
    },
  });
}
