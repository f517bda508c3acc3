import type { ReactElement } from "react";
import { ScrollView } from "react-native";
import { Paragraph } from "@/components/formulas/paragraph";
import { View } from "@/components/ui/view";
import type { Span } from "@/lib/formulas/markdown";
import { textOfSpans } from "@/lib/formulas/plain-text";

/** Each row is laid out alone, so a column's width is estimated from its longest text. */
function widthOf(rows: Span[][][], column: number): number {
  const lengths = rows.map((row) => textOfSpans(row[column] ?? []).length);
  return Math.min(150, 32 + 9 * Math.max(...lengths));
}

export function Table({ rows }: { rows: Span[][][] }): ReactElement {
  const widths = rows[0]?.map((_, column) => widthOf(rows, column)) ?? [];
  return (
    <View className="overflow-hidden rounded-xl border border-border">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" className="grow">
          {rows.map((row, at) => (
            <View
              key={at}
              role="row"
              className={`flex-row ${at === 0 ? "bg-primary/10" : "border-t border-border"}`}
            >
              {row.map((spans, column) => (
                <View
                  key={column}
                  role={at === 0 ? "columnheader" : "cell"}
                  className="grow px-2.5 py-2"
                  style={{ width: widths[column] }}
                >
                  <Paragraph spans={spans} size="body" />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
