import { addAbortListener } from "node:events";
import OpenAI, { APIConnectionTimeoutError } from "openai";
import { z } from "zod";
import { SetupError } from "@/server/setup-error";

/** A model server that has answered, and what it can do. */
export interface Endpoint {
  url: string;
  apiKey: string;
  model: string;
  /** null where the server does not say. */
  vision: boolean | null;
  /** The prompt and the reply of one request, together. */
  contextTokens: number;
  /** How many requests it is given at once. */
  slots: number;
}

export interface Address {
  url: string;
  apiKey?: string;
  model?: string;
  contextTokens?: number;
  slots?: number;
}

const PROBE_TIMEOUT_MS = 10_000;
/** Ollama's smallest default. It reports none, and drops what does not fit without a word. */
const UNREPORTED_CONTEXT_TOKENS = 4096;
const UNREPORTED_SLOTS = 4;

const modelListSchema = z.object({
  // Ollama sends null until a model is pulled.
  data: z
    .array(z.object({ id: z.string(), max_model_len: z.number().nullish() }))
    .nullable()
    .transform((models) => models ?? []),
});

const llamaPropsSchema = z.object({
  modalities: z.object({ vision: z.boolean() }),
  total_slots: z.number(),
  default_generation_settings: z.object({ n_ctx: z.number() }),
});

export function clientFor({
  url,
  apiKey,
}: Pick<Endpoint, "url" | "apiKey">): OpenAI {
  return new OpenAI({
    baseURL: url,
    apiKey,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: "off",
  });
}

/** The client never takes its listener off a signal, so it is not given a long-lived one. */
async function probe(
  client: OpenAI,
  path: string,
  signal: AbortSignal,
): Promise<unknown> {
  const request = new AbortController();
  const listening = addAbortListener(signal, () => request.abort());
  return client
    .get(path, { signal: request.signal, timeout: PROBE_TIMEOUT_MS })
    .finally(() => listening[Symbol.dispose]());
}

/** Asks a llama.cpp, Ollama or vLLM server about its model. What the address states wins. */
export async function connect(
  { url, apiKey = "none", ...stated }: Address,
  signal: AbortSignal,
): Promise<Endpoint> {
  const client = clientFor({ url, apiKey });
  const { data } = modelListSchema.parse(
    await probe(client, "/models", signal),
  );
  const props = await probe(client, url.replace(/v1$/, "props"), signal)
    .then(llamaPropsSchema.parse)
    .catch((error: unknown) => {
      // A busy llama.cpp must not be taken for another engine, with a smaller context.
      if (error instanceof APIConnectionTimeoutError) throw error;
      return undefined;
    });

  // llama.cpp serves its one model under any name; Ollama adds ":latest" to a bare one.
  const needsName = data.length > 1 || (stated.model && !props);
  const model = needsName
    ? data.find(({ id }) =>
        [stated.model, `${stated.model}:latest`].includes(id),
      )
    : data[0];
  if (!model) {
    const names = data.map(({ id }) => id).join(", ") || "none";
    throw new SetupError(
      `Set MENTOR_MODEL to a model that MENTOR_URL serves. It has: ${names}.`,
    );
  }
  return {
    url,
    apiKey,
    model: model.id,
    vision: props?.modalities.vision ?? null,
    contextTokens:
      stated.contextTokens ??
      props?.default_generation_settings.n_ctx ??
      model.max_model_len ??
      UNREPORTED_CONTEXT_TOKENS,
    slots: stated.slots ?? props?.total_slots ?? UNREPORTED_SLOTS,
  };
}
