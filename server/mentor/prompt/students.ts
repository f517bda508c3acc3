import { and, eq, inArray, max } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { records } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import type { Student } from "@/server/mentor/prompt/student-facts";
import { readRecord, readRecords } from "@/server/sync/read";
import { joinMistakes } from "@/shared/mistakes/mistake";
import { mistakeKinds } from "@/shared/mistakes/records";
import { summarize } from "@/shared/mistakes/summary";
import { agendaOf } from "@/shared/plan/agenda";
import { PROFILE_ID } from "@/shared/study/ids";
import { todayFor } from "@/shared/study/today";
import { weekStartOf } from "@/shared/time/day";

type OpenMistakes = Student["openMistakes"];

/** More tasks than a 720-minute day can hold. */
const MAX_TASKS = 60;

/** Reads what the mentor knows of a student from their synced records. */
export class Students {
  /** Replaying a year of mistakes is too slow to do for every question. */
  private readonly counted = new LRUCache<string, OpenMistakes, string>({
    max: 2000,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => this.countOpenMistakes(context),
  });

  constructor(private readonly db: Database) {}

  async read(userId: string, now: Date): Promise<Student | null> {
    const { db } = this;
    const profile = await readRecord(db, userId, "profile", PROFILE_ID);
    if (!profile) return null;
    const today = todayFor(profile, now);
    const week = weekStartOf(today);
    const [plans, tasks, logs, mocks, openMistakes] = await Promise.all([
      readRecords(db, userId, "plan", week),
      readRecords(db, userId, "task", week),
      readRecords(db, userId, "studyLog", week),
      readRecords(db, userId, "mockExam"),
      this.openMistakes(userId),
    ]);
    return {
      profile,
      today,
      tasks: agendaOf({ plans, tasks, logs })
        .filter(({ date }) => date === today)
        .slice(0, MAX_TASKS),
      mocks,
      openMistakes,
    };
  }

  async openMistakes(userId: string): Promise<OpenMistakes> {
    const [latest] = await this.db
      .select({ revision: max(records.revision) })
      .from(records)
      .where(
        and(
          eq(records.userId, userId),
          inArray(records.kind, Object.keys(mistakeKinds)),
        ),
      );
    if (!latest?.revision) return {};
    return this.counted.forceFetch(`${userId} ${latest.revision}`, {
      context: userId,
    });
  }

  private async countOpenMistakes(userId: string): Promise<OpenMistakes> {
    const [items, crops, attempts] = await Promise.all([
      readRecords(this.db, userId, "mistakeItem"),
      readRecords(this.db, userId, "mistakeCrop"),
      readRecords(this.db, userId, "mistakeAttempt"),
    ]);
    return summarize(joinMistakes({ items, crops, attempts }, null))
      .openByTopic;
  }
}
