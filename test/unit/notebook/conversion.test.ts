import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { InkConverter, PEN_REST_MS } from "@/lib/notebook/ink-converter";
import type { Stroke } from "@/shared/notebook/stroke";
import { wordsOf } from "@/shared/notebook/words";
import {
  circle,
  strokesOf,
  through,
  wordIcin,
} from "@/test/support/handwriting";

const word = strokesOf(wordIcin({ x: 100, y: 100 }, 2), "word");
const underline = strokesOf([through([100, 500], [400, 500])], "later");

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openPage() {
  const page = {
    ink: [] as Stroke[],
    texts: [] as string[],
    failures: [] as unknown[],
  };
  const requests: {
    strokes: readonly Stroke[];
    answer: (text: string | null) => void;
    fail: (error: Error) => void;
  }[] = [];
  const converter = new InkConverter({
    recognize: (strokes) =>
      new Promise((answer, fail) => requests.push({ strokes, answer, fail })),
    replace(strokes, text) {
      page.ink = page.ink.filter((stroke) => !strokes.includes(stroke));
      page.texts.push(text);
    },
    stillOnPage: (strokes) =>
      strokes.filter((stroke) => page.ink.includes(stroke)),
    onFailure: (error) => page.failures.push(error),
  });
  async function writeAndRest(strokes: Stroke[], msApart = 30) {
    for (const stroke of strokes) {
      converter.penDown();
      page.ink.push(stroke);
      converter.wrote(stroke);
      converter.penUp();
      await vi.advanceTimersByTimeAsync(msApart);
    }
    await vi.advanceTimersByTimeAsync(PEN_REST_MS);
  }
  return { page, requests, converter, writeAndRest };
}

it.each([30, 700])(
  "reads seven strokes %i ms apart, dots included, as one word",
  async (msApart) => {
    const { requests, writeAndRest } = openPage();
    await writeAndRest(word, msApart);
    expect(requests.map(({ strokes }) => strokes)).toEqual([word]);
  },
);

it("waits for as long as the pen is down", async () => {
  const { page, requests, converter } = openPage();
  page.ink.push(word[0]!);
  converter.wrote(word[0]!);
  converter.penUp();
  converter.penDown();
  await vi.runAllTimersAsync();
  expect(requests).toEqual([]);
});

it("does not erase ink that was added during recognition", async () => {
  const { page, requests, writeAndRest } = openPage();
  await writeAndRest(word);
  await writeAndRest(underline);
  requests[0]!.answer("için");
  await vi.runAllTimersAsync();
  expect(page).toMatchObject({ texts: ["için"], ink: underline });
});

it("reads a word again, whole, when its last dot comes late", async () => {
  const { page, requests, writeAndRest } = openPage();
  const dot = word[5]!;
  await writeAndRest(word.filter((stroke) => stroke !== dot));
  await writeAndRest([dot]);
  requests[0]!.answer("içın");
  requests[1]!.answer("için");
  await vi.runAllTimersAsync();
  expect(page).toMatchObject({ texts: ["için"], ink: [] });
});

it("makes no text of ink that was erased during recognition", async () => {
  const { page, requests, writeAndRest } = openPage();
  await writeAndRest(word);
  page.ink.pop();
  requests[0]!.answer("için");
  await vi.runAllTimersAsync();
  expect(page).toMatchObject({ texts: [], ink: word.slice(0, -1) });
});

it("leaves ink that cannot be read", async () => {
  const { page, requests, writeAndRest } = openPage();
  await writeAndRest(word);
  requests[0]!.answer(null);
  await vi.runAllTimersAsync();
  expect(page).toEqual({ texts: [], ink: word, failures: [] });
});

it("reports a failure once, and queues nothing", async () => {
  const { page, requests, writeAndRest } = openPage();
  const next = strokesOf(wordIcin({ x: 100, y: 600 }, 2), "next");
  await writeAndRest(word);
  requests[0]!.fail(new Error("offline"));
  await writeAndRest(next);
  expect(page.failures).toHaveLength(1);
  expect(requests.map(({ strokes }) => strokes)).toEqual([word, next]);
});

it("keeps a word apart from a circle beside it, a ring around it and a line under it", () => {
  const [beside, ...marks] = strokesOf(
    [
      circle({ x: 750, y: 180 }, 150),
      circle({ x: 200, y: 160 }, 130),
      through([90, 235], [300, 238]),
    ],
    "drawing",
  );
  expect(wordsOf([...word, ...marks, beside!])).toEqual([word, [beside]]);
});

it("keeps a word whole whose letters are far apart and of very different heights", () => {
  const heights = [140, 25, 30, 150, 25];
  const letters = heights.map((height, at) =>
    through([110 * at, 300 - height], [110 * at + 45, 300]),
  );
  const longBar = through([250, 190], [480, 180]);
  const strokes = strokesOf([...letters, longBar]);
  expect(wordsOf(strokes)).toEqual([strokes]);
});
