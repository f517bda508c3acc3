import { afterAll, expect, test } from "vitest";
import { written } from "@/bench/ink/synthetic";
import type { Script } from "@/dev/model/script";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { type Ink, inkRoutes, MAX_INK_STROKES } from "@/shared/ink/routes";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
const student = await server.student();
afterAll(() => Promise.all([server.stop(), model.close()]));

async function recognize(strokes: Ink, asker = student) {
  return (await asker.call(inkRoutes.recognize, { body: { strokes } })).text;
}

const reading = (text: string, kind = "words") =>
  JSON.stringify({ text, kind });

test.each(["için", "8. sınıf\n%25'i"])(
  "a student without Premium has %j read from a picture of the ink",
  async (text) => {
    await model.script({ match: "ink", times: 1, text: reading(text) });
    expect(await recognize(written("için"))).toBe(text);
    const request = (await model.requests("ink")).at(-1);
    expect(request?.messages[0]?.images[0]).toMatch(/^data:image\/png/);
  },
);

test("a plain drawing stays ink, and the model is not asked", async () => {
  const before = await model.requests("ink");
  const line: Ink = [Array.from({ length: 50 }, (_, x) => [2 * x, x])];
  expect(await recognize(line)).toBeNull();
  expect(await model.requests("ink")).toHaveLength(before.length);
});

test.each<[string, Omit<Script, "match">]>([
  ["calls it a formula", { text: reading("sin x", "formula") }],
  ["says that it is unsure", { text: reading("için", "unsure") }],
  ["calls a formula words", { text: reading("ax + by") }],
  ["calls a compound words", { text: reading("CO2") }],
  ["reads one letter", { text: reading("O") }],
  ["reads another script", { text: reading("привет") }],
  [
    "gives its reading a low probability",
    { text: reading("igin"), confidence: 0.4 },
  ],
  ["runs past its length", { text: '{"text":"aaaa', end: "length" }],
  ["writes no JSON", { text: "It says hello." }],
])("ink stays when the model %s", async (_case, script) => {
  await model.script({ match: "ink", times: 1, ...script });
  expect(await recognize(written("için"))).toBeNull();
});

test("too many strokes, or none, are refused", async () => {
  for (const count of [0, MAX_INK_STROKES + 1]) {
    await expect(recognize(Array(count).fill([[1, 1]]))).rejects.toMatchObject({
      code: "invalid_input",
    });
  }
});

test("without a model, the reply says so", async ({ onTestFinished }) => {
  const twin = await server.startTwin({ MENTOR_URL: undefined });
  onTestFinished(twin.stop);
  await expect
    .poll(
      () =>
        recognize(written("için"), twin.as(student)).catch(({ code }) => code),
      { timeout: 30_000 },
    )
    .toBe("mentor_unavailable");
});
