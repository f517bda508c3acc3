import { setImmediate as tick } from "node:timers/promises";
import { expect, test } from "vitest";
import {
  FairQueue,
  MAX_WAITING_PER_STUDENT,
} from "@/server/mentor/model/fair-queue";

/** Jobs are named by their student's letter and a number. */
function queueOf(slots: number) {
  const queue = new FairQueue();
  queue.resize(slots);
  const started: string[] = [];
  const running: (() => void)[] = [];
  return {
    queue,
    started,
    add: (job: string, signal = new AbortController().signal) =>
      queue.run(job[0]!, signal, () => {
        started.push(job);
        return new Promise<void>((resolve) => running.push(resolve));
      }),
    async finish(count: number) {
      for (await tick(); count > 0; count--) {
        running.shift()?.();
        await tick();
      }
    },
  };
}

test("students take turns, however many questions one of them has sent", async () => {
  const { add, finish, started } = queueOf(1);
  for (const job of ["a1", "a2", "a3", "b1", "b2", "c1"]) add(job);
  await finish(6);
  expect(started).toEqual(["a1", "b1", "c1", "a2", "b2", "a3"]);
});

test("a stream of newcomers does not starve a student who is waiting", async () => {
  const { add, finish, started } = queueOf(1);
  add("a1");
  add("a2");
  for (const job of ["b1", "c1", "d1"]) {
    add(job);
    await finish(1);
  }
  expect(started).toEqual(["a1", "b1", "a2", "c1"]);
});

test("one student holds at most half of the slots", async () => {
  const { add, started } = queueOf(4);
  for (const job of ["a1", "a2", "a3", "a4", "b1"]) add(job);
  await tick();
  expect(started).toEqual(["a1", "a2", "b1"]);
});

test("a student with too many waiting is refused, and others are not", async () => {
  const { add, finish, started } = queueOf(1);
  for (let job = 0; job <= MAX_WAITING_PER_STUDENT; job++) add(`a${job}`);
  await expect(add("a-more")).rejects.toMatchObject({ code: "mentor_busy" });
  add("b1");
  await finish(1);
  expect(started).toEqual(["a0", "b1"]);
});

test("a job that is cancelled or fails gives its place back", async () => {
  const { queue, add, finish, started } = queueOf(1);
  const cancel = new AbortController();
  await expect(
    queue.run("x", cancel.signal, () => Promise.reject(new Error("broke"))),
  ).rejects.toThrow("broke");
  add("a1");
  const cancelled = add("b1", cancel.signal);
  add("c1");
  cancel.abort(new Error("stopped"));
  await expect(cancelled).rejects.toThrow("stopped");
  expect(started).toEqual(["a1"]);
  await finish(1);
  expect(started).toEqual(["a1", "c1"]);
});
