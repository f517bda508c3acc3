import { type Block, parseMarkdown, type Span } from "@/lib/formulas/markdown";
import { readableTex } from "@/lib/formulas/readable-tex";

export function textOfSpans(spans: Span[]): string {
  return spans
    .map((span) => ("tex" in span ? readableTex(span.tex) : span.text))
    .join("");
}

function textOfBlock(block: Block): string {
  switch (block.type) {
    case "paragraph":
      return textOfSpans(block.spans);
    case "formula":
      return readableTex(block.formula.tex);
    case "list":
      return block.items
        .flatMap((item) => [item.marker, ...item.blocks.map(textOfBlock)])
        .join(" ");
    case "quote":
      return block.blocks.map(textOfBlock).join(" ");
    case "table":
      return block.rows.flat().map(textOfSpans).join(" ");
    case "code":
      return block.text;
    case "rule":
      return "";
  }
}

/** Markdown with formulas as one readable line, for previews, labels and print. */
export function plainText(markdown: string): string {
  return parseMarkdown(markdown)
    .map(textOfBlock)
    .join(" ")
    .replace(/\s+/g, " ")
    .trim();
}
