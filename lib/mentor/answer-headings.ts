/** A line that starts a part of an answer. `rest` is the text that follows on that line. */
export interface Heading {
  type: "question" | "step" | "result" | "other";
  number: number | null;
  title: string;
  rest: string;
}

const END = String.raw`(?:\s*[:.)]|\s+[-–—](?=\s)|\s*$)`;
const numbered = (words: string): RegExp =>
  new RegExp(
    String.raw`^(?:(\d{1,3})\s*[.)]?\s*(?:${words})|(?:${words})\s*#?(\d{1,3}))${END}`,
    "i",
  );

const LABELS = [
  ["step", numbered("ad[ıiİ]m|step")],
  ["question", numbered("soru|question")],
  [
    "result",
    /^(?:doğru |nihai |correct |final )?(?:cevap|yan[ıi]t|sonuç|answer|result)\s*(?::|$)/i,
  ],
] as const;
/** In a Markdown heading, a number is enough, and a label needs no colon. */
const LOOSE_LABELS = [
  [
    "question",
    /^(?:(\d{1,3})\.\s*soru(?:nun)?|(?:soru|question) (\d{1,3}))\s/i,
  ],
  ["step", /^(?:(\d{1,2})[.)]|(?:ad[ıiİ]m|step) (\d{1,2}))\s/i],
] as const;

/** Hashes, a bullet, bold, and the emoji that models put before a label. */
const LEAD =
  /^ {0,3}(#{1,6}\s*)?(?:[-*]\s+(?=\*\*))?[\u2190-\u2bff\ud800-\udfff\ufe0f ]*(\*\*)?/;

/** Reads the forms in `answerFormat`, and those that models drift into. */
export function readHeading(line: string): Heading | null {
  const [lead = "", hashes, bold] = LEAD.exec(line) ?? [];
  const content = line.slice(lead.length);
  const boldEnd = bold ? content.indexOf("**") : -1;
  const text = boldEnd < 0 ? content : content.replace("**", "");

  for (const [type, label] of hashes ? [...LABELS, ...LOOSE_LABELS] : LABELS) {
    const match = label.exec(text);
    if (!match) continue;
    const start = match[0].length;
    const wholeLine = hashes || (bold && boldEnd < 0);
    const titleEnd =
      type === "result"
        ? start
        : Math.max(start, wholeLine ? text.length : boldEnd);
    return {
      type,
      number: type === "result" ? null : Number(match[1] ?? match[2]),
      title: text.slice(start, titleEnd).trim().replace(/:$/, ""),
      rest: text.slice(titleEnd).replace(/^:/, "").trim(),
    };
  }
  if (/^ {0,3}(?:-{3,}|\*{3,})\s*$/.test(line)) {
    return { type: "other", number: null, title: "", rest: "" };
  }
  return /^ {0,3}#{1,3}\s/.test(line)
    ? { type: "other", number: null, title: "", rest: line }
    : null;
}

export interface Line {
  text: string;
  heading: Heading | null;
}

export function linesOf(answer: string): Line[] {
  let isInCode = false;
  return answer.split(/\r?\n/).map((text) => {
    if (/^\s*```[^`]*$/.test(text)) isInCode = !isInCode;
    return { text, heading: isInCode ? null : readHeading(text) };
  });
}
