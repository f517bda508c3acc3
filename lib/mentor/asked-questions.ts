import { splitQuestions } from "@/lib/mentor/split-questions";
import { type Attachment, pagesOf, type Turn } from "@/lib/mentor/turns";
import type { PickedQuestion } from "@/shared/mentor/messages";
import { referenceIn } from "@/shared/mentor/references";
import { WHOLE } from "@/shared/mistakes/picture";

/** A longer message is a question typed out, whatever number it bears. */
const LONGEST_FOLLOW_UP = 120;

/** The printed numbers that a turn is about: those that its answer has parts for, or the one that it names. */
export function numbersAskedIn({ text, attachment, answer }: Turn): number[] {
  const { question } = referenceIn(text);
  if (!attachment && (!question || text.length > LONGEST_FOLLOW_UP)) return [];
  const answered = splitQuestions(answer.text).flatMap(
    ({ questionNumber }) => questionNumber ?? [],
  );
  return answered.length === 0 && question ? [question] : answered;
}

/** Finds these questions on the file that a turn is about, reading no more of its pages than it takes. */
export async function findAsked(
  turn: Turn,
  file: Attachment,
  numbers: number[],
  questionsOn: (page: number) => Promise<PickedQuestion[]>,
): Promise<PickedQuestion[]> {
  if (file.pick || numbers.length === 0) return [];
  if (turn.attachment?.pages === 1) {
    // The whole page stands in for a question that fills it, or cannot be found, as when offline.
    const found = await questionsOn(1).catch(() => []);
    const apart = found.length > 1 ? found : [];
    return numbers.map(
      (number) =>
        apart.find((question) => question.number === number) ?? {
          page: 1,
          box: WHOLE,
          number,
        },
    );
  }

  // Each test in a booklet counts from 1, so the page that the student names comes first.
  const named = referenceIn(turn.text).page;
  const pages = pagesOf(file).sort(
    (a, b) => Number(b === named) - Number(a === named),
  );
  const missing = new Set(numbers);
  const asked: PickedQuestion[] = [];
  for (const page of pages) {
    const found = await questionsOn(page);
    asked.push(
      ...found.filter(({ number }) => number && missing.delete(number)),
    );
    if (missing.size === 0) break;
  }
  return asked;
}
