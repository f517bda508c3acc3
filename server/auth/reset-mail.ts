import type { Mail } from "@/server/mail/mailer";
import type { Language } from "@/shared/text/language";

export const resetMinutes = 30;

const wording = {
  tr: {
    subject: "Sorudaş şifreni yenile",
    opening: "Merhaba,\n\nYeni şifreni belirlemek için bu bağlantıyı aç:",
    closing: `Bağlantı ${resetMinutes} dakika geçerli ve bir kez kullanılabilir. Bunu sen istemediysen bir şey yapmana gerek yok; şifren değişmez.`,
  },
  en: {
    subject: "Reset your Sorudaş password",
    opening: "Hello,\n\nOpen this link to choose a new password:",
    closing: `The link works once, for ${resetMinutes} minutes. If you did not ask for it, ignore this mail; your password stays the same.`,
  },
};

/** Mail apps strip links with an app's own scheme, and a fragment never reaches a proxy's log. */
export function resetMail(
  to: string,
  language: Language,
  publicUrl: string,
  token: string,
): Mail {
  const { subject, opening, closing } = wording[language];
  const link = `${publicUrl}/app/new-password#token=${token}`;
  return {
    to,
    subject,
    text: `${opening}\n\n${link}\n\n${closing}\n\nSorudaş\n`,
  };
}
