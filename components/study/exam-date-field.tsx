import type { ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { Chip, ChipRow } from "@/components/ui/chip";
import { DateField } from "@/components/ui/date-field";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import type { ExamFormHandle } from "@/hooks/study/use-exam-form";
import { useToday } from "@/hooks/study/use-today";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { upcomingDates } from "@/shared/syllabus/syllabus";
import { daysBetween } from "@/shared/time/day";

export function ExamDateField({
  form: { control, setValue },
}: {
  form: ExamFormHandle;
}): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const today = useToday();
  const examType = examTypeSchema.safeParse(
    useWatch({ control, name: "examType" }),
  ).data;
  const {
    field,
    fieldState: { error },
  } = useController({ control, name: "examDate" });
  const official = examType ? upcomingDates(examType, today) : [];
  const count = daysBetween(today, field.value);
  const change = (date: string): void =>
    setValue("examDate", date, { shouldDirty: true, shouldValidate: !!error });

  return (
    <View className="gap-3">
      <DateField
        label={t("exam.date")}
        value={field.value}
        onChange={change}
        min={today}
        hint={count > 0 ? t("exam.inDays", { count }) : undefined}
        error={error && errorText(error.message)}
      />
      {official.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t("exam.official")}
          className="gap-1"
        >
          <Text variant="label">{t("exam.official")}</Text>
          <ChipRow>
            {official.map(({ name, date }) => (
              <Chip
                key={date}
                label={`${name} · ${format.date(date)}`}
                selected={date === field.value}
                onPress={() => change(date)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
