import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { useTranslation } from "@/hooks/ui/use-translation";
import type { Profile } from "@/shared/study/records";
import { isExamDay } from "@/shared/study/today";
import type { Day } from "@/shared/time/day";

/** Stands where the tasks would be, on the exam day and after it. */
export function PlanPaused({
  profile,
  today,
}: {
  profile: Profile;
  today: Day;
}): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  if (isExamDay(profile, today))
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
