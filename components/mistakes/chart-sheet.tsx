import type { ReactElement } from "react";
import { classNames } from "@/components/ui/class-names";
import { Section } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { facetLabel, facetValues } from "@/lib/mistakes/facets";
import type { MistakeFilter } from "@/shared/mistakes/filter";
import type { Mistake } from "@/shared/mistakes/mistake";

const MOST_BARS = 6;

const charts = [
  {
    facet: "topicId",
    title: "chart.byTopic",
    empty: "chart.noTopics",
    fill: "bg-primary",
  },
  {
    facet: "cause",
    title: "chart.byCause",
    empty: "chart.noCauses",
    fill: "bg-amber",
  },
] as const;

interface ChartSheetProps {
  mistakes: readonly Mistake[];
  onChoose: (filter: MistakeFilter) => void;
  onClose: () => void;
}

/** Mistakes by topic and by cause. A bar opens its questions. */
export function ChartSheet({
  mistakes,
  onChoose,
  onClose,
}: ChartSheetProps): ReactElement {
  const { t } = useTranslation("mistakes");
  const format = useFormat();
  const today = useToday();
  return (
    <Sheet visible title={t("chart.title")} onClose={onClose}>
      {charts.map(({ facet, title, empty, fill }) => {
        const bars = facetValues(facet, mistakes, today).slice(0, MOST_BARS);
        const longest = bars[0]?.count ?? 0;
        return (
          <Section key={facet} title={t(title)}>
            <View>
              {bars.length === 0 && <Text color="muted">{t(empty)}</Text>}
              {bars.map(({ value, count }) => (
                <Touchable
                  key={value}
                  className="min-h-11 justify-center gap-1"
                  onPress={() => onChoose({ [facet]: value })}
                >
                  <View className="flex-row items-center gap-3">
                    <Text numberOfLines={1} className="flex-1">
                      {facetLabel(facet, value, t)}
                    </Text>
                    <Text variant="label">{format.number(count)}</Text>
                  </View>
                  <View className="h-2 rounded-full bg-border">
                    <View
                      className={classNames("h-2 min-w-2 rounded-full", fill)}
                      style={{ width: `${(100 * count) / longest}%` }}
                    />
                  </View>
                </Touchable>
              ))}
            </View>
          </Section>
        );
      })}
    </Sheet>
  );
}
