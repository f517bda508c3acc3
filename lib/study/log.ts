import type { RecordStore } from "@/lib/store/record-store";
import { activityOf } from "@/shared/plan/task";
import { idInWeek } from "@/shared/study/ids";
import type { Task } from "@/shared/study/records";
import type { StudyTotals } from "@/shared/study/totals";
import { type Day, localDay } from "@/shared/time/day";

export function tickTask(
  store: RecordStore,
  task: Task & { id: string },
  now: Date,
): Promise<void> {
  return store.put("studyLog", task.id, {
    date: localDay(now),
    // Rounds of the mistake notebook log their own minutes.
    minutes: activityOf(task) === "mistakes" ? 0 : task.minutes,
    questionsSolved: task.questions ?? 0,
    loggedAt: now.toISOString(),
    task,
  });
}

export async function countQuestions(
  store: RecordStore,
  taskId: string,
  questionsSolved: number,
): Promise<void> {
  const log = await store.get("studyLog", taskId);
  if (log) await store.put("studyLog", taskId, { ...log, questionsSolved });
}

export interface StudyEntry extends StudyTotals {
  /** Logging again with the same key and day replaces the entry. */
  key: string;
  date: Day;
  source?: "mistakes";
}

export function logStudy(
  store: RecordStore,
  { key, ...entry }: StudyEntry,
  now: Date,
): Promise<void> {
  return store.put("studyLog", idInWeek(entry.date, key), {
    ...entry,
    loggedAt: now.toISOString(),
  });
}
