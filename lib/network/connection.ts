import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

export const connectionStore = createStore<boolean>(() => true);

// `isInternetReachable` is ignored: a school's own server may be reachable without the internet.
function record({ isConnected }: NetworkState): void {
  connectionStore.setState(isConnected !== false, true);
}

addNetworkStateListener(record);
void getNetworkStateAsync().then(record);
// Android can miss a change that happens while the app is in the background.
AppState.addEventListener("change", (state) => {
  if (state === "active") void getNetworkStateAsync().then(record);
});

export const isOnline: () => boolean = connectionStore.getState;
export const onConnectionChange: (
  listener: (online: boolean) => void,
) => () => void = connectionStore.subscribe;
