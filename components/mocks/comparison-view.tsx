import type { ReactElement } from "react";
import { TrendChart } from "@/components/mocks/trend-chart";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Comparison, SectionResult } from "@/shared/mocks/comparison";

export function ComparisonView({
  trend,
  change,
  sections,
}: Comparison): ReactElement {
  const { t } = useTranslation("mocks");
  const weakestFirst = [...sections].sort((a, b) => a.ratio - b.ratio);
  return (
    <>
      <Section title={t("trend")} trailing={<ChangeBadge change={change} />}>
        <Card>
          {trend.length > 1 ? (
            <TrendChart trend={trend} />
          ) : (
            <Text color="muted">{t("firstMock")}</Text>
          )}
        </Card>
      </Section>
      <SectionResults
        title={t("weak")}
        note={t("weakNote")}
        results={weakestFirst.filter(({ weak }) => weak)}
      />
      <SectionResults
        title={t("strong")}
        results={weakestFirst.filter(({ weak }) => !weak).reverse()}
      />
    </>
  );
}

function ChangeBadge({
  change,
}: {
  change: number | null;
}): ReactElement | null {
  const format = useFormat();
  if (change === null) return null;
  const label = format.number(change, 2);
  if (change > 0)
    return <Badge tone="success" icon="trending-up" label={`+${label}`} />;
  return change < 0 ? (
    <Badge tone="error" icon="trending-down" label={label} />
  ) : (
    <Badge tone="muted" icon="trending-flat" label={label} />
  );
}

function SectionResults({
  title,
  note,
  results,
}: {
  title: string;
  note?: string;
  results: SectionResult[];
}): ReactElement | null {
  const { t } = useTranslation("mocks");
  const format = useFormat();
  if (results.length === 0) return null;
  return (
    <Section title={title}>
      <Card role="group" aria-label={title} className="gap-4">
        {results.map(({ id, name, net, questions, change, ratio, weak }) => (
          <View key={id} className="gap-1.5">
            <View className="flex-row flex-wrap items-center justify-end gap-x-2">
              <Text variant="strong" className="min-w-[40%] flex-1">
                {name}
              </Text>
              <ChangeBadge change={change} />
              <Text variant="strong">
                {format.number(net, 2)}
                <Text variant="caption"> / {questions}</Text>
              </Text>
            </View>
            <ProgressBar
              label={name}
              value={ratio}
              color={weak ? "amber" : "green"}
            />
            <Text variant="caption">
              {t("recentRatio", {
                percent: format.percent(Math.max(0, ratio)),
              })}
            </Text>
          </View>
        ))}
        {!!note && <Text variant="caption">{note}</Text>}
      </Card>
    </Section>
  );
}
