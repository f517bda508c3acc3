import { clearTimeout, setTimeout } from "node:timers";
import { APIConnectionError, APIError } from "openai";
import type {
  ChatCompletionCreateParamsStreaming,
  ChatCompletionMessageParam,
} from "openai/resources/chat/completions";
import { MentorError } from "@/server/mentor/failure";
import { clientFor, type Endpoint } from "@/server/mentor/model/endpoint";
import type { AnswerFailure } from "@/shared/mentor/messages";

/** An endpoint, with the operator's choices for its replies. */
export interface TunedEndpoint extends Endpoint {
  temperature: number;
  answerTokens: number;
}

export interface Prompt {
  messages: ChatCompletionMessageParam[];
  maxTokens: number;
  /** Asks for the likeliest JSON of this shape, and the probability of each token. */
  json?: { name: string; schema: Record<string, unknown> };
}

export interface Token {
  text: string;
  probability: number;
}

export interface Completion {
  text: string;
  /** Empty unless JSON was asked for and the server reports probabilities. */
  tokens: Token[];
}

const MAX_SILENCE_MS = 5 * 60_000;

const ENGINE_OPTIONS = {
  // Thoughts could use up the whole reply. llama.cpp and vLLM read the first, Ollama the second.
  chat_template_kwargs: { enable_thinking: false },
  reasoning_effort: "none",
  // A CPU takes minutes to read a ten-page PDF; this keeps llama.cpp from falling silent meanwhile.
  return_progress: true,
} as const;

function requestFor(
  { model, temperature }: TunedEndpoint,
  { messages, maxTokens, json }: Prompt,
): ChatCompletionCreateParamsStreaming {
  const sampling = json
    ? ({
        temperature: 0,
        logprobs: true,
        top_logprobs: 1,
        response_format: { type: "json_schema", json_schema: json },
      } as const)
    : { temperature, top_p: 0.8, top_k: 20 };
  return {
    model,
    messages,
    max_tokens: maxTokens,
    stream: true,
    ...ENGINE_OPTIONS,
    ...sampling,
  };
}

function failureOf(error: unknown, hasBegun: boolean): AnswerFailure {
  if (hasBegun) return "answer_cut";
  if (error instanceof APIConnectionError) return "mentor_unavailable";
  if (!(error instanceof APIError)) return "mentor_failed";
  if (error.status === 503) return "mentor_loading";
  const isTooLong =
    error.type === "exceed_context_size_error" ||
    (error.status === 400 && /(context|model) length/i.test(error.message));
  return isTooLong ? "question_too_long" : "mentor_failed";
}

/** Streams one reply. It resolves only if the model says that it finished. */
export async function generate(
  endpoint: TunedEndpoint,
  prompt: Prompt,
  signal: AbortSignal,
  onText?: (text: string) => void,
): Promise<Completion> {
  const completion: Completion = { text: "", tokens: [] };
  const request = new AbortController();
  const silenceTimer = setTimeout(() => request.abort(), MAX_SILENCE_MS);
  let finishReason: string | undefined;
  try {
    const stream = await clientFor(endpoint).chat.completions.create(
      requestFor(endpoint, prompt),
      { signal: AbortSignal.any([signal, request.signal]) },
    );
    for await (const { choices } of stream) {
      signal.throwIfAborted();
      silenceTimer.refresh();
      const choice = choices[0];
      finishReason = choice?.finish_reason ?? finishReason;
      for (const { token, logprob } of choice?.logprobs?.content ?? []) {
        completion.tokens.push({ text: token, probability: Math.exp(logprob) });
      }
      // PostgreSQL cannot store a NUL character.
      const text = choice?.delta.content?.replaceAll("\0", "");
      if (!text) continue;
      completion.text += text;
      onText?.(text);
    }
  } catch (error) {
    signal.throwIfAborted();
    // An engine's own message may quote the prompt, so only its kind goes on to the log.
    const { name, status, type } = error as APIError;
    throw new MentorError(failureOf(error, completion.text !== ""), {
      cause: new Error([name, status, type].filter(Boolean).join(" ")),
    });
  } finally {
    clearTimeout(silenceTimer);
    request.abort();
  }
  signal.throwIfAborted();
  if (completion.text.trim() === "") throw new MentorError("mentor_failed");
  if (finishReason !== "stop") throw new MentorError("answer_cut");
  return completion;
}
