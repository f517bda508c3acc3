import { isIP } from "node:net";
import type { Context } from "@/server/feature";
import { mailSettings } from "@/server/mail/settings";
import { readSettings } from "@/server/settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const timeoutMs = 10_000;
const thisMachine = ["localhost", "127.0.0.1", "[::1]"];

function defaultSender(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  const isAddress = isIP(hostname) || hostname.startsWith("[");
  return `Sorudaş <no-reply@${isAddress ? "localhost" : hostname}>`;
}

/** Null when the settings name no mail server. */
export function createMailer({ env, publicUrl }: Context): SendMail | null {
  const { SMTP_URL, MAIL_FROM } = readSettings(mailSettings, env);
  if (!SMTP_URL) return null;

  return async (mail) => {
    const { createTransport } = await import("nodemailer");
    await createTransport({
      url: SMTP_URL,
      // Otherwise the password and the link would cross the network in clear if TLS is not offered.
      requireTLS: !thisMachine.includes(new URL(SMTP_URL).hostname),
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    })
      .sendMail({ ...mail, from: MAIL_FROM ?? defaultSender(publicUrl()) })
      .catch(({ message }: Error) => {
        // A refusal quotes the address, which must stay out of the log.
        throw new Error(message.replaceAll(mail.to, "recipient"));
      });
  };
}
