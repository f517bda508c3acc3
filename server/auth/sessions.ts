import { randomBytes } from "node:crypto";
import dayjs from "dayjs";
import { eq, lte, sql } from "drizzle-orm";
import { sessions, users } from "@/drizzle/schema/auth";
import { toUser } from "@/server/auth/accounts";
import type { Database } from "@/server/database/database";
import { digest } from "@/server/digest";
import { oncePer } from "@/server/once-per";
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

/** Runs on every request, so it is built once. It has no name, which a connection pooler could lose. */
const sessionQuery = oncePer((db: Database) =>
  db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      createdAt: users.createdAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare(""),
);

/** Use keeps a session alive, at the cost of one write a day. */
export async function userOfSession(
  db: Database,
  token: string,
  now: Date,
): Promise<User | null> {
  const tokenHash = digest(token);
  const [found] = await sessionQuery(db).execute({ tokenHash });
  if (!found || found.expiresAt <= now) return null;

  const expiresAt = expiryFrom(now);
  if (dayjs(expiresAt).diff(found.expiresAt, "day") >= 1) {
    await db
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.tokenHash, tokenHash));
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
