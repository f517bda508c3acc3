import { foldText } from "@/shared/text/search";

export interface NumberLabel {
  value: number;
  /** 1 for "12." or "Soru 12"; less for a bare "12", or where a letter had to be taken for a digit. */
  certainty: number;
}

export interface OptionLabel {
  /** 0 for A; null where it could be C or D. */
  letter: number | null;
  /** A page keeps to one style. A `blurred` label is what small print is often misread as. */
  style: "A)" | "a)" | "A." | "blurred";
}

const digitTwins: Record<string, string> = {
  S: "5",
  s: "5",
  B: "8",
  O: "0",
  o: "0",
  I: "1",
  l: "1",
  i: "1",
  ı: "1",
  İ: "1",
};
const letterTwins = ["4", "83", "©€ÇçGc", "P", "£"];

function toNumber(figures: string): number {
  return Number(
    figures.replace(/\D/g, (letter) => digitTwins[letter] ?? letter),
  );
}

/** The question number that a line starts with. "1.250" and "3,5" are quantities. */
export function numberLabel(text: string): NumberLabel | null {
  const spelt = /^(?:soru|ornek|question)\W*(\d{1,3})\b/.exec(foldText(text));
  if (spelt) return { value: Number(spelt[1]), certainty: 1 };
  const [, figures, stop] =
    /^([\dSsBOoIliıİ]{1,3})(?: ?([.,):]|[-–](?=\)|$))(?!\d\d|\d$)|\s|$|(?<=\d)(?=\p{Lu}))/u.exec(
      text,
    ) ?? [];
  const value = figures ? toNumber(figures) : 0;
  if (!figures || value === 0) return null;
  return {
    value,
    certainty: (stop ? 1 : 0.5) * (/\D/.test(figures) ? 0.5 : 1),
  };
}

export function optionLabel(text: string): OptionLabel | null {
  const [, sign, close] =
    /^[([]?(\S)[cçCO]* ?([)\]}.,]|[jJyiIİ|]?\)?$)/.exec(text) ?? [];
  if (!sign)
    return text.startsWith("©") ? { letter: 2, style: "blurred" } : null;
  const capital = "ABCDE".indexOf(sign);
  if (close === "." || close === ",")
    return capital < 0 ? null : { letter: capital, style: "A." };
  if (capital >= 0)
    return { letter: capital, style: close === ")" ? "A)" : "blurred" };
  if (close !== ")") return null;
  if ("abde".includes(sign))
    return { letter: "abcde".indexOf(sign), style: "a)" };
  const twin = letterTwins.findIndex((twins) => twins.includes(sign));
  if (twin >= 0) return { letter: twin, style: "blurred" };
  return "0Oo".includes(sign) ? { letter: null, style: "blurred" } : null;
}

/** Numbered lines that are not questions: "1. Bu testte 40 soru vardır", "8. SINIF", "2. adım". */
export function isNumberedAside(text: string): boolean {
  return /^\W*\d+\W*(bu ?test|bu ?kitapc|cevaplari|(sinif|bolum|unite|deneme|test|oturum|adim)\b)/.test(
    foldText(text),
  );
}

const MOST_SHARERS = 10;

/**
 * Whether a line announces a shared passage, as "17 - 21. soruları aşağıdaki parçaya göre
 * cevaplayınız" does, and its first and last question where those can be read.
 */
export function passageHeading(
  text: string,
): { range: [number, number] | null } | null {
  const folded = foldText(text);
  if (
    !/\d.{0,14}sorular|questions ?\d|(parcaya|metne|bilgilere) gore (cevap|yanit)/.test(
      folded,
    )
  )
    return null;
  const numbers = (folded.match(/\d+/g) ?? []).map(Number);
  const [first = 0, last = 0] = [numbers[0], numbers.at(-1)];
  return {
    range: last > first && last - first < MOST_SHARERS ? [first, last] : null,
  };
}

/** Whether a line ends as a question or a task does: "… kaçtır?", "… bulunuz." */
export function asksSomething(text: string): boolean {
  return /\?|(bulun|hesaplayin|aciklayin|cozun|cizin|gosterin|eslestirin)/.test(
    foldText(text),
  );
}
