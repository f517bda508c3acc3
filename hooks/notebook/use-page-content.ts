import { useDeferredValue, useMemo } from "react";
import { useRecord, useRecords } from "@/hooks/sync/use-records";
import type { PageContent } from "@/lib/notebook/page-content";
import { inkLayers } from "@/shared/notebook/ink";
import { newPage, readingId } from "@/shared/notebook/records";

/** Undefined while loading, and null if there is no such page, unless it `startsBlank`. */
export function usePageContent(
  pageId: string,
  startsBlank: boolean,
): PageContent | null | undefined {
  const saved = useRecord("notebookPage", pageId);
  const blank = useMemo(
    () => ({ ...newPage(new Date()), id: pageId, updatedAt: 0 }),
    [pageId],
  );
  const isUnsaved = startsBlank && saved === null;
  const page = isUnsaved ? blank : saved;
  const reading = useRecord("pageReading", readingId(pageId));
  const batches = useRecords("inkBatch", pageId);
  const textBoxes = useRecords("textBox", pageId);
  const marks = useRecords("questionMark", pageId);
  const notes = useRecords("mentorNote", pageId);
  // The confirmation of a mistake is drawn first, and the page behind it after.
  const items = useDeferredValue(useRecords("mistakeItem", pageId));
  const layers = useMemo(() => batches && inkLayers(batches), [batches]);

  if (!page) return page;
  if (
    reading === undefined ||
    !batches ||
    !layers ||
    !textBoxes ||
    !marks ||
    !notes ||
    !items
  )
    return undefined;
  return {
    page,
    isUnsaved,
    reading,
    batches,
    layers,
    textBoxes,
    marks,
    notes,
    items,
  };
}
