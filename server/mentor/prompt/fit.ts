import type { ChatCompletionMessageParam } from "openai/resources/chat/completions";
import { MentorError } from "@/server/mentor/failure";
import { fitPages, type Page } from "@/server/mentor/prompt/material";
import {
  clipToTokens,
  textPart,
  tokensIn,
  totalTokens,
} from "@/server/mentor/prompt/parts";
import { hasCode } from "@/shared/api/error";

/** A turn as the model is to read it. Its functions are called only if it may be kept. */
export interface Exchange {
  question(): string;
  /** Null for the turn that is being answered. */
  answer: string | null;
  /** In the student's own words, not a tapped follow-up. */
  isOwn: boolean;
  /** Tells the model about the student. */
  hasFacts: boolean;
  hasMaterial: boolean;
  material(): Promise<Material>;
}

export interface Material {
  pages: Page[];
  /** The page of a long document that the question points to, to be shown again, larger. */
  closeUp?: Page;
}

interface Fitted {
  messages: ChatCompletionMessageParam[];
  tokens: number;
}

const PAGES_SHARE = 0.62;
const CLOSE_UP_SHARE = 0.2;
const ROLE_TOKENS = 12;
/** Old turns go several at a time, so that the prompt's start stays the same in between. */
const DROP_STEP = 4;

/** An exchange within `limit` tokens, or null. With room to spare it always comes out the same. */
async function fitExchange(
  { question, answer, material }: Exchange,
  limit: number,
  room: number,
  canSee: boolean,
): Promise<Fitted | null> {
  const text = question();
  const parts = [textPart(text)];
  const left = (): number => limit - ROLE_TOKENS - totalTokens(parts);
  if (left() < 1) return null;
  const { pages, closeUp } = await material();
  try {
    const forPages = Math.min(room * PAGES_SHARE, left() - 1);
    parts.unshift(...(await fitPages(pages, forPages, canSee)));
    const forCloseUp = room * CLOSE_UP_SHARE;
    if (closeUp && forCloseUp < left()) {
      parts.splice(-1, 0, ...(await fitPages([closeUp], forCloseUp, canSee)));
    }
  } catch (error) {
    if (hasCode(error, "question_too_long")) return null;
    throw error;
  }

  const content = parts.length > 1 ? parts.map((part) => part.content) : text;
  const reply = clipToTokens(answer ?? "", left());
  const messages: Fitted["messages"] = [{ role: "user", content }];
  if (answer !== null) messages.push({ role: "assistant", content: reply });
  return {
    messages,
    tokens: ROLE_TOKENS + totalTokens(parts) + tokensIn(reply),
  };
}

/** What a follow-up cannot be understood without, most needed first. */
function essentials(exchanges: Exchange[]): Set<number> {
  const last = exchanges.length - 1;
  const indexes = [
    last,
    exchanges.findLastIndex(({ isOwn }) => isOwn),
    exchanges.findLastIndex(({ hasMaterial }) => hasMaterial),
    last - 1,
    exchanges.findLastIndex(({ hasFacts }) => hasFacts),
    exchanges[0]?.hasMaterial ? -1 : 0,
  ];
  return new Set(indexes.filter((index) => index >= 0));
}

/** As much of a thread as `room` tokens hold: the essentials, then the latest turns. */
export async function fitThread(
  exchanges: Exchange[],
  room: number,
  canSee: boolean,
): Promise<ChatCompletionMessageParam[]> {
  const kept = new Map<number, Fitted>();
  const left = (): number => room - totalTokens([...kept.values()]);
  const needed = essentials(exchanges);
  for (const index of needed) {
    const fitted = await fitExchange(exchanges[index]!, left(), room, canSee);
    if (fitted) kept.set(index, fitted);
    if (kept.size === 0) throw new MentorError("question_too_long");
  }

  let start = exchanges.length - 1;
  for (; start > 0; start--) {
    if (needed.has(start - 1)) continue;
    const whole = await fitExchange(exchanges[start - 1]!, room, room, canSee);
    if (!whole || whole.tokens > left()) break;
    kept.set(start - 1, whole);
  }
  const steadyStart = Math.ceil(start / DROP_STEP) * DROP_STEP;
  return exchanges.flatMap((_, index) =>
    index >= steadyStart || needed.has(index)
      ? (kept.get(index)?.messages ?? [])
      : [],
  );
}
