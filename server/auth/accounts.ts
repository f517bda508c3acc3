import { hash, verify } from "@node-rs/argon2";
import { and, eq, isNull, or } from "drizzle-orm";
import { users } from "@/drizzle/schema/auth";
import type { Database } from "@/server/database/database";
import { failedWith } from "@/server/database/errors";
import { AppError } from "@/shared/api/error";
import type { Role, User } from "@/shared/auth/routes";

interface Credentials {
  email: string;
  password: string;
}

export function toUser({
  id,
  email,
  role,
  createdAt,
}: Omit<typeof users.$inferSelect, "passwordHash">): User {
  return { id, email, role, createdAt: createdAt.toISOString() };
}

/** Argon2id at OWASP's cost. Keyboards differ in how they compose ş or ü, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), {
    memoryCost: 19_456,
    timeCost: 2,
    parallelism: 1,
  });
}

export async function findAccount(
  db: Database,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [account] = await db.select().from(users).where(eq(users.email, email));
  return account;
}

export async function createAccount(
  db: Database,
  { email, password }: Credentials,
): Promise<User> {
  const [account] = await db
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning();
  if (!account)
    throw new AppError(
      409,
      "email_taken",
      "This address already has an account.",
    );
  return toUser(account);
}

export async function checkCredentials(
  db: Database,
  { email, password }: Credentials,
): Promise<User> {
  const account = await findAccount(db, email);
  // An unknown address costs a hash too, so the time taken does not give it away.
  if (!account) await hashPassword(password);
  else if (await verify(account.passwordHash, password.normalize("NFKC")))
    return toUser(account);
  throw new AppError(
    401,
    "wrong_credentials",
    "The e-mail address or password is wrong.",
  );
}

/** Choosing the same role again is harmless, so a lost reply can be retried. */
export async function chooseRole(
  db: Database,
  userId: string,
  role: Role,
): Promise<User> {
  const [account] = await db
    .update(users)
    .set({ role })
    .where(
      and(eq(users.id, userId), or(isNull(users.role), eq(users.role, role))),
    )
    .returning();
  if (!account)
    throw new AppError(409, "role_chosen", "The role can be chosen only once.");
  return toUser(account);
}

/** Every table cascades from the account. */
export async function deleteAccount(
  db: Database,
  userId: string,
): Promise<void> {
  try {
    await db.delete(users).where(eq(users.id, userId));
  } catch (error) {
    // A push or a question under way takes the same locks in the other order.
    if (!failedWith(error, "deadlock")) throw error;
    await deleteAccount(db, userId);
  }
}
