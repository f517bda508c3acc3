import type { ChatCompletionContentPart } from "openai/resources/chat/completions";
import { clip } from "@/server/mentor/text";

/** A piece of a message, with an estimate of the tokens that it takes. */
export interface Part {
  content: ChatCompletionContentPart;
  tokens: number;
}

/** On the safe side for Turkish and for formulas. */
const CHARACTERS_PER_TOKEN = 2.5;

export function tokensIn(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

export function clipToTokens(text: string, tokens: number): string {
  return clip(text, Math.floor(Math.floor(tokens) * CHARACTERS_PER_TOKEN));
}

/** Qwen's vision models spend a token on every 32 × 32 pixels; pages are about 1 : √2. */
export function imageTokens(longSide: number): number {
  return Math.ceil((longSide / 32) ** 2 / Math.SQRT2);
}

export function totalTokens(parts: readonly { tokens: number }[]): number {
  return parts.reduce((sum, { tokens }) => sum + tokens, 0);
}

export function textPart(text: string): Part {
  return { content: { type: "text", text }, tokens: tokensIn(text) };
}

export function imageContent(
  image: Buffer,
  format: "jpeg" | "png",
): ChatCompletionContentPart {
  const url = `data:image/${format};base64,${image.toString("base64")}`;
  return { type: "image_url", image_url: { url } };
}

export function imagePart(jpeg: Buffer, longSide: number): Part {
  return { content: imageContent(jpeg, "jpeg"), tokens: imageTokens(longSide) };
}

/**
 * Keeps someone else's text from passing as one of our tags or as a model's control token,
 * such as `<|im_start|>`, which engines honour wherever it stands. `a<b` is left alone.
 */
export function inert(text: string): string {
  // llama.cpp refuses JSON that holds half an emoji, as a note cut at its limit can.
  return text.toWellFormed().replace(/<(?=[|｜/]|s>|[a-z_]{3})/gi, "< ");
}
