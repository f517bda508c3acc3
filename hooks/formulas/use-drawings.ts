import { useEffect, useSyncExternalStore } from "react";
import { useCache } from "@/hooks/sync/use-cache";
import { api } from "@/lib/api/client";
import { Drawings } from "@/lib/formulas/drawings";
import { findFormulas } from "@/lib/formulas/find-formulas";
import { onConnectionChange } from "@/lib/network/connection";
import type { AccountCache } from "@/lib/store/cache";
import { type Formula, formulaRoutes } from "@/shared/formulas/routes";

const byAccount = new WeakMap<AccountCache, Drawings>();

function drawingsOf(cache: AccountCache): Drawings {
  const drawings =
    byAccount.get(cache) ??
    new Drawings(cache, async (formulas) => {
      const reply = await api.call(formulaRoutes.typeset, {
        body: { formulas },
      });
      return reply.drawings;
    });
  byAccount.set(cache, drawings);
  return drawings;
}

interface LoadedDrawings extends Pick<Drawings, "get"> {
  /** False offline, where a formula's ordinary characters are all there will be. */
  isLoading: boolean;
}

/** Loads these formulas' drawings, and renders again as they arrive. */
export function useDrawings(formulas: Formula[]): LoadedDrawings {
  const drawings = drawingsOf(useCache());
  const waiting = useSyncExternalStore(
    drawings.subscribe,
    () => formulas.filter((each) => drawings.get(each) === undefined).length,
  );
  const isLoading = useSyncExternalStore(
    drawings.subscribe,
    () => waiting > 0 && !drawings.isStalled,
  );
  useEffect(() => {
    if (waiting === 0) return;
    const load = (): void => void drawings.load(formulas);
    load();
    return onConnectionChange(load);
  }, [drawings, formulas, waiting]);
  return { get: (formula) => drawings.get(formula), isLoading };
}

/** Loads the drawings of a text that is about to scroll into view, so that it is laid out only once. */
export function usePreloadDrawings(markdown: string): void {
  const drawings = drawingsOf(useCache());
  useEffect(() => {
    const afterThisFrame = setTimeout(() => {
      void drawings.load(
        findFormulas(markdown).filter((each) => typeof each !== "string"),
      );
    });
    return () => clearTimeout(afterThisFrame);
  }, [drawings, markdown]);
}
