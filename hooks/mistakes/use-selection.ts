import { useCallback, useState } from "react";
import { useBackButton } from "@/hooks/ui/use-back-button";

export interface Selection {
  /** Undefined while the student is not selecting. */
  ids: ReadonlySet<string> | undefined;
  select: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  const stop = (): void => setIds(undefined);
  useBackButton(ids && stop);

  return {
    ids,
    toggle,
    select: (chosen) => setIds(new Set(chosen)),
    stop,
  };
}
