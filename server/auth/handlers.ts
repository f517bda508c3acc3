import {
  checkCredentials,
  chooseRole,
  createAccount,
  deleteAccount,
} from "@/server/auth/accounts";
import {
  dropExpiredSessions,
  endSession,
  startSession,
} from "@/server/auth/sessions";
import type { Context, Feature } from "@/server/feature";
import { bearerToken } from "@/server/http/access";
import { implement } from "@/server/http/implement";
import { authRoutes } from "@/shared/auth/routes";

export function authFeature({ db }: Context): Feature {
  return {
    handlers: [
      implement(
        authRoutes.signUp,
        async ({ body }) =>
          startSession(db, await createAccount(db, body), new Date()),
        { rate: { max: 300, minutes: 60 } },
      ),
      implement(authRoutes.signIn, async ({ body }) =>
        startSession(db, await checkCredentials(db, body), new Date()),
      ),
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
