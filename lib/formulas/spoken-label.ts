import type { Span } from "@/lib/formulas/markdown";
import { textOfSpans } from "@/lib/formulas/plain-text";

/** A phone's screen reader skips the views inside a text, so a paragraph with formulas is spelled out. */
export function spokenLabel(spans: Span[]): string | undefined {
  return spans.some((span) => "tex" in span) ? textOfSpans(spans) : undefined;
}
