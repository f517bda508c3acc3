import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express, { type Express } from "express";
import { APIConnectionTimeoutError } from "openai";
import { expect, onTestFinished, test, vi } from "vitest";
import { connect } from "@/server/mentor/model/endpoint";
import { generate } from "@/server/mentor/model/generate";

const never = new AbortController().signal;

function engineWith(data: object[] | null): Express {
  return express().get("/v1/models", (_request, response) =>
    response.json({ object: "list", data }),
  );
}

async function connectTo(engine: Express) {
  const server = engine.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return connect({ url: `http://127.0.0.1:${port}/v1` }, never);
}

test("an engine with no model yet is said to have none", async () => {
  await expect(connectTo(engineWith(null))).rejects.toThrow("It has: none");
});

test("a llama.cpp that is slow to give its properties is not taken for another engine", async () => {
  vi.useFakeTimers({
    toFake: ["setTimeout", "clearTimeout"],
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  const engine = engineWith([{ id: "qwen" }]).get(
    "/props",
    () => void vi.advanceTimersByTime(10_000),
  );
  await expect(connectTo(engine)).rejects.toThrow(APIConnectionTimeoutError);
});

test.each([
  "This model's maximum context length is 8192 tokens.",
  "The decoder prompt (length 9254) is longer than the maximum model length of 8192.",
])("vLLM's refusal is read as too long a question: %s", async (message) => {
  const endpoint = await connectTo(
    engineWith([{ id: "qwen", max_model_len: 8192 }]).post(
      "/v1/chat/completions",
      (_request, response) =>
        response
          .status(400)
          .json({ error: { message, type: "BadRequestError" } }),
    ),
  );
  expect(endpoint.contextTokens).toBe(8192);
  await expect(
    generate(
      { ...endpoint, temperature: 0, answerTokens: 16 },
      { messages: [], maxTokens: 16 },
      never,
    ),
  ).rejects.toMatchObject({ code: "question_too_long" });
});
