import type { TokenStore } from "./token-store";

const KEY = "sorudas.token";

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  watch(listener) {
    window.addEventListener("storage", (event) => {
      if (event.key === KEY) listener();
    });
  },
};
