import { useMemo } from "react";
import { useMistakeShare } from "@/hooks/plan/use-mistake-share";
import { useProfile } from "@/hooks/study/use-profile";
import { useToday } from "@/hooks/study/use-today";
import { useRecords } from "@/hooks/sync/use-records";
import type { PlanState } from "@/lib/plan/rebuild";
import { subjectRatios } from "@/shared/mocks/weakness";
import { weekStartOf } from "@/shared/time/day";

/** Reads the student's whole history. Undefined while loading. */
export function usePlanState(): PlanState | undefined {
  const today = useToday();
  const profile = useProfile();
  const progress = useRecords("topicProgress");
  const logs = useRecords("studyLog");
  const mocks = useRecords("mockExam");
  const plans = useRecords("plan", weekStartOf(today));
  const tasks = useRecords("task", weekStartOf(today));
  const mistakeMinutes = useMistakeShare(today)?.minutes;
  const ratios = useMemo(
    () => profile && mocks && subjectRatios(profile.examType, mocks),
    [profile, mocks],
  );

  return useMemo(() => {
    if (!profile || !progress || !logs || !ratios || !plans || !tasks)
      return undefined;
    if (mistakeMinutes === undefined) return undefined;
    return {
      today,
      profile,
      progress,
      logs,
      ratios,
      mistakeMinutes,
      plans,
      tasks,
    };
  }, [today, profile, progress, logs, ratios, mistakeMinutes, plans, tasks]);
}
