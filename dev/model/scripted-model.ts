import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import express, { type Response } from "express";
import type { ChatCompletionCreateParams } from "openai/resources/chat/completions";
import { cannedReply } from "@/dev/model/canned";
import {
  type FullScript,
  type ModelRequest,
  type Script,
  scriptSchema,
} from "@/dev/model/script";

export interface ScriptedModelOptions {
  port?: number;
  /** The pace of canned replies. */
  wordDelayMs?: number;
  vision?: boolean;
  contextTokens?: number;
  slots?: number;
}

export interface ModelControl {
  script(script: Script): Promise<void>;
  /** Lets the script with this `match` go on past its `holdAfter`. */
  release(match: string): Promise<void>;
  /** The requests that a script with this `match` would serve, oldest first. */
  requests(match?: string): Promise<ModelRequest[]>;
}

export interface ScriptedModel extends ModelControl {
  /** The value for `MENTOR_URL`. */
  url: string;
  close(): Promise<void>;
}

const KEPT_REQUESTS = 1000;

/** Scripts the model at `url`, from this process or another. */
export function controlModel(url: string): ModelControl {
  const post = async <Reply>(action: string, body: object): Promise<Reply> => {
    const response = await fetch(new URL(`/control/${action}`, url), {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(await response.text());
    return (await response.json()) as Reply;
  };
  return {
    script: (script) => post("script", script),
    release: (match) => post("release", { match }),
    requests: (match = "") => post("requests", { match }),
  };
}

/** A stand-in for llama.cpp's server: its model list, its properties and streamed completions. */
export async function startScriptedModel({
  port = 0,
  wordDelayMs = 0,
  vision = true,
  contextTokens = 16_384,
  slots = 16,
}: ScriptedModelOptions = {}): Promise<ScriptedModel> {
  const scripts: FullScript[] = [];
  const requests: ModelRequest[] = [];
  const releases = new EventEmitter().setMaxListeners(0);
  const app = express().use(express.json({ limit: "100mb" }));

  app.get("/v1/models", (_request, response) => {
    response.json({ data: [{ id: "scripted" }] });
  });
  app.get("/props", (_request, response) => {
    response.json({
      modalities: { vision },
      total_slots: slots,
      default_generation_settings: { n_ctx: contextTokens },
    });
  });
  app.post("/v1/chat/completions", async ({ body }, response) => {
    const request = readRequest(body);
    if (requests.push(request) > KEPT_REQUESTS) requests.shift();
    response.on("close", () => (request.abandoned = !response.writableEnded));
    const script =
      scripts.findLast(
        ({ match, times }) => times !== 0 && matches(request, match),
      ) ??
      scriptSchema.parse({
        match: "",
        text: cannedReply(request),
        wordDelayMs,
      });
    if (script.times) script.times -= 1;
    await play(script, response, releases);
  });

  app.post("/control/script", ({ body }, response) => {
    scripts.push(scriptSchema.parse(body));
    response.json(null);
  });
  app.post("/control/release", ({ body }, response) => {
    for (const script of scripts) {
      if (script.match === body.match) script.holdAfter = undefined;
    }
    releases.emit(`release ${body.match}`);
    response.json(null);
  });
  app.post("/control/requests", ({ body }, response) => {
    response.json(requests.filter((request) => matches(request, body.match)));
  });

  const server = app.listen(port, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return {
    url,
    ...controlModel(url),
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}

function matches(request: ModelRequest, match: string): boolean {
  return (
    request.schemaName === match ||
    ((!request.schemaName || match === "") &&
      !!request.messages.at(-1)?.text.includes(match))
  );
}

function readRequest(body: ChatCompletionCreateParams): ModelRequest {
  const messages = body.messages.map(({ role, content }) => {
    const parts = Array.isArray(content)
      ? content
      : [{ type: "text" as const, text: content ?? "" }];
    return {
      role,
      text: parts
        .flatMap((part) => (part.type === "text" ? part.text : []))
        .join("\n"),
      images: parts.flatMap((part) =>
        part.type === "image_url" ? part.image_url.url : [],
      ),
    };
  });
  const format = body.response_format;
  return {
    messages,
    schemaName: format?.type === "json_schema" ? format.json_schema.name : null,
    maxTokens: body.max_tokens ?? null,
    abandoned: false,
  };
}

async function play(
  script: FullScript,
  response: Response,
  releases: EventEmitter,
): Promise<void> {
  const error = {
    code: script.status ?? 500,
    message: "Scripted failure",
    type: script.errorType,
  };
  if (script.firstDelayMs) await sleep(script.firstDelayMs);
  if (script.status) {
    response.status(script.status).json({ error });
    return;
  }
  const send = (data: object): boolean =>
    response.write(`data: ${JSON.stringify(data)}\n\n`);
  const sendChoice = (choice: object): boolean =>
    send({
      choices: [{ index: 0, delta: {}, finish_reason: null, ...choice }],
    });

  let sent = "";
  const holdIfDue = async (): Promise<void> => {
    if (script.holdAfter !== undefined && sent.includes(script.holdAfter)) {
      await once(releases, `release ${script.match}`);
    }
  };

  response.type("text/event-stream");
  sendChoice({ delta: { role: "assistant", content: null } });
  await holdIfDue();
  for (const token of script.text.match(/\s*[^\s"]+|"|\s+/g) ?? []) {
    if (response.destroyed) return;
    sendChoice({
      delta: { content: token },
      logprobs: { content: [{ token, logprob: Math.log(script.confidence) }] },
    });
    sent += token;
    await holdIfDue();
    if (script.wordDelayMs) await sleep(script.wordDelayMs);
  }

  if (script.end === "cut") {
    response.socket?.end();
    return;
  }
  if (script.end === "error") {
    send({ error });
  } else {
    sendChoice({ finish_reason: script.end });
    response.write("data: [DONE]\n\n");
  }
  response.end();
}
