import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue } from "react";
import { PremiumGate } from "@/components/billing/premium-gate";
import { PaceAdvice } from "@/components/plan/plan-advice";
import { PlanDays } from "@/components/plan/plan-days";
import { PlanPaused } from "@/components/plan/plan-paused";
import { RebuildButton } from "@/components/plan/rebuild-button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { LoadingScreen } from "@/components/ui/screen-boundary";
import { TopBar } from "@/components/ui/top-bar";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { useFormat } from "@/hooks/ui/use-format";
import { useTranslation } from "@/hooks/ui/use-translation";
import { addDays, weekStartOf } from "@/shared/time/day";

export function PlanScreen(): ReactElement {
  return (
    <PremiumGate>
      <WeekPlan />
    </PremiumGate>
  );
}

function WeekPlan(): ReactElement {
  const { t } = useTranslation("study");
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const profile = useProfile();
  const week = useWeek(today);
  const state = useDeferredValue(usePlanState());
  if (!profile || !week?.isPlanned) return <LoadingScreen />;
  const monday = weekStartOf(today);
  const isPaused = today >= profile.examDate;

  return (
    <Screen
      header={
        <TopBar
          title={t("plan.title")}
          caption={`${format.date(monday, "short")} – ${format.date(addDays(monday, 6), "short")}`}
          action={
            <IconButton
              icon="tune"
              label={t("settings.title")}
              onPress={() =>
                navigation.navigate("ExamSettings", { part: "time" })
              }
            />
          }
        />
      }
      footer={!isPaused && <RebuildButton />}
    >
      {state && <PaceAdvice state={state} />}
      {isPaused ? (
        <PlanPaused profile={profile} today={today} />
      ) : (
        <PlanDays week={week} profile={profile} />
      )}
    </Screen>
  );
}
