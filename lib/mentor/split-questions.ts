import { type Line, linesOf } from "@/lib/mentor/answer-headings";

export interface QuestionNote {
  questionNumber: number | null;
  text: string;
}

type FindStart = (line: Line) => QuestionNote | null;

const atQuestionHeading: FindStart = ({ heading }) =>
  heading?.type === "question"
    ? {
        questionNumber: heading.number,
        text: `${heading.title && `**${heading.title}**`} ${heading.rest}`,
      }
    : null;

const atNumber: FindStart = ({ text }) => {
  const [, bold = "", number, rest = ""] =
    /^(?:#{1,6} )?(\*\*)?(\d{1,3})[.)](?!\d)\s*(.*)$/.exec(text) ?? [];
  if (!number) return null;
  return {
    questionNumber: Number(number),
    text: (bold + rest).replace(/^\*{4}/, ""),
  };
};

function cut(lines: Line[], findStart: FindStart): QuestionNote[] {
  const notes = new Map<number | null, string[]>();
  let current: string[] = [];
  for (const line of lines) {
    const start = findStart(line);
    if (start) {
      // A closing summary names each question again.
      if (notes.size > 0) current = notes.get(start.questionNumber) ?? [];
      notes.set(start.questionNumber, current);
      current.push("", start.text.trim());
    } else if (line.heading?.type !== "other" || line.heading.rest) {
      current.push(line.text);
    }
  }
  return [...notes]
    .map(([questionNumber, texts]) => ({
      questionNumber,
      text: texts
        .join("\n")
        .replace(/\n{3,}/g, "\n\n")
        .trim(),
    }))
    .filter(({ text }) => text !== "");
}

/** One note for each question that an answer covers. What comes before the first opens its note. */
export function splitQuestions(answer: string): QuestionNote[] {
  const lines = linesOf(answer);
  const headed = cut(lines, atQuestionHeading);
  if (headed.length > 0) return headed;

  // Bare numbers are questions, and not steps, when each has an answer of its own.
  const listed = cut(lines, atNumber);
  const areQuestions =
    listed.length > 1 &&
    listed.every(({ text }) => /ceva[pb]|yanıt|answer/i.test(text));
  return areQuestions
    ? listed
    : [{ questionNumber: null, text: answer.trim() }];
}

/** What an answer says about one question; all of it where it has no part with that number. */
export function partAbout(answer: string, number?: number | null): string {
  return (
    splitQuestions(answer).find((note) => note.questionNumber === number)
      ?.text ?? answer
  );
}
