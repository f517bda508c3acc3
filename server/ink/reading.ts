import { z } from "zod";
import type { Completion, Prompt } from "@/server/mentor/model/generate";
import { imageContent } from "@/server/mentor/prompt/parts";

const readingSchema = z.object({
  text: z.string(),
  kind: z.enum(["words", "formula", "drawing", "unsure"]),
});

/** The model must give every piece of the text, and the kind, at least this probability. */
const SURE = 0.7;

const ASK = `What is written in this picture? It is a student's handwriting, in Turkish or English.
Reply in JSON. "text" is exactly what is written, letter by letter.
"kind" is "words" for ordinary words, "formula" for mathematics or chemistry, "drawing" for a shape or sketch, or "unsure" if you cannot read it.`;

export function promptFor(png: Buffer, strokeCount: number): Prompt {
  return {
    messages: [
      {
        role: "user",
        content: [imageContent(png, "png"), { type: "text", text: ASK }],
      },
    ],
    maxTokens: Math.min(1000, 40 + 4 * strokeCount),
    json: { name: "ink", schema: z.toJSONSchema(readingSchema) },
  };
}

function parse(json: string): z.infer<typeof readingSchema> | null {
  try {
    return readingSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** What has been written of a value whose closing quote has not come yet. */
function openValue(json: string): string | undefined {
  return /"(?:text|kind)"\s*:\s*"((?:[^"\\]|\\.)*\\?)$/.exec(json)?.[1];
}

/** The lowest probability within the JSON's values. The keys are forced, so theirs mean nothing. */
function confidenceOf({ tokens }: Completion): number {
  let written = "";
  let lowest = 1;
  for (const { text, probability } of tokens) {
    const continuesValue =
      openValue(written) !== undefined && !text.startsWith('"');
    written += text;
    // One token can hold both the opening quote and the first letters.
    if (continuesValue || openValue(written))
      lowest = Math.min(lowest, probability);
  }
  return lowest;
}

function isProse(text: string): boolean {
  const isMathematical =
    /[=<>+^_\\√∫∑≤≥≠×÷²³→]|\p{L}\d|\b\d+[a-z]\b|\b[a-z]\(/u.test(text);
  const isForeign = /[^\p{Script=Latin}\p{N}\p{P}\s₺]/u.test(text);
  return /\p{L}{2}/u.test(text) && !isMathematical && !isForeign;
}

/** The words that may replace the ink. Wrong text destroys a note, so any doubt gives null. */
export function wordsIn(completion: Completion): string | null {
  const reading = parse(completion.text);
  if (reading?.kind !== "words" || confidenceOf(completion) < SURE) return null;
  const text = reading.text.normalize().trim();
  return isProse(text) ? text : null;
}
