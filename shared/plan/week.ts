import type { Profile } from "@/shared/study/records";
import {
  dayTotals,
  type StudyTotals,
  totalMinutes,
  weekTotals,
} from "@/shared/study/totals";
import { type Day, weekdayOf, weekOf } from "@/shared/time/day";
import {
  activePlan,
  agendaOf,
  type AgendaTask,
  type WeekRecords,
} from "./agenda";
import { SHORTEST_BLOCK } from "./blocks";
import { budgetOn } from "./calendar";
import { activityOf } from "./task";

export interface WeekDay {
  date: Day;
  tasks: AgendaTask[];
  studied: StudyTotals;
}

export interface Week {
  days: WeekDay[];
  today: WeekDay;
  studied: StudyTotals;
  /** The first day of this week that had a plan. */
  startedOn: Day;
  /** False while the week has no plan, or one that counts on tasks which were missed. */
  isPlanned: boolean;
}

export function weekFrom(records: WeekRecords, today: Day): Week {
  const agenda = agendaOf(records);
  const plan = activePlan(records.plans);
  const hasMissed = agenda.some(({ date, done }) => !done && date < today);
  const days = weekOf(today).map((date) => ({
    date,
    tasks: agenda.filter(
      (task) => task.date === date && (task.done || date >= today),
    ),
    studied: dayTotals(records.logs, date),
  }));
  return {
    days,
    today: days[weekdayOf(today)]!,
    studied: weekTotals(records.logs, today),
    startedOn: records.plans.reduce(
      (first, { from = today }) => (from < first ? from : first),
      today,
    ),
    isPlanned: !!plan && (plan.from === today || !hasMissed),
  };
}

/** The minutes that the week asks for. A day before its first plan asks for no more than was done. */
export function weekGoal(
  { days, today, startedOn }: Week,
  profile: Profile,
): number {
  const goalOf = ({ date, tasks, studied }: WeekDay): number => {
    if (date >= today.date) return totalMinutes(tasks);
    const budget = budgetOn(profile, date);
    return date >= startedOn ? budget : Math.min(budget, studied.minutes);
  };
  return days.reduce((goal, day) => goal + goalOf(day), 0);
}

/** Whether a block is left beside what cannot give way: done tasks and the due mistakes. */
export function hasRoomForTopic(
  { date, tasks }: WeekDay,
  profile: Profile,
): boolean {
  const fixed = tasks.filter(
    (task) => task.done || activityOf(task) === "mistakes",
  );
  return budgetOn(profile, date) - totalMinutes(fixed) >= SHORTEST_BLOCK;
}
