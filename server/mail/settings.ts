import { z } from "zod";

export const mailSettings = z.object({
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "expected an smtp:// or smtps:// URL" })
    .optional(),
  MAIL_FROM: z.string().includes("@", "expected an e-mail address").optional(),
});
