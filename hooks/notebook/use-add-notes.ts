import { useCallback } from "react";
import { useNotebook } from "@/hooks/notebook/use-notebook";
import { addNotes, type NotesToAdd } from "@/lib/notebook/add-notes";

export function useAddNotes(): (request: NotesToAdd) => Promise<string> {
  const notebook = useNotebook();
  return useCallback((request) => addNotes(notebook, request), [notebook]);
}
