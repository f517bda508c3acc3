import type { Account } from "@/lib/sync/account";
import { type Day, weekStartOf } from "@/shared/time/day";

/** Reads what today's tasks are drawn from, so that Home is drawn once and whole. */
export async function preloadWeek(
  { store, sync }: Account,
  today: Day,
): Promise<void> {
  const monday = weekStartOf(today);
  await Promise.all([
    sync.open(),
    store.list("profile"),
    store.list("plan", monday),
    store.list("task", monday),
    store.list("studyLog", monday),
  ]);
}
