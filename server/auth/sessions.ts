import { randomBytes } from "node:crypto";
import dayjs from "dayjs";
import { and, eq, gt, lte } from "drizzle-orm";
import { sessions, users } from "@/drizzle/schema/auth";
import { toUser } from "@/server/auth/accounts";
import type { Database } from "@/server/database/database";
import { digest } from "@/server/digest";
import type { Session, User } from "@/shared/auth/routes";

const idleDays = 60;

function expiryFrom(now: Date): Date {
  return dayjs(now).add(idleDays, "day").toDate();
}

/** Only the hash is stored, so a copy of the database signs nobody in. */
export function newToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString("base64url");
  return { token, tokenHash: digest(token) };
}

export async function startSession(
  db: Database,
  user: User,
  now: Date,
): Promise<Session> {
  const { token, tokenHash } = newToken();
  await db
    .insert(sessions)
    .values({ tokenHash, userId: user.id, expiresAt: expiryFrom(now) });
  return { token, user };
}

/** Use keeps a session alive, at the cost of one write a day. */
export async function userOfSession(
  db: Database,
  token: string,
  now: Date,
): Promise<User | null> {
  const isThisSession = eq(sessions.tokenHash, digest(token));
  const [found] = await db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      createdAt: users.createdAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isThisSession, gt(sessions.expiresAt, now)));
  if (!found) return null;

  const expiresAt = expiryFrom(now);
  if (dayjs(expiresAt).diff(found.expiresAt, "day") >= 1) {
    await db.update(sessions).set({ expiresAt }).where(isThisSession);
  }
  return toUser(found);
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, digest(token)));
}

export async function dropExpiredSessions(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
