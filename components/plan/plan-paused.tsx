import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";

/** Stands where the tasks would be, on the exam day and after it. */
export function PlanPaused({
  isExamDay,
}: {
  isExamDay: boolean;
}): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  if (isExamDay)
    return (
      <EmptyState
        icon="emoji-events"
        title={t("examDay.title")}
        message={t("examDay.message")}
      />
    );
  return (
    <EmptyState
      icon="event"
      title={t("paused.title")}
      message={t("paused.message")}
      action={{
        label: t("paused.action"),
        onPress: () => navigation.navigate("ExamSettings"),
      }}
    />
  );
}
