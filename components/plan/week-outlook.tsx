import { memo, type ReactNode, useDeferredValue } from "react";
import { FinishOffers, PaceAdvice } from "@/components/plan/plan-advice";
import { WeekCard } from "@/components/plan/week-card";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import type { Week } from "@/shared/plan/week";
import type { Profile } from "@/shared/study/records";

/** What follows today's tasks. It is deferred, so that the tasks and their ticks are drawn first. */
export const WeekOutlook = memo(function WeekOutlook(props: {
  week: Week;
  profile: Profile;
}): ReactNode {
  const week = useDeferredValue<Week | null>(props.week, null);
  const state = useDeferredValue(usePlanState());
  return (
    <>
      {state && <FinishOffers state={state} />}
      {week && <WeekCard week={week} profile={props.profile} />}
      {state && <PaceAdvice state={state} />}
    </>
  );
});
