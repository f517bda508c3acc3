import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Chip, ChipRow } from "@/components/ui/chip";
import { FormField } from "@/components/ui/form-field";
import { View } from "@/components/ui/view";
import type { ExamFormHandle } from "@/hooks/study/use-exam-form";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";

const COMMON_MINUTES = [60, 90, 120, 180, 240, 300, 360];

export function DailyMinutesField({
  form: { control, setValue },
  onSubmit,
}: {
  form: ExamFormHandle;
  onSubmit?: () => void;
}): ReactElement {
  const { t } = useTranslation("study");
  const format = useFormat();
  const typed = useWatch({ control, name: "dailyMinutes" });
  return (
    <View className="gap-2">
      <FormField
        control={control}
        name="dailyMinutes"
        label={t("exam.minutes")}
        hint={t("exam.minutesHint")}
        inputMode="numeric"
        maxLength={6}
        selectTextOnFocus
        onSubmitEditing={onSubmit}
      />
      <View role="radiogroup" aria-label={t("exam.commonTimes")}>
        <ChipRow>
          {COMMON_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              label={format.duration(minutes)}
              selected={Number(typed) === minutes}
              onPress={() =>
                setValue("dailyMinutes", String(minutes), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
