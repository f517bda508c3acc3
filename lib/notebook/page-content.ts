import type { InkLayer, SavedBatch } from "@/shared/notebook/ink";
import type { SavedMark } from "@/shared/notebook/questions";
import type { SavedTextBox } from "@/shared/notebook/text-layout";
import type { PageReading } from "@/shared/pages/reading";
import type { Stored } from "@/shared/sync/kinds";

/** A page with all of its records. */
export interface PageContent {
  page: Stored<"notebookPage">;
  /** True for blank paper until something is put on it. */
  isUnsaved: boolean;
  reading: PageReading | null;
  batches: readonly SavedBatch[];
  layers: readonly InkLayer[];
  textBoxes: readonly SavedTextBox[];
  marks: readonly SavedMark[];
  notes: readonly Stored<"mentorNote">[];
  /** The mistake items made from this page. Each has the id of its question. */
  items: readonly { id: string }[];
}
