import { MentorError } from "@/server/mentor/failure";
import {
  clipToTokens,
  imagePart,
  imageTokens,
  inert,
  type Part,
  textPart,
  tokensIn,
} from "@/server/mentor/prompt/parts";
import { referenceIn } from "@/shared/mentor/references";

/** A photo, a crop, or a page of a PDF. */
export interface Page {
  label: string;
  text: string;
  picture(longSide: number): Promise<Buffer>;
}

export const FULL_SIDE = 1280;
const SIDES = [FULL_SIDE, 1024, 896, 768, 640, 512, 384, 256];
const TAG_TOKENS = 30;
/** When a document does not fit whole, its text is worth more than its pictures. */
const TEXT_SHARE = 0.6;

/** The largest cap on each need that keeps their sum within `total`. */
function evenCap(needs: number[], total: number): number {
  let left = total;
  const ascending = [...needs].sort((a, b) => a - b);
  for (const [index, need] of ascending.entries()) {
    const share = left / (needs.length - index);
    if (need > share) return share;
    left -= need;
  }
  return total;
}

/** Shows every page within `tokens`: pictures shrink and long texts are cut, all pages alike. */
export async function fitPages(
  pages: Page[],
  tokens: number,
  canSee: boolean,
): Promise<Part[]> {
  if (pages.length === 0) return [];
  const room = tokens - pages.length * TAG_TOKENS;
  const texts = pages.map(({ text }) => inert(text.trim()));
  const needs = texts.map(tokensIn);
  const forText = Math.min(tokensIn(texts.join("")), room * TEXT_SHARE);
  const picturesAt = (side: number): number => pages.length * imageTokens(side);
  const side =
    canSee && SIDES.find((size) => picturesAt(size) + forText <= room);
  if (room <= 0 || (canSee && !side && texts.includes(""))) {
    throw new MentorError("question_too_long");
  }

  const cap = evenCap(needs, room - (side ? picturesAt(side) : 0));
  const parts = pages.map(async ({ label, picture }, index) => {
    const text = clipToTokens(texts[index] ?? "", cap);
    const body = text || (side ? "" : "You cannot see this picture.");
    return [
      ...(side ? [imagePart(await picture(side), side)] : []),
      textPart(`<attachment name="${label}">${body}</attachment>\n`),
    ];
  });
  return (await Promise.all(parts)).flat();
}

/** The page that "3. sayfa" or "question 14" points to. */
export function pageAskedAbout(text: string, pages: Page[]): Page | undefined {
  const { page, question } = referenceIn(text);
  if (page && page <= pages.length) return pages[page - 1];
  if (!question) return undefined;
  const printed = new RegExp(
    `^ *(?:${question}[.)](?!\\d)|soru ${question}\\b)`,
    "im",
  );
  return pages.find((candidate) => printed.test(candidate.text));
}
