import type { ReactElement } from "react";
import { SectionCard } from "@/components/mocks/section-card";
import { Button } from "@/components/ui/button";
import { DateField } from "@/components/ui/date-field";
import { Screen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { View } from "@/components/ui/view";
import { useFieldChain } from "@/hooks/mocks/use-field-chain";
import { useMockForm, type MockFormStart } from "@/hooks/mocks/use-mock-form";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { rowsOf } from "@/shared/mocks/draft";
import { officialScore, totalNet } from "@/shared/mocks/net";

export function MockForm(start: MockFormStart): ReactElement {
  const { t } = useTranslation(["mocks", "common"]);
  const format = useFormat();
  const today = useToday();
  const { draft, change, type, readings, entries, problem, save } =
    useMockForm(start);
  const results = { examType: start.examType, sections: entries };
  const score = officialScore(results);

  const chain = useFieldChain(
    readings
      .flatMap(({ section }) => rowsOf(section, draft))
      .map(({ id }) => id),
  );

  return (
    <Screen
      header={<TopBar title={t(start.saved ? "editTitle" : "newTitle")} />}
      className="gap-3"
      footer={
        <>
          {problem && (
            <Text role="alert" variant="label" color="error">
              {t(`problems.${problem}`)}
            </Text>
          )}
          <View className="flex-row items-center gap-4">
            <View role="status" aria-label={t("totalNet")} className="flex-1">
              <Text variant="caption">{t("totalNet")}</Text>
              <Text variant="figure" color="primary">
                {format.number(totalNet(results), 2)}
              </Text>
              {score !== null && (
                <Text variant="caption">
                  {t("officialScore", { score: format.number(score, 2) })}
                </Text>
              )}
            </View>
            <Button
              label={t("common:actions.save")}
              className="flex-1"
              onPress={save}
            />
          </View>
        </>
      }
    >
      {start.papers.length > 1 && (
        <Segmented
          label={t("paper")}
          options={start.papers.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={draft.paper}
          onChange={(paper) => change({ paper })}
        />
      )}
      <DateField
        label={t("date")}
        error={problem === "date" ? t("problems.dateField") : undefined}
        value={draft.date}
        max={today}
        onChange={(date) => change({ date })}
      />
      <Text color="muted">{t("entryHint")}</Text>
      {readings.map((reading) => (
        <SectionCard
          key={reading.section.id}
          {...reading}
          examType={start.examType}
          draft={draft}
          chain={chain}
          onChange={change}
          onType={type}
        />
      ))}
    </Screen>
  );
}
