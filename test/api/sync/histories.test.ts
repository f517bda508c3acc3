import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { play } from "@/test/support/histories/play";
import { anyHistory } from "@/test/support/histories/steps";
import { startTestServer } from "@/test/support/server";

const server = await startTestServer();
afterAll(server.stop);

test("three devices end equal, with nothing lost and nothing back from the dead", async () => {
  await fc.assert(
    fc.asyncProperty(anyHistory, (history) => play(server.db, history)),
    { seed: 2027, numRuns: 60, unbiased: true },
  );
}, 180_000);

test.each([3363, 9447])(
  "a late copy of an edit does not undo the next one, made after the clock jumped (history %i)",
  async (seed) => {
    const [history] = fc.sample(anyHistory, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    await expect(play(server.db, history)).resolves.toBeUndefined();
  },
);
