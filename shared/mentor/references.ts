import { foldText } from "@/shared/text/search";

export interface Reference {
  page?: number;
  question?: number;
}

const WORD = "(sayfa|page|soru|question)";
const MENTION = new RegExp(
  String.raw`\b(\d{1,3})(?:\.|'?[a-z]{2,4})? ?${WORD}|\b${WORD} (\d{1,3})\b`,
  "g",
);

/** The first page and question that a message names: "3. sayfa", "page 3 question 14". */
export function referenceIn(text: string): Reference {
  const reference: Reference = {};
  for (const match of foldText(text).matchAll(MENTION)) {
    const kind = /sayfa|page/.test(match[0]) ? "page" : "question";
    reference[kind] ??= Number(match[1] ?? match[4]);
  }
  return reference;
}
