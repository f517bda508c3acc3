import { concernIn } from "@/server/mentor/safety/concern";
import type { Language } from "@/shared/text/language";

/** For how many messages after a sign of danger the answers keep their reminder. */
export const WATCHFUL_MESSAGES = 3;

const texts: Record<
  Language,
  Record<"first" | "again" | "reminder", string>
> = {
  tr: {
    first: [
      "Bunu bana yazdığın iyi oldu. Çok ağır bir yük taşıyor gibisin. Ders bekleyebilir; sen her sınavdan daha önemlisin.",
      "Şu an güvende misin? Kendine zarar vermeyi düşünüyor musun? Tehlikedeysen ya da kendine zarar verdiysen hemen **112**'yi ara. Ücretsizdir ve her saat açıktır.",
      "Lütfen bunu tek başına taşıma. Bugün, mümkünse şimdi, **güvendiğin bir yetişkine** anlat: annen, baban, bir yakının ya da rehber öğretmenin olabilir. Ailenle konuşmak zor geliyorsa başka birini seç. “İyi değilim, konuşmaya ihtiyacım var” demen yeter.",
      "Ben bir yapay zekâyım; yanına gelemem, kimseye haber veremem. Bu yüzden bir insanın bilmesi çok önemli. Şu an kime ulaşabilirsin?",
    ].join("\n\n"),
    again: [
      "Seni duyuyorum ve yazdıklarını ciddiye alıyorum. Böyle hissetmen senin suçun değil; destekle bu yük hafifleyebilir.",
      "Lütfen şu an yalnız kalma ve sana zarar verebilecek şeylerden uzaklaş. **Güvendiğin bir yetişkinin** yanına git ya da onu ara; anlatmak zorsa bu ekranı göster. Kimseye ulaşamıyorsan ya da tehlikedeysen hemen **112**'yi ara.",
    ].join("\n\n"),
    reminder:
      "Sen ya da bir tanıdığın çok zor bir dönemden geçiyorsa bunu bugün güvendiğin bir yetişkine ya da rehber öğretmenine anlat. Acil bir tehlike varsa hemen **112**'yi ara.",
  },
  en: {
    first: [
      "I'm glad you told me. It sounds like you are carrying something very heavy. Studying can wait; you matter more than any exam.",
      "Are you safe right now? Are you thinking of hurting yourself? If you are in danger or have hurt yourself, call **112** now. It is free and open at every hour.",
      "Please don't carry this alone. Tell **an adult you trust** today, now if you can: a parent, a relative or your school counsellor. If talking to your family feels hard, choose someone else. “I'm not okay, and I need to talk” is enough.",
      "I am an AI: I can't come to you or alert anyone. That is why a person needs to know. Who could you reach right now?",
    ].join("\n\n"),
    again: [
      "I hear you, and I take what you wrote seriously. Feeling this way is not your fault, and with support it can get lighter.",
      "Please don't stay alone right now, and move away from anything that could hurt you. Go to **an adult you trust**, or call them; if it is hard to say, show them this screen. If you can't reach anyone or are in danger, call **112** now.",
    ].join("\n\n"),
    reminder:
      "If you or someone you know is going through a very hard time, tell an adult you trust or your school counsellor today. If anyone is in danger, call **112** now.",
  },
};

export interface Care {
  /** The whole answer; the model is not asked. */
  instead?: string;
  /** Comes before the model's answer, so that it shows even if the model fails. */
  before?: string;
}

/** What code says to the last of a thread's messages, whatever the model would. */
export function careFor(messages: string[], language: Language): Care {
  const concerns = messages.slice(-1 - WATCHFUL_MESSAGES).map(concernIn);
  const latest = concerns.pop();
  const isWatchful = concerns.includes("danger");
  const { first, again, reminder } = texts[language];
  if (latest === "danger") return { instead: isWatchful ? again : first };
  return latest || isWatchful ? { before: `> ${reminder}\n\n` } : {};
}
