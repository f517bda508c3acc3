import type { Box } from "@/shared/geometry/box";
import type { PageReading } from "@/shared/pages/reading";

/** A word of a PDF's text layer, placed in fractions of its page. */
export interface PrintedWord extends Box {
  text: string;
}

/** What is printed on a page, whichever exam its reader sits. */
export interface PageFindings extends Pick<
  PageReading,
  "questions" | "passages" | "pageNumber" | "straightened"
> {
  /** The lines above the questions, the most prominent first. */
  headings: string[];
}
