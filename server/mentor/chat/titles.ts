import { concernIn } from "@/server/mentor/safety/concern";
import { clip, oneLine } from "@/server/mentor/text";
import type { FileType } from "@/shared/files/routes";
import { coveredBy, topicNameOf } from "@/shared/mentor/about";
import type { About } from "@/shared/mentor/messages";
import type { Language } from "@/shared/text/language";

const TITLE_LENGTH = 60;
/** Beside a photo, anything shorter is a "solve this" that names nothing. */
const SHORTEST_CAPTION = 25;

const attachmentTitles: Record<
  Language,
  Record<FileType | "mistake", string>
> = {
  tr: {
    image: "Fotoğraftaki soru",
    pdf: "PDF'teki sorular",
    mistake: "Yanlış defterinden bir soru",
  },
  en: {
    image: "Question in a photo",
    pdf: "Questions in a PDF",
    mistake: "From the mistake notebook",
  },
};

/** What a student in danger wrote is kept off the list, where anyone who holds the phone would see it. */
const discreetTitles: Record<Language, string> = { tr: "Sohbet", en: "Chat" };

/** Titles that give way to one taken from the first answer. */
export const placeholderTitles = Object.values(attachmentTitles).flatMap(
  (titles) => Object.values(titles),
);

/** Titles are cut from the conversation; asking the model would cost a slot and its cached prompt. */
export function titleOfQuestion(question: {
  text: string;
  language: Language;
  fileType: FileType | null;
  about?: About | null;
}): string {
  const { text, language, fileType, about } = question;
  const topic = topicNameOf(about);
  if (topic) return clip(topic, TITLE_LENGTH);
  if (concernIn(text) === "danger") return discreetTitles[language];
  if (about?.type === "mistake") return attachmentTitles[language].mistake;
  if (fileType && text.length < SHORTEST_CAPTION) {
    return attachmentTitles[language][fileType];
  }
  const parts = [coveredBy(about), oneLine(text)].filter(Boolean);
  return clip(parts.join(": "), TITLE_LENGTH);
}

/** The first sentence, in which the mentor names the idea. Null if it is no use as a title. */
export function titleOfAnswer(answer: string): string | null {
  const prose = answer.split("\n").find((line) => /^[*\s]*\p{L}/u.test(line));
  const [sentence = ""] = prose?.split(/[.:!?](?:\s|$)|[$\\]/) ?? [];
  const title = oneLine(sentence.replace(/[*_`]/g, ""));
  return title.length < 12 ? null : clip(title, TITLE_LENGTH);
}
