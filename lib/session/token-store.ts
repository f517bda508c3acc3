import * as SecureStore from "expo-secure-store";

const KEY = "sorudas.token";

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** Reports a sign-in or sign-out in another browser tab. */
  watch?(listener: () => void): void;
}

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
