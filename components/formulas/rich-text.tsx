import { memo, type ReactElement } from "react";
import { FormulaBox } from "@/components/formulas/formula-box";
import { Paragraph } from "@/components/formulas/paragraph";
import { Table } from "@/components/formulas/table";
import type { TextSize } from "@/components/formulas/text-sizes";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { type Block, parseMarkdown } from "@/lib/formulas/markdown";

function viewOf(block: Block, key: number, size: TextSize): ReactElement {
  switch (block.type) {
    case "paragraph":
      return <Paragraph key={key} spans={block.spans} size={size} />;
    case "formula":
      return <FormulaBox key={key} formula={block.formula} size={size} />;
    case "table":
      return <Table key={key} rows={block.rows} />;
    case "list":
      return (
        <View key={key} role="list" className="gap-1">
          {block.items.map(({ marker, blocks }, at) => (
            <View key={at} role="listitem" className="flex-row gap-1.5">
              <Text
                variant={size}
                color="primary"
                className="min-w-3.5 font-bold"
              >
                {marker}
              </Text>
              <View className="flex-1 gap-1">{viewsOf(blocks, size)}</View>
            </View>
          ))}
        </View>
      );
    case "quote":
      return (
        <View key={key} className="gap-2 border-l-[3px] border-primary/40 pl-3">
          {viewsOf(block.blocks, size)}
        </View>
      );
    case "code":
      return (
        <View key={key} className="rounded-xl bg-primary/5 p-3">
          <Text variant="code">{block.text}</Text>
        </View>
      );
    case "rule":
      return <View key={key} className="my-1 h-px bg-border" />;
  }
}

function viewsOf(blocks: Block[], size: TextSize): ReactElement[] {
  return blocks.map((block, at) => viewOf(block, at, size));
}

interface RichTextProps {
  text: string;
  size?: TextSize;
  /** Holds back a formula that has not been written to its end. */
  isStreaming?: boolean;
}

/** Markdown with LaTeX formulas. It loads no image, follows no link and runs no HTML. */
export const RichText = memo(function RichText({
  text,
  size = "answer",
  isStreaming,
}: RichTextProps): ReactElement {
  return (
    <View className="gap-2">
      {viewsOf(parseMarkdown(text, isStreaming), size)}
    </View>
  );
});
