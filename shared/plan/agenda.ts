import type { Plan, StudyLog, Task } from "@/shared/study/records";
import { daysBetween } from "@/shared/time/day";

type WithId<Fields> = Fields & { id: string };

export type AgendaTask = WithId<Task> & {
  done: boolean;
  questionsSolved: number;
};

/** The records of one week's group. */
export interface WeekRecords {
  plans: readonly WithId<Plan>[];
  tasks: readonly WithId<Task>[];
  logs: readonly WithId<StudyLog>[];
}

/** Two devices that planned offline leave two active plans; the later one counts. */
export function activePlan<Item extends WithId<Plan>>(
  plans: readonly Item[],
): Item | undefined {
  return plans
    .filter(({ status }) => status === "active")
    .sort(
      (a, b) =>
        Date.parse(b.generatedAt) - Date.parse(a.generatedAt) ||
        (a.id < b.id ? 1 : -1),
    )[0];
}

/** The active plan's tasks, and every task that was done, by day and place. */
export function agendaOf({ plans, tasks, logs }: WeekRecords): AgendaTask[] {
  const planId = activePlan(plans)?.id;
  const agenda = new Map<string, AgendaTask>();
  for (const task of tasks) {
    if (task.planId === planId)
      agenda.set(task.id, { ...task, done: false, questionsSolved: 0 });
  }
  for (const { id, task, questionsSolved } of logs) {
    if (!task) continue;
    const { position } = agenda.get(id) ?? task;
    agenda.set(id, { ...task, id, position, done: true, questionsSolved });
  }
  return [...agenda.values()].sort(
    (a, b) => daysBetween(b.date, a.date) || a.position - b.position,
  );
}
