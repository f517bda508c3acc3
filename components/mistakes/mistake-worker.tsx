import type { ReactElement } from "react";
import { InkStudio } from "@/components/mistakes/ink-studio";
import { useUpkeep } from "@/hooks/mistakes/use-upkeep";

/** The mistake notebook's background work. It shows nothing. */
export function MistakeWorker(): ReactElement {
  useUpkeep();
  return <InkStudio />;
}
