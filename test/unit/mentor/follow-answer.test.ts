import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { type Api, followAnswer } from "@/lib/mentor/follow-answer";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const chunk = (text: string) =>
  `event: chunk\ndata: ${JSON.stringify({ text })}\n\n`;
const DONE = 'event: done\ndata: {"id":"a"}\n\n';
const PING = ": ping\n\n";

/** Sends each text a byte at a time, and waits for each number of milliseconds. */
function streamOf(parts: (string | number)[]) {
  const body = new ReadableStream({
    async start(stream) {
      for (const part of parts) {
        if (typeof part === "number")
          await new Promise((resolve) => setTimeout(resolve, part));
        else
          Buffer.from(part).forEach((byte) =>
            stream.enqueue(Uint8Array.of(byte)),
          );
      }
      stream.close();
    },
  });
  return new Response(body);
}

async function follow(...streams: (string | number)[][]) {
  const shown: string[] = [];
  const open = vi.fn(async () => streamOf(streams.shift() ?? []));
  const ending = followAnswer({ open } as unknown as Api, {
    id: "q",
    stream: null,
    shown: "",
    onText: (text) => shown.push(text),
  });
  await vi.runAllTimersAsync();
  return { ...(await ending), shown, connections: open.mock.calls.length };
}

test("Turkish letters survive being cut between bytes", async () => {
  expect(await follow([chunk("ığşİÇÖÜ"), DONE])).toMatchObject({
    text: "ığşİÇÖÜ",
    status: "done",
  });
});

test("heartbeats keep a slow answer on one connection", async () => {
  const aMinute = Array.from({ length: 20 }, () => [3000, PING]).flat();
  expect(await follow([...aMinute, chunk("a"), DONE])).toMatchObject({
    status: "done",
    connections: 1,
  });
});

test("ten seconds of silence reconnect, and the text never goes back", async () => {
  expect(
    await follow(
      [chunk("one two"), 10_001, chunk(" never read"), DONE],
      [chunk("one"), 100, chunk(" two three"), 100, DONE],
    ),
  ).toMatchObject({ status: "done", shown: ["one two", "one two three"] });
});

test("it reconnects as long as each connection brings more", async () => {
  const drops = Array.from({ length: 12 }, (_, at) => [
    chunk("a".repeat(at + 1)),
  ]);
  expect(await follow(...drops, [chunk("a".repeat(13)), DONE])).toMatchObject({
    status: "done",
  });
});

test("a stream that never says it ended is failed, with its text kept", async () => {
  expect(await follow([chunk("2. adım: her iki tarafı")])).toMatchObject({
    text: "2. adım: her iki tarafı",
    status: "failed",
    failure: "connection_lost",
  });
});
