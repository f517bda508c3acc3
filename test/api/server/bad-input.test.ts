import { afterAll, expect, test } from "vitest";
import { startScriptedModel } from "@/dev/model/scripted-model";
import { rateCounters } from "@/drizzle/schema/limits";
import { fillAccount } from "@/test/support/fill-account";
import { nameOf, routeExamples, send } from "@/test/support/route-examples";
import { startTestServer } from "@/test/support/server";

const model = await startScriptedModel();
const server = await startTestServer({ MENTOR_URL: model.url });
afterAll(() => server.stop().finally(model.close));

const [student, parent] = [
  await server.premiumStudent(),
  await server.parent(),
];
const examples = routeExamples(await fillAccount(student, parent));

const oddValues = [
  null,
  true,
  -1,
  0.5,
  2 ** 53 - 1,
  1e308,
  "",
  " ",
  "\0",
  "a\ud83d",
  "%",
  "constructor",
  "0000-00-00",
  "9999-12-31",
  "ı".repeat(1000),
  [],
  [[]],
  {},
];

/** Copies of the input with one value replaced by an odd one. Of a list, only the first item is varied. */
function spoiled(input: unknown): unknown[] {
  if (typeof input !== "object" || input === null) return [];
  const entries = Object.entries(input).slice(
    0,
    Array.isArray(input) ? 1 : undefined,
  );
  return entries.flatMap(([key, value]) =>
    [...oddValues, ...spoiled(value)].map((odd) =>
      Object.assign(structuredClone(input), { [key]: odd }),
    ),
  );
}

const withInput = [...examples.public, ...examples.use, ...examples.create]
  .filter(({ route }) => route.body || route.params || route.query)
  .map((example) => [nameOf(example.route), example] as const);

test.each(withInput)(
  "%s accepts or refuses any odd value, and never breaks on it",
  async (_, example) => {
    const caller = example.route.access === "parent" ? parent : student;
    const broke = [];
    for (const part of ["params", "query", "body"] as const) {
      for (const input of spoiled(example[part])) {
        // An address cannot hold half a character.
        if (part === "params" && JSON.stringify(input).includes("\\ud83d"))
          continue;
        await server.db.delete(rateCounters);
        const response = await send(caller, { ...example, [part]: input });
        await response.arrayBuffer();
        if (response.status === 500) broke.push(input);
      }
    }
    expect(broke).toEqual([]);
  },
);
