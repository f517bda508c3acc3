import { addEventListener, getInitialURL } from "expo-linking";
import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";

export const APP_LINK = "sorudas://";

/** Holds the token of the reset link that opened the app, until it is used or dropped. */
export const resetLinkStore = createStore<{ token?: string }>(() => ({}));

function takeToken(url: string | null): void {
  const token = url?.match(/\/new-password\/?[#?]token=([\w-]+)/)?.[1];
  if (token) resetLinkStore.setState({ token });
}

addEventListener("url", ({ url }) => takeToken(url));

export async function readLaunchLink(): Promise<void> {
  takeToken(await getInitialURL());
}

export function dropResetLink(): void {
  // The navigator keeps the address's fragment, and a reload would find the token there again.
  if (Platform.OS === "web") history.replaceState(null, "", "/");
  resetLinkStore.setState({ token: undefined });
}

export function appResetLink(token: string): string {
  return `${APP_LINK}app/new-password?token=${token}`;
}
