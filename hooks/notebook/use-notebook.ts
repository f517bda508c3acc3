import { useMemo } from "react";
import { useFiles } from "@/hooks/sync/use-files";
import { useStore } from "@/hooks/sync/use-store";
import type { Notebook } from "@/lib/notebook/create-pages";

export function useNotebook(): Notebook {
  const store = useStore();
  const files = useFiles();
  return useMemo(() => ({ store, files }), [store, files]);
}
