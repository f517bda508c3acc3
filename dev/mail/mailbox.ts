import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The first link in the text. */
  link: string | undefined;
}

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  messages(to?: string): ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const received: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = "", text = "" }) => {
          const link = /https?:\/\/\S+/.exec(text)?.[0];
          for (const { address } of envelope.rcptTo)
            received.unshift({ to: address, subject, text, link });
          done();
        }, done);
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages: (to) => received.filter((mail) => !to || mail.to === to),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
