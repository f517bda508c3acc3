import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-table";
import type { StudyParams } from "@/app/study/screens";
import { PaceNotice } from "@/components/plan/pace-notice";
import { DailyMinutesField } from "@/components/study/daily-minutes-field";
import { ExamChoice } from "@/components/study/exam-choice";
import { ExamDateField } from "@/components/study/exam-date-field";
import { WeekdayModesField } from "@/components/study/weekday-modes-field";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { Section } from "@/components/ui/section";
import { TopBar } from "@/components/ui/top-bar";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import { useExamForm } from "@/hooks/study/use-exam-form";
import { useStore } from "@/hooks/sync/use-store";
import { useFormat } from "@/hooks/ui/use-format";
import { useLeaveGuard } from "@/hooks/ui/use-leave-guard";
import { useTranslation } from "@/hooks/ui/use-translation";
import { showToast } from "@/lib/feedback/toast";
import { saveProfile } from "@/lib/study/profile";
import type { PlanInput } from "@/shared/plan/student";
import { examFormSchema } from "@/shared/study/forms";

export function ExamSettingsScreen({
  route,
}: ScreenProps<StudyParams, "ExamSettings">): ReactElement {
  const state = usePlanState();
  if (!state) return <LoadingScreen />;
  return (
    <ExamSettingsForm
      input={state}
      isTimeFirst={route.params?.part === "time"}
    />
  );
}

interface ExamSettingsFormProps {
  input: PlanInput;
  isTimeFirst: boolean;
}

function ExamSettingsForm({
  input,
  isTimeFirst,
}: ExamSettingsFormProps): ReactElement {
  const { t } = useTranslation(["study", "common"]);
  const navigation = useNavigation();
  const format = useFormat();
  const store = useStore();
  const { profile, today } = input;
  const form = useExamForm(profile);
  const typed = useWatch({ control: form.control });
  const valid = examFormSchema(today).safeParse(typed).data;
  const allowLeaving = useLeaveGuard(form.formState.isDirty, {
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.confirm"),
  });

  const save = form.handleSubmit((settings) => {
    void saveProfile(store, settings);
    showToast({ text: t("settings.saved") });
    allowLeaving();
    navigation.goBack();
  });
  const takeAdvice = (minutes: number): ButtonProps => ({
    label: t("pace.use", { duration: format.duration(minutes) }),
    onPress: () =>
      form.setValue("dailyMinutes", String(minutes), { shouldDirty: true }),
  });

  const exam = (
    <>
      <ExamChoice form={form} />
      {typed.examType !== profile.examType && (
        <Notice
          message={t("settings.keepsProgress", { exam: profile.examType })}
        />
      )}
      <ExamDateField form={form} />
    </>
  );
  const isRefused = form.formState.isSubmitted && !valid;

  return (
    <Screen
      header={<TopBar title={t("settings.title")} />}
      footer={
        <>
          {isRefused && <Notice tone="error" message={t("settings.refused")} />}
          <Button label={t("common:actions.save")} onPress={save} />
        </>
      }
    >
      {!isTimeFirst && exam}
      <DailyMinutesField form={form} />
      {valid && (
        <PaceNotice
          input={{ ...input, profile: { ...profile, ...valid } }}
          action={takeAdvice}
        />
      )}
      <WeekdayModesField form={form} />
      {isTimeFirst && <Section title={t("exam.label")}>{exam}</Section>}
    </Screen>
  );
}
