import { setImmediate } from "node:timers/promises";
import {
  dropExpiredResets,
  issueResetToken,
  resetPassword,
} from "@/server/auth/password-reset";
import { authRates } from "@/server/auth/rates";
import { resetMail } from "@/server/auth/reset-mail";
import type { Context, Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import { spend } from "@/server/limits/rate";
import { createMailer } from "@/server/mail/mailer";
import { AppError } from "@/shared/api/error";
import { authRoutes } from "@/shared/auth/routes";

export function passwordResetFeature(context: Context): Feature {
  const { db, log, publicUrl } = context;
  const sendMail = createMailer(context);
  const sending = new Set<Promise<unknown>>();

  return {
    handlers: [
      implement(
        authRoutes.forgot,
        async ({ body: { email, language } }) => {
          if (!sendMail)
            throw new AppError(
              503,
              "mail_unavailable",
              "This server cannot send mail.",
            );
          await spend(db, authRates.resetMails, email);
          // After the reply, so that it and its timing are the same whether or not there is an account.
          const mailing = setImmediate()
            .then(() => issueResetToken(db, email, new Date()))
            .then((token) =>
              token
                ? sendMail(resetMail(email, language, publicUrl(), token))
                : undefined,
            )
            .catch((err) => log.warn({ err }, "a reset mail could not be sent"))
            .finally(() => sending.delete(mailing));
          sending.add(mailing);
        },
        { rate: authRates.perNetwork },
      ),
      implement(
        authRoutes.reset,
        ({ body }) => resetPassword(db, body, new Date()),
        { rate: authRates.perNetwork },
      ),
    ],
    start() {
      const { HOST, PUBLIC_URL, TRUSTED_PROXIES } = context.settings;
      const servesOthers = HOST !== "127.0.0.1" || TRUSTED_PROXIES > 0;
      if (!sendMail)
        log.warn("SMTP_URL is not set, so nobody can reset a password");
      else if (servesOthers && !PUBLIC_URL)
        log.warn(
          "PUBLIC_URL is not set, so reset links work on this machine alone",
        );
    },
    async close() {
      await Promise.all(sending);
    },
    sweep: (now) => dropExpiredResets(db, now),
  };
}
