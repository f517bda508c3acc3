import { afterEach, beforeEach, expect, test, vi } from "vitest";
import type { Device } from "@/lib/sync/account";
import { keepInSync } from "@/lib/sync/schedule";
import { memoryAccount, offline } from "@/test/support/device";
import { sampleMistake } from "@/test/support/sample-records";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function start({ isInForeground = true } = {}) {
  const head = () => ({ revision: 0, serverTime: Date.now() });
  const pull = vi.fn<Device["transport"]["pull"]>(async () => ({
    ...head(),
    records: [],
    next: null,
  }));
  const push = vi.fn<Device["transport"]["push"]>(async (records) => ({
    ...head(),
    outcomes: records.map(() => ({ status: "saved" })),
    missingFileIds: [],
    revisionBefore: 0,
  }));
  const account = memoryAccount({
    transport: { push, pull, upload: offline, download: offline },
  });
  let reconnect = () => {};
  const stop = keepInSync(account, {
    isInForeground: () => isInForeground,
    onChange(listener) {
      reconnect = listener;
      return () => {};
    },
  });
  await vi.advanceTimersByTimeAsync(0);
  return { account, push, pull, stop, reconnect };
}

test("steady writing goes out twice a second, not once a write and not only at its end", async () => {
  const { account, push } = await start();
  for (let index = 0; index < 20; index++) {
    await account.store.put("mistakeItem", `m${index}`, sampleMistake());
    await vi.advanceTimersByTimeAsync(100);
  }
  expect(push.mock.calls.map(([records]) => records.length)).toEqual([
    5, 5, 5, 5,
  ]);
});

test("an unreachable server is tried less and less often, and at once on reconnecting", async () => {
  const { pull, reconnect } = await start();
  pull.mockClear().mockImplementation(offline);
  await vi.advanceTimersByTimeAsync(600_000);
  const tries = pull.mock.calls.length;
  expect(tries).toBeGreaterThan(10);
  expect(tries).toBeLessThan(45);
  reconnect();
  await vi.advanceTimersByTimeAsync(0);
  expect(pull).toHaveBeenCalledTimes(tries + 1);
});

test("nothing is polled in the background or after a sign-out", async () => {
  const hidden = await start({ isInForeground: false });
  const signedOut = await start();
  signedOut.stop();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(hidden.pull).toHaveBeenCalledOnce();
  expect(signedOut.pull).toHaveBeenCalledOnce();
});
