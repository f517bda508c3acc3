import { useDeferredValue, useEffect, useRef } from "react";
import { useMistakeShare } from "@/hooks/plan/use-mistake-share";
import { usePlanState } from "@/hooks/plan/use-plan-state";
import { useStore } from "@/hooks/sync/use-store";
import { newId } from "@/lib/ids";
import { isOutOfDate, rebuildPlan } from "@/lib/plan/rebuild";
import { tickTask } from "@/lib/study/log";
import { activePlan } from "@/shared/plan/agenda";
import { basisOf } from "@/shared/plan/basis";
import { activityOf } from "@/shared/plan/task";
import type { WeekDay } from "@/shared/plan/week";

/** Two devices that disagree for a while, say about the date, must not rebuild in turn for ever. */
const MOST_REBUILDS_FROM_ONE_BASIS = 2;

/** Rebuilds the plan each day, and whenever something that it was built from changes. */
export function usePlanUpkeep(): void {
  const store = useStore();
  // The tick that changed the state is drawn first.
  const state = useDeferredValue(usePlanState());
  const last = useRef({ basis: "", rebuilds: 0 });

  useEffect(() => {
    if (!state || !isOutOfDate(state)) return;
    const basis = `${state.today} ${basisOf(state)}`;
    const rebuilds = basis === last.current.basis ? last.current.rebuilds : 0;
    const hasPlan = (activePlan(state.plans)?.from ?? "") >= state.today;
    if (hasPlan && rebuilds >= MOST_REBUILDS_FROM_ONE_BASIS) return;
    last.current = { basis, rebuilds: rebuilds + 1 };
    void rebuildPlan(store, state, { now: new Date(), key: newId() });
  }, [store, state]);
}

/** Ticks the mistakes task when the last question of today's share is answered. */
export function useMistakeTaskUpkeep(today: WeekDay): void {
  const store = useStore();
  const share = useMistakeShare(today.date);
  const isSolved = !!share && share.total > 0 && share.left === 0;
  const task = today.tasks.find(
    (task) => activityOf(task) === "mistakes" && !task.done,
  );

  useEffect(() => {
    if (task && isSolved) void tickTask(store, task, new Date());
  }, [store, task, isSolved]);
}
