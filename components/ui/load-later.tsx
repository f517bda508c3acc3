import { useEffect, useState, type ComponentType, type ReactNode } from "react";
import { create } from "zustand";
import { AppError } from "@/shared/api/error";

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component whose code is fetched when it is first needed. Unlike `React.lazy`, it can be
 * retried after a failure, and is not held back for the 300 ms that Suspense keeps a fallback.
 */
export function loadLater<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  const code: { Component?: ComponentType<Props> } = {};
  const fetchCode = async (): Promise<void> => {
    code.Component ??= await load();
  };
  loaders.push(fetchCode);

  return function LoadedLater(props: Props): ReactNode {
    const [{ Component, error }, setState] = useState<
      typeof code & { error?: AppError }
    >({ ...code });
    useEffect(() => {
      if (Component) return;
      fetchCode().then(
        () => setState({ ...code }),
        (cause) =>
          setState({
            error: new AppError(0, "offline", "A screen could not be fetched", {
              cause,
            }),
          }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  };
}

/** True once `loadTheRest` has run. */
export const useHasLaunched = create<boolean>(() => false);

/** Fetches the remaining code piece by piece, so that every screen opens at once, and offline. */
export async function loadTheRest(): Promise<void> {
  for (const load of loaders) {
    await new Promise((resolve) => setTimeout(resolve, 30));
    await load().catch(() => undefined);
  }
  useHasLaunched.setState(true, true);
  performance.mark("all-code-loaded");
}
