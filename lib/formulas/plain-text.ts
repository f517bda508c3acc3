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
        .map(({ marker, blocks }) => `${marker} ${textOfBlocks(blocks)}`)
        .join("\n");
    case "quote":
      return textOfBlocks(block.blocks);
    case "table":
      return block.rows
        .map((row) => row.map(textOfSpans).join("\t"))
        .join("\n");
    case "code":
      return block.text;
    case "rule":
      return "";
  }
}

function textOfBlocks(blocks: Block[]): string {
  return blocks.map(textOfBlock).join("\n");
}

/** Markdown with formulas in ordinary characters, fit to paste anywhere. */
export function plainLines(markdown: string): string {
  return textOfBlocks(parseMarkdown(markdown));
}

/** The same on one line, for previews and labels. */
export function plainText(markdown: string): string {
  return plainLines(markdown).replace(/\s+/g, " ").trim();
}
