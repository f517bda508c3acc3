import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { Section } from "@/components/ui/section";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { ExamFormHandle } from "@/hooks/study/use-exam-form";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { dayModeSchema } from "@/shared/study/records";
import { weekOf } from "@/shared/time/day";

export function WeekdayModesField({
  form: { control },
}: {
  form: ExamFormHandle;
}): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const { field } = useController({ control, name: "weekdays" });
  const names = weekOf(useToday()).map((day) => format.date(day, "weekday"));
  const options = dayModeSchema.options.map((value) => ({
    value,
    label: t(`mode.${value}`),
  }));
  return (
    <Section title={t("settings.week")}>
      <Text variant="caption">{t("mode.hint")}</Text>
      {names.map((name, weekday) => (
        <View key={name} className="flex-row items-center gap-2">
          <Text variant="label" maxFontSizeMultiplier={1.05} className="flex-1">
            {name}
          </Text>
          <View className="w-[72%]">
            <Segmented
              label={name}
              options={options}
              value={field.value[weekday]!}
              onChange={(chosen) =>
                field.onChange(
                  field.value.map((mode, at) =>
                    at === weekday ? chosen : mode,
                  ),
                )
              }
            />
          </View>
        </View>
      ))}
    </Section>
  );
}
