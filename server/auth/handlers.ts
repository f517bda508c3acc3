import {
  checkCredentials,
  chooseRole,
  createAccount,
  deleteAccount,
} from "@/server/auth/accounts";
import { authRates } from "@/server/auth/rates";
import {
  dropExpiredSessions,
  endSession,
  startSession,
} from "@/server/auth/sessions";
import type { Database } from "@/server/database/database";
import type { Context, Feature } from "@/server/feature";
import { bearerToken } from "@/server/http/access";
import { implement, type Call } from "@/server/http/implement";
import { networkOf } from "@/server/limits/network";
import { refund, spend } from "@/server/limits/rate";
import { authRoutes, type Session } from "@/shared/auth/routes";

async function signIn(
  db: Database,
  { body, req }: Call<typeof authRoutes.signIn>,
): Promise<Session> {
  const guesses = [
    [authRates.wrongPasswordsFromOneNetwork, `${body.email} ${networkOf(req)}`],
    [authRates.wrongPasswords, body.email],
  ] as const;
  for (const [rate, key] of guesses) await spend(db, rate, key);
  const user = await checkCredentials(db, body);
  for (const [rate, key] of guesses) await refund(db, rate, key);
  return startSession(db, user, new Date());
}

export function authFeature({ db }: Context): Feature {
  const limits = { rate: authRates.perNetwork };
  return {
    handlers: [
      implement(
        authRoutes.signUp,
        async ({ body }) =>
          startSession(db, await createAccount(db, body), new Date()),
        limits,
      ),
      implement(authRoutes.signIn, (call) => signIn(db, call), limits),
      implement(authRoutes.signOut, ({ req }) =>
        endSession(db, bearerToken(req)),
      ),
      implement(authRoutes.me, ({ user }) => user),
      implement(authRoutes.chooseRole, ({ user, body }) =>
        chooseRole(db, user.id, body.role),
      ),
      implement(authRoutes.deleteAccount, ({ user }) =>
        deleteAccount(db, user.id),
      ),
    ],
    sweep: (now) => dropExpiredSessions(db, now),
  };
}
