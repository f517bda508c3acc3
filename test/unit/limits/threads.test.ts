import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { expect, onTestFinished, test, vi } from "vitest";
import { createThreads } from "@/server/threads";
import { scratchFolder } from "@/test/support/scratch-folder";

const folder = scratchFolder({
  "worker.mjs": `export default ({ started }) => {
    while (started) Atomics.store(started, 0, 1);
    return "done";
  };`,
});

test("a job that never ends is stopped at the limit, and the next one gets a new thread", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => void vi.useRealTimers());
  const threads = createThreads({
    worker: pathToFileURL(join(folder, "worker.mjs")),
    count: 1,
    idleMs: 600_000,
    jobLimitMs: 60_000,
    tooSlow: () => new Error("too slow"),
    waitingPerStudent: 1,
    waitingInAll: 1,
    busy: () => new Error("busy"),
  });
  onTestFinished(threads.stop);
  const started = new Int32Array(new SharedArrayBuffer(4));
  const outcomes = Promise.allSettled([
    threads.run("a", () => ({ started })),
    threads.run("b", () => ({})),
  ]);
  await expect.poll(() => started[0], { timeout: 30_000 }).toBe(1);
  vi.advanceTimersByTime(60_000);
  expect(await outcomes).toMatchObject([
    { reason: { message: "too slow" } },
    { value: "done" },
  ]);
});
