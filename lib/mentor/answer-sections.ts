import { type Heading, linesOf } from "@/lib/mentor/answer-headings";

/** A step or a result is a card, a question is a divider, and any other part is plain text. */
export interface Section extends Omit<Heading, "rest"> {
  body: string;
}

/** A last line so short that it may yet become "### 2. adım:" or "**Cevap:**". */
const UNFINISHED_HEADING =
  /(?:^|\n) {0,3}(?:[#*-][^\n:]{0,14}|\d{1,2}[^\n:]{0,6})$|\*{1,2}$/;

const plain = (): Section => ({
  type: "other",
  number: null,
  title: "",
  body: "",
});

/** Cuts an answer into the parts that are shown one under the other. */
export function sectionsOf(answer: string, isStreaming = false): Section[] {
  const text = isStreaming ? answer.replace(UNFINISHED_HEADING, "") : answer;
  let section = plain();
  const sections = [section];
  for (const { text: line, heading } of linesOf(text)) {
    const endsResult =
      section.type === "result" &&
      line.trim() === "" &&
      /[^\s:]$/.test(section.body.trimEnd());
    if (heading) {
      const { rest, ...label } = heading;
      sections.push((section = { ...label, body: rest }));
    } else if (endsResult) sections.push((section = plain()));
    else section.body += `\n${line}`;
  }
  return sections
    .map((each) => ({ ...each, body: each.body.trim() }))
    .filter(({ type, body }) => type !== "other" || body !== "");
}
