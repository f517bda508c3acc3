import { mailboxFeature } from "@/dev/mail/handlers";
import { startMailbox } from "@/dev/mail/mailbox";
import { refuseProduction } from "@/dev/refuse-production";
import { sandboxStoreFeature } from "@/dev/store/handlers";
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from "@/server/server";

/** The real backend, with a sandbox store and a local mailbox. */
export async function startWithStandIns(
  options: ServerOptions,
): Promise<RunningServer> {
  refuseProduction(options.env);
  const mailbox = await startMailbox();
  return startServer({
    ...options,
    env: { ...options.env, SMTP_URL: options.env.SMTP_URL || mailbox.smtpUrl },
    extraFeatures: [
      sandboxStoreFeature,
      () => mailboxFeature(mailbox),
      ...(options.extraFeatures ?? []),
    ],
  });
}
