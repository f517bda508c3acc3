import type { Database } from "@/server/database/database";
import type { Handler } from "@/server/http/implement";
import { documentHandlers } from "@/server/sync/documents/document";
import { readRecord, readRecords } from "@/server/sync/read";
import { streakOf } from "@/shared/study/streak";
import { todayFor } from "@/shared/study/today";
import { recordRoutes } from "@/shared/sync/record-routes";

/** A task is done while a study log has its id, so ticking writes that log and unticking deletes it. */
function taskHandlers(db: Database): Handler[] {
  return documentHandlers(db, {
    kind: "task",
    routes: recordRoutes.task,
    async show(task, { db, userId, id }) {
      const log = await readRecord(db, userId, "studyLog", id);
      return {
        ...task,
        done: log !== null,
        doneAt: log && (log.loggedAt ?? new Date(log.updatedAt).toISOString()),
        updatedAt: Math.max(task.updatedAt, log?.updatedAt ?? 0),
      };
    },
    async split({ done, doneAt, ...given }, stored, { db, userId, id, now }) {
      const task = { ...stored, ...given };
      const write = { kind: "task", id, fields: task } as const;
      const log = await readRecord(db, userId, "studyLog", id);
      if (done === undefined || done === (log !== null)) return [write];
      const loggedAt = doneAt ?? new Date(now).toISOString();
      const tick = { date: task.date, minutes: task.minutes, loggedAt, task };
      return [write, { kind: "studyLog", id, fields: done ? tick : null }];
    },
  });
}

export function studyHandlers(db: Database): Handler[] {
  return [
    ...documentHandlers(db, {
      kind: "profile",
      routes: recordRoutes.profile,
      async show(profile, { db, userId, now }) {
        const logs = await readRecords(db, userId, "studyLog");
        return { ...profile, ...streakOf(logs, todayFor(profile, now)) };
      },
    }),
    ...documentHandlers(db, {
      kind: "topicProgress",
      routes: recordRoutes.topicProgress,
      show: async (progress) => progress,
      split: async (given, stored, { id }) => [
        {
          kind: "topicProgress",
          id,
          fields: { ...stored, ...given, topicId: id },
        },
      ],
    }),
    ...documentHandlers(db, {
      kind: "plan",
      routes: recordRoutes.plan,
      show: async (plan) => plan,
    }),
    ...documentHandlers(db, {
      kind: "studyLog",
      routes: recordRoutes.studyLog,
      show: async (log) => log,
    }),
    ...taskHandlers(db),
  ];
}
