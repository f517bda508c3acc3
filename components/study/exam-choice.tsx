import type { ReactElement, ReactNode } from "react";
import { useController } from "react-hook-form";
import { Chip, ChipRow } from "@/components/ui/chip";
import { classNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { View } from "@/components/ui/view";
import type { ExamFormHandle } from "@/hooks/study/use-exam-form";
import { useToday } from "@/hooks/study/use-today";
import { useTranslation } from "@/hooks/ui/use-translation";
import { errorText } from "@/lib/i18n/error-text";
import { type ExamType, examTypeSchema } from "@/shared/syllabus/exam-type";
import { examOf, upcomingDates } from "@/shared/syllabus/syllabus";

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

/** The exam, and its track where it has several. Choosing an exam offers its next official date. */
export function ExamChoice({ form }: { form: ExamFormHandle }): ReactElement {
  const { t } = useTranslation("study");
  const today = useToday();
  const exam = useController({ control: form.control, name: "examType" });
  const track = useController({ control: form.control, name: "track" });
  const chosen = examTypeSchema.safeParse(exam.field.value).data;
  const tracks = chosen ? examOf(chosen).tracks : [];

  const choose = (examType: ExamType): void => {
    if (examType === chosen) return;
    form.setValue("examType", examType, AS_TYPED);
    if (examType === form.formState.defaultValues?.examType) {
      form.resetField("track");
      form.resetField("examDate");
      return;
    }
    form.setValue("track", examOf(examType).tracks.length > 1 ? "" : null);
    form.setValue("examDate", upcomingDates(examType, today)[0]?.date ?? "");
    form.clearErrors(["track", "examDate"]);
  };

  return (
    <View className="gap-4">
      <View
        role="radiogroup"
        aria-label={t("exam.label")}
        className="flex-row flex-wrap gap-2.5"
      >
        {examTypeSchema.options.map((examType) => (
          <Touchable
            key={examType}
            role="radio"
            aria-checked={examType === chosen}
            onPress={() => choose(examType)}
            className={classNames(
              "grow basis-[40%] rounded-2xl border-[1.5px] px-3.5 py-3",
              examType === chosen
                ? "border-primary bg-primary/10"
                : "border-border bg-surface",
            )}
          >
            <Text
              variant="title"
              color={examType === chosen ? "primary" : "foreground"}
            >
              {examType}
            </Text>
            <Text variant="caption">{t(`exam.about.${examType}`)}</Text>
          </Touchable>
        ))}
      </View>
      <ChoiceError code={exam.fieldState.error?.message} />
      {tracks.length > 1 && (
        <View role="radiogroup" aria-label={t("exam.track")} className="gap-1">
          <Text variant="label">{t("exam.track")}</Text>
          <ChoiceError code={track.fieldState.error?.message} />
          <ChipRow>
            {tracks.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === track.field.value}
                onPress={() => form.setValue("track", id, AS_TYPED)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

function ChoiceError({ code }: { code: string | undefined }): ReactNode {
  if (!code) return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {errorText(code)}
    </Text>
  );
}
