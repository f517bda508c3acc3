import dayjs from "dayjs";
import { and, eq, gt, lte } from "drizzle-orm";
import { passwordResets, sessions, users } from "@/drizzle/schema/auth";
import { findAccount, hashPassword, toUser } from "@/server/auth/accounts";
import { resetMinutes } from "@/server/auth/reset-mail";
import { newToken, startSession } from "@/server/auth/sessions";
import type { Database } from "@/server/database/database";
import { digest } from "@/server/digest";
import { AppError } from "@/shared/api/error";
import type { Session } from "@/shared/auth/routes";

/** Null when the address has no account. */
export async function issueResetToken(
  db: Database,
  email: string,
  now: Date,
): Promise<string | null> {
  const account = await findAccount(db, email);
  if (!account) return null;
  const { token, tokenHash } = newToken();
  await db.insert(passwordResets).values({
    tokenHash,
    userId: account.id,
    expiresAt: dayjs(now).add(resetMinutes, "minute").toDate(),
  });
  return token;
}

/** Spends the token, and ends the account's other links and all its sessions. */
export async function resetPassword(
  db: Database,
  { token, password }: { token: string; password: string },
  now: Date,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const [reset] = await tx
      .delete(passwordResets)
      .where(
        and(
          eq(passwordResets.tokenHash, digest(token)),
          gt(passwordResets.expiresAt, now),
        ),
      )
      .returning();
    const [account] = reset
      ? await tx
          .update(users)
          .set({ passwordHash })
          .where(eq(users.id, reset.userId))
          .returning()
      : [];
    if (!account)
      throw new AppError(
        400,
        "reset_invalid",
        "This link has expired or was already used.",
      );

    await tx
      .delete(passwordResets)
      .where(eq(passwordResets.userId, account.id));
    await tx.delete(sessions).where(eq(sessions.userId, account.id));
    return startSession(tx, toUser(account), now);
  });
}

export async function dropExpiredResets(
  db: Database,
  now: Date,
): Promise<void> {
  await db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
}
