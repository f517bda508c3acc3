import { and, eq } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import { parentLinks } from "@/drizzle/schema/parents";
import { recordHeads } from "@/drizzle/schema/sync";
import type { Database } from "@/server/database/database";
import { isActive } from "@/server/parents/links";
import { readRecord, readRecords } from "@/server/sync/read";
import { reportOf, type Report } from "@/shared/parents/report";
import type { FollowedStudent } from "@/shared/parents/routes";
import { PROFILE_ID } from "@/shared/study/ids";
import { DEFAULT_TIMEZONE } from "@/shared/study/records";
import { todayFor } from "@/shared/study/today";

async function readReport(
  db: Database,
  studentId: string,
  now: Date,
): Promise<Report> {
  const [profile, logs, mocks, progress] = await Promise.all([
    readRecord(db, studentId, "profile", PROFILE_ID),
    readRecords(db, studentId, "studyLog"),
    readRecords(db, studentId, "mockExam"),
    readRecords(db, studentId, "topicProgress"),
  ]);
  return reportOf(
    { profile, logs, mocks, progress },
    todayFor(profile ?? { timezone: DEFAULT_TIMEZONE }, now),
  );
}

export async function followedStudents(
  db: Database,
  parentId: string,
  now: Date,
): Promise<FollowedStudent[]> {
  const students = await db
    .select({
      id: users.id,
      linkId: parentLinks.id,
      email: users.email,
      syncedAt: recordHeads.syncedAt,
    })
    .from(parentLinks)
    .innerJoin(users, eq(users.id, parentLinks.studentId))
    .leftJoin(recordHeads, eq(recordHeads.userId, users.id))
    .where(and(eq(parentLinks.parentId, parentId), isActive))
    .orderBy(users.email);
  return Promise.all(
    students.map(async ({ id, syncedAt, ...student }) => ({
      ...student,
      syncedAt: syncedAt?.toISOString() ?? null,
      ...(await readReport(db, id, now)),
    })),
  );
}
