import { setImmediate as tick } from "node:timers/promises";
import { expect, test } from "vitest";
import { FairQueue } from "@/server/limits/fair-queue";

const limits = {
  share: 0.5,
  waitingPerStudent: 3,
  waitingInAll: 5,
  busy: () => new Error("busy"),
};

/** Jobs are named by their student's letter and a number. */
function queueOf(slots: number) {
  const queue = new FairQueue(slots, limits);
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
  for (let job = 0; job <= limits.waitingPerStudent; job++) add(`a${job}`);
  await expect(add("a-more")).rejects.toThrow("busy");
  add("b1");
  await finish(1);
  expect(started).toEqual(["a0", "b1"]);
});

test("a full queue refuses a newcomer until a place is free", async () => {
  const { add, finish, started } = queueOf(1);
  for (const student of "abcdef") add(`${student}1`);
  await expect(add("g1")).rejects.toThrow("busy");
  await finish(1);
  add("g2");
  await finish(5);
  expect(started.at(-1)).toBe("g2");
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
