import { sessionStore } from "@/lib/session/session";

/** Sign-in replaces the address that the visitor came for. The first session gets it back. */
export function keepLinkForSignIn(): void {
  const { pathname, search } = location;
  const stop = sessionStore.subscribe(({ account }) => {
    if (!account) return;
    stop();
    if (location.pathname !== pathname)
      history.replaceState(null, "", location.origin + pathname + search);
  });
}
