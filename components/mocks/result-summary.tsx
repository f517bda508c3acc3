import type { ReactElement } from "react";
import { Card } from "@/components/ui/card";
import { Figures } from "@/components/ui/figures";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import {
  addCounts,
  netScore,
  officialScore,
  totalNet,
} from "@/shared/mocks/net";
import { entryName } from "@/shared/mocks/names";
import type { MockExam } from "@/shared/mocks/records";

/** The part of a mock's result that is free. */
export function ResultSummary({
  mock,
  withSections,
}: {
  mock: MockExam;
  withSections: boolean;
}): ReactElement {
  const { t } = useTranslation("mocks");
  const format = useFormat();
  const { correct, wrong, blank } = addCounts(mock.sections);
  const score = officialScore(mock);
  return (
    <View className="gap-3">
      <Card tint="primary" className="gap-2">
        <View className="items-center">
          <Text variant="label" color="muted">
            {t("totalNet")}
          </Text>
          <Text
            variant="hero"
            color="primary"
            className="text-[40px] leading-[48px]"
          >
            {format.number(totalNet(mock), 2)}
          </Text>
          {score !== null && (
            <Text variant="label">
              {t("officialScore", { score: format.number(score, 2) })}
            </Text>
          )}
        </View>
        {withSections &&
          mock.sections.map((entry) => (
            <View key={entry.section} className="flex-row gap-3">
              <Text className="flex-1">{entryName(entry)}</Text>
              <Text variant="strong">
                {t("net", {
                  net: format.number(netScore(mock.examType, entry), 2),
                })}
              </Text>
            </View>
          ))}
      </Card>
      <Figures
        items={[
          { value: `${correct}`, label: t("correct"), tone: "success" },
          { value: `${wrong}`, label: t("wrong"), tone: "error" },
          { value: `${blank}`, label: t("blank"), tone: "muted" },
        ]}
      />
    </View>
  );
}
