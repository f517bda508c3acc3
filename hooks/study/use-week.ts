import { useMemo } from "react";
import { useRecords } from "@/hooks/sync/use-records";
import { type Week, weekFrom } from "@/shared/plan/week";
import { type Day, weekStartOf } from "@/shared/time/day";

/** Reads this week's records and no others. Undefined while loading. */
export function useWeek(today: Day): Week | undefined {
  const monday = weekStartOf(today);
  const plans = useRecords("plan", monday);
  const tasks = useRecords("task", monday);
  const logs = useRecords("studyLog", monday);
  return useMemo(
    () => plans && tasks && logs && weekFrom({ plans, tasks, logs }, today),
    [plans, tasks, logs, today],
  );
}
