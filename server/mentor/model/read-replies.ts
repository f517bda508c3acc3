// What runs inside a ReplyThread.
import { clearTimeout, setTimeout } from "node:timers";
import { parentPort } from "node:worker_threads";
import { MentorError } from "@/server/mentor/failure";
import {
  generate,
  type Prompt,
  type TunedEndpoint,
} from "@/server/mentor/model/generate";
import type { AnswerFailure } from "@/shared/mentor/messages";

interface Start {
  type: "start";
  id: number;
  endpoint: TunedEndpoint;
  prompt: Prompt;
}

export type Order = Start | { type: "cancel"; id: number };

export type Report = { id: number } & (
  | { type: "text"; text: string }
  | { type: "done" }
  | { type: "failed"; failure: AnswerFailure; cause: unknown }
);

/** After the first, tokens go on in batches: each costs the server a write and the phone a render. */
const BATCH_EVERY_MS = 150;
/** With many answers under way, batches grow instead, so that other requests stay quick. */
const MAX_BATCHES_PER_MS = 2;

const requests = new Map<number, AbortController>();

function report(message: Report): void {
  parentPort!.postMessage(message);
}

async function read({ id, endpoint, prompt }: Start): Promise<Report> {
  const request = new AbortController();
  let batch = "";
  let batchTimer: NodeJS.Timeout | undefined;

  function sendBatch(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    if (!batch) return;
    report({ type: "text", id, text: batch });
    batch = "";
    batchTimer = setTimeout(
      sendBatch,
      Math.max(BATCH_EVERY_MS, requests.size / MAX_BATCHES_PER_MS),
    );
  }

  requests.set(id, request);
  try {
    await generate(endpoint, prompt, request.signal, (text) => {
      batch += text;
      if (!batchTimer) sendBatch();
    });
    return { type: "done", id };
  } catch (error) {
    return error instanceof MentorError
      ? { type: "failed", id, failure: error.failure, cause: error.cause }
      : { type: "failed", id, failure: "mentor_failed", cause: error };
  } finally {
    sendBatch();
    requests.delete(id);
  }
}

parentPort!.on("message", async (order: Order) => {
  if (order.type === "start") report(await read(order));
  else requests.get(order.id)?.abort(new MentorError("stopped"));
});
