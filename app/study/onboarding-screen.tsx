import { type ReactElement, useState } from "react";
import { DailyMinutesField } from "@/components/study/daily-minutes-field";
import { ExamChoice } from "@/components/study/exam-choice";
import { ExamDateField } from "@/components/study/exam-date-field";
import { FinishedTopicsField } from "@/components/study/finished-topics-field";
import { OnboardingBar } from "@/components/study/onboarding-bar";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useExamForm } from "@/hooks/study/use-exam-form";
import { useStore } from "@/hooks/sync/use-store";
import { useTranslation } from "@/hooks/ui/use-translation";
import { saveProfile } from "@/lib/study/profile";
import type { ExamSettings } from "@/shared/study/forms";
import { examTypeSchema } from "@/shared/syllabus/exam-type";
import { trackOf } from "@/shared/syllabus/syllabus";

const STEPS = [
  { name: "exam", icon: null, fields: ["examType", "track"] },
  { name: "date", icon: "event", fields: ["examDate"] },
  { name: "minutes", icon: "schedule", fields: ["dailyMinutes"] },
  { name: "topics", icon: null, fields: [] },
] as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const store = useStore();
  const form = useExamForm();
  const [index, setIndex] = useState(0);
  const [finishedIds, setFinishedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const { name, icon, fields } = STEPS[index]!;
  const isLast = name === "topics";

  const next = async (): Promise<void> => {
    if (await form.trigger(fields)) setIndex(index + 1);
  };
  const save = (settings: ExamSettings): void => {
    const ids = trackOf(settings).topics.map(({ id }) => id);
    void saveProfile(
      store,
      settings,
      ids.filter((id) => finishedIds.has(id)),
    );
  };
  // Only the date can have gone bad since its step, at midnight.
  const finish = form.handleSubmit(save, () => setIndex(1));

  return (
    <Screen
      scroll={!isLast}
      header={
        <OnboardingBar
          step={index + 1}
          total={STEPS.length}
          onBack={() => setIndex(index - 1)}
        />
      }
      footer={
        <Button
          label={isLast ? t("onboarding.finish") : t("common:actions.continue")}
          onPress={isLast ? finish : next}
        />
      }
    >
      {icon && <IconTile icon={icon} size={56} />}
      <View className={isLast ? "gap-1.5 p-4" : "gap-1.5"}>
        <Text role="heading" variant="figure">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text color="muted">{t(`onboarding.${name}.hint`)}</Text>
      </View>
      {name === "exam" && <ExamChoice form={form} />}
      {name === "date" && <ExamDateField form={form} />}
      {name === "minutes" && <DailyMinutesField form={form} onSubmit={next} />}
      {isLast && (
        <FinishedTopicsField
          subjects={
            trackOf({
              examType: examTypeSchema.parse(form.getValues("examType")),
              track: form.getValues("track"),
            }).subjects
          }
          value={finishedIds}
          onChange={setFinishedIds}
        />
      )}
    </Screen>
  );
}
