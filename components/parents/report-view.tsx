import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { Figures } from "@/components/ui/figures";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Report } from "@/shared/parents/report";

/** Drawn for the parent, and for the student as a preview, so the two cannot differ. */
export function ReportView({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation("parents", { keyPrefix: "report" });
  const format = useFormat();
  const { weakTopics } = report;
  const figures = ["minutesThisWeek", "questionsSolved", "streak"] as const;
  return (
    <View className="gap-2.5">
      <Figures
        items={figures.map((name) => ({
          value: format.number(report[name]),
          label: t(name),
        }))}
      />
      <Card className="gap-2.5">
        <Text variant="strong">{t("weakTopics")}</Text>
        {!weakTopics?.length && (
          <Text color="muted">{t(weakTopics ? "noneWeak" : "noMock")}</Text>
        )}
        {weakTopics?.map(({ subject, topics }) => (
          <View key={subject} className="border-l-[3px] border-amber pl-2.5">
            <Text variant="label" color="warning">
              {subject}
            </Text>
            <Text>{topics.join(" · ")}</Text>
          </View>
        ))}
        {!!weakTopics?.length && <Text variant="caption">{t("weakNote")}</Text>}
      </Card>
    </View>
  );
}
