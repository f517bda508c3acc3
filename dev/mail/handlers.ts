import { z } from "zod";
import type { Mailbox } from "@/dev/mail/mailbox";
import type { Feature } from "@/server/feature";
import { implement } from "@/server/http/implement";
import type { Route } from "@/shared/api/route";

export const mailboxRoutes = {
  page: {
    method: "GET",
    path: "/dev/mailbox",
    summary: "The mail sent so far, to read",
    access: "anyone",
    produces: "text/plain",
  },
  messages: {
    method: "GET",
    path: "/dev/mailbox/messages",
    summary: "The mail sent so far, newest first",
    access: "anyone",
    query: z.object({ to: z.string().optional() }),
    reply: z.array(
      z.object({
        to: z.string(),
        subject: z.string(),
        text: z.string(),
        link: z.string().optional(),
      }),
    ),
  },
} satisfies Record<string, Route>;

export function mailboxFeature(mailbox: Mailbox): Feature {
  return {
    handlers: [
      implement(mailboxRoutes.page, ({ res }) => {
        const letters = mailbox
          .messages()
          .map(
            ({ to, subject, text }) =>
              `To: ${to}\nSubject: ${subject}\n\n${text}`,
          );
        res
          .type("text")
          .send(letters.join(`\n${"─".repeat(60)}\n\n`) || "No mail yet.");
      }),
      implement(mailboxRoutes.messages, ({ query }) =>
        mailbox.messages(query.to),
      ),
    ],
    close: mailbox.close,
  };
}
