import { randomInt } from "node:crypto";
import dayjs from "dayjs";
import { and, eq, gt, lte, ne, or, type SQL } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import { parentLinks } from "@/drizzle/schema/parents";
import type { Database } from "@/server/database/database";
import { spend } from "@/server/limits/rate";
import { AppError } from "@/shared/api/error";
import {
  CODE_HOURS,
  CODE_LENGTH,
  CODE_LETTERS,
} from "@/shared/parents/invite-code";
import type { ParentLink } from "@/shared/parents/routes";

export const isActive = eq(parentLinks.status, "active");
export const isPending = eq(parentLinks.status, "pending");

async function selectLinks(
  db: Database,
  filter: SQL | undefined,
): Promise<ParentLink[]> {
  const rows = await db
    .select({ link: parentLinks, parentEmail: users.email })
    .from(parentLinks)
    .leftJoin(users, eq(users.id, parentLinks.parentId))
    .where(filter)
    .orderBy(parentLinks.expiresAt);
  return rows.map(({ link, parentEmail }) => ({
    ...link,
    parentEmail,
    expiresAt: link.expiresAt.toISOString(),
  }));
}

export function liveLinks(
  db: Database,
  userId: string,
  now: Date,
): Promise<ParentLink[]> {
  const mine = or(
    eq(parentLinks.studentId, userId),
    eq(parentLinks.parentId, userId),
  );
  return selectLinks(
    db,
    and(mine, or(isActive, and(isPending, gt(parentLinks.expiresAt, now)))),
  );
}

export async function findLink(
  db: Database,
  studentId: string,
  id: string,
): Promise<ParentLink> {
  const [link] = await selectLinks(
    db,
    and(eq(parentLinks.id, id), eq(parentLinks.studentId, studentId)),
  );
  if (!link) throw new AppError(404, "not_found", "There is no such link.");
  return link;
}

/** An id that is already in use changes nothing, so a repeat is harmless and no link is revived. */
export async function invite(
  db: Database,
  studentId: string,
  id: string,
  now: Date,
): Promise<void> {
  await spend(
    db,
    { name: "invite", max: 30, minutes: 60 },
    { userId: studentId },
    now,
  );
  const expiresAt = dayjs(now).add(CODE_HOURS, "hour").toDate();
  // Goes round again only if the code drawn is another student's open one.
  while ((await db.$count(parentLinks, eq(parentLinks.id, id))) === 0) {
    const code = Array.from(
      { length: CODE_LENGTH },
      () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
    ).join("");
    await db
      .insert(parentLinks)
      .values({ id, studentId, code, expiresAt, status: "pending" })
      .onConflictDoNothing();
    await revoke(db, studentId, and(isPending, ne(parentLinks.id, id)));
  }
}

export async function revoke(
  db: Database,
  studentId: string,
  which: SQL | undefined,
): Promise<void> {
  await db
    .update(parentLinks)
    .set({ status: "revoked" })
    .where(and(eq(parentLinks.studentId, studentId), which));
}

export function revokeLink(
  db: Database,
  studentId: string,
  id: string,
): Promise<void> {
  return revoke(db, studentId, eq(parentLinks.id, id));
}

export async function dropExpiredCodes(db: Database, now: Date): Promise<void> {
  await db
    .delete(parentLinks)
    .where(and(isPending, lte(parentLinks.expiresAt, now)));
}
