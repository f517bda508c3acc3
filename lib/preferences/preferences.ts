import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";
import type { Scheme } from "@/constants/theme";
import type { Language } from "@/shared/text/language";

const KEY = "sorudas.preferences";

/** Choices that belong to this device, whoever is signed in. */
export interface Preferences {
  /** Absent until chosen, and the device's language applies. */
  language?: Language;
  theme: Scheme | "system";
  reminderOn: boolean;
  /** `HH:mm`, local. */
  reminderTime: string;
}

export const preferencesStore = createStore<Preferences>(() => ({
  theme: "system",
  reminderOn: false,
  reminderTime: "19:00",
}));

export async function restorePreferences(): Promise<void> {
  preferencesStore.setState(
    JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}"),
  );
}

export function setPreferences(change: Partial<Preferences>): Promise<void> {
  preferencesStore.setState(change);
  return AsyncStorage.setItem(KEY, JSON.stringify(preferencesStore.getState()));
}
