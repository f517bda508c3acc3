import { randomInt } from "node:crypto";
import dayjs from "dayjs";
import { and, eq, gt, lte, or, type SQL } from "drizzle-orm";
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

const inviteRate = { name: "invite", max: 30, minutes: 60 };

function isLink(studentId: string, id: string): SQL | undefined {
  return and(eq(parentLinks.studentId, studentId), eq(parentLinks.id, id));
}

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
  const [link] = await selectLinks(db, isLink(studentId, id));
  if (!link) throw new AppError(404, "not_found", "There is no such link.");
  return link;
}

function drawCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_LETTERS[randomInt(CODE_LETTERS.length)],
  ).join("");
}

/** An id that is already in use changes nothing, so a repeat is harmless and no link is revived. */
export function invite(
  db: Database,
  studentId: string,
  id: string,
  now: Date,
): Promise<void> {
  const expiresAt = dayjs(now).add(CODE_HOURS, "hour").toDate();
  return db.transaction(async (tx) => {
    // The counter's row stays locked, so two new codes cannot each revoke the other.
    await spend(tx, inviteRate, { userId: studentId }, now);
    // Goes round again only if the code drawn is another student's open one.
    while ((await tx.$count(parentLinks, isLink(studentId, id))) === 0) {
      await revoke(tx, studentId, isPending);
      await tx
        .insert(parentLinks)
        .values({
          id,
          studentId,
          code: drawCode(),
          expiresAt,
          status: "pending",
        })
        .onConflictDoNothing();
    }
  });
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
