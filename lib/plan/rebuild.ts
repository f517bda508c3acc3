import type { RecordStore, Write } from "@/lib/store/record-store";
import {
  activePlan,
  agendaOf,
  type AgendaTask,
  type WeekRecords,
} from "@/shared/plan/agenda";
import { basisOf, hasSameAims } from "@/shared/plan/basis";
import { budgetOn } from "@/shared/plan/calendar";
import { planWeek, type StartedDay } from "@/shared/plan/plan-week";
import type { PlanInput } from "@/shared/plan/student";
import { idInWeek } from "@/shared/study/ids";
import { finishedTopicIds } from "@/shared/study/progress";
import { totalMinutes } from "@/shared/study/totals";
import { weekStartOf } from "@/shared/time/day";

/** What a plan is built from, with this week's plans and tasks. */
export type PlanState = Omit<PlanInput, "logs"> & WeekRecords;

export interface Rebuild {
  now: Date;
  /** Unique to this plan. */
  key: string;
  /** Plans the rest of today again too, although the student has begun it. */
  afresh?: boolean;
}

export function isOutOfDate(state: PlanState): boolean {
  const plan = activePlan(state.plans);
  return (
    plan?.from !== state.today ||
    plan.basis !== basisOf(state) ||
    isOverfull(state) ||
    // Another device's plan can win a task that both plans hold.
    state.tasks.filter(({ planId }) => planId === plan.id).length <
      (plan.taskCount ?? 0)
  );
}

/** Saves a plan for the rest of the week. Earlier plans are superseded, and done tasks are kept. */
export async function rebuildPlan(
  store: RecordStore,
  state: PlanState,
  rebuild: Rebuild,
): Promise<void> {
  await store.write(planWrites(state, rebuild));
  if (state.plans.length > 0 && !rebuild.afresh) return;
  const monday = weekStartOf(state.today);
  const plans = await store.list("plan");
  await store.write(
    supersede(plans.filter(({ weekStart }) => weekStart < monday)),
  );
}

export function planWrites(
  state: PlanState,
  { now, key, afresh = false }: Rebuild,
): Write[] {
  const { today } = state;
  const planId = idInWeek(today, key);
  const finished = finishedTopicIds(state.progress);
  const tasks = planWeek(state, startedDay(state, afresh)).filter(
    ({ topicId }) => !topicId || !finished.has(topicId),
  );
  const weekStart = weekStartOf(today);
  const logs = state.logs.filter(({ date }) => date >= weekStart);
  const keptIds = new Set([...tasks, ...logs].map(({ id }) => id));
  return [
    ...supersede(state.plans),
    ...state.tasks
      .filter(({ id }) => !keptIds.has(id))
      .map(({ id }): Write => ({ kind: "task", id, fields: null })),
    ...tasks.map(({ id, ...task }): Write => ({
      kind: "task",
      id,
      fields: { ...task, planId },
    })),
    {
      kind: "plan",
      id: planId,
      fields: {
        weekStart,
        generatedAt: now.toISOString(),
        status: "active",
        from: today,
        basis: basisOf(state),
        taskCount: tasks.length,
      },
    },
  ];
}

function todaysTasks(state: PlanState): AgendaTask[] {
  const logs = state.logs.filter(({ task }) => task?.date === state.today);
  return agendaOf({ ...state, logs }).filter(
    ({ date }) => date === state.today,
  );
}

/** Ticks from another device's plan come on top of this one's tasks. */
function isOverfull(state: PlanState): boolean {
  const tasks = todaysTasks(state);
  return (
    tasks.some(({ done }) => !done) &&
    totalMinutes(tasks) > budgetOn(state.profile, state.today)
  );
}

/** A day that is under way is not reshuffled under the student's hands. */
function startedDay(state: PlanState, afresh: boolean): StartedDay {
  const tasks = todaysTasks(state);
  const done = tasks.filter((task) => task.done);
  const keeps =
    !afresh &&
    done.length > 0 &&
    hasSameAims(activePlan(state.plans)?.basis, state);
  return { done, pending: keeps ? tasks.filter((task) => !task.done) : [] };
}

function supersede(plans: WeekRecords["plans"]): Write[] {
  return plans
    .filter(({ status }) => status === "active")
    .map((plan) => ({
      kind: "plan",
      id: plan.id,
      fields: { ...plan, status: "superseded" },
    }));
}
