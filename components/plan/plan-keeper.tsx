import type { ReactNode } from "react";
import {
  useMistakeTaskUpkeep,
  usePlanUpkeep,
} from "@/hooks/plan/use-plan-upkeep";
import { useToday } from "@/hooks/study/use-today";
import { useWeek } from "@/hooks/study/use-week";
import { useHasArrived } from "@/hooks/sync/use-sync-status";
import type { WeekDay } from "@/shared/plan/week";

/** Keeps the plan up to date behind every screen. It reads the history only after Home has its week. */
export function PlanKeeper(): ReactNode {
  const hasArrived = useHasArrived("ready");
  const week = useWeek(useToday());
  return hasArrived && week ? <Upkeep today={week.today} /> : null;
}

function Upkeep({ today }: { today: WeekDay }): null {
  usePlanUpkeep();
  useMistakeTaskUpkeep(today);
  return null;
}
