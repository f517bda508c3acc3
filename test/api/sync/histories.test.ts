import fc from "fast-check";
import { afterAll, test } from "vitest";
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
