import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { isOutOfDate, type PlanState, rebuildPlan } from "@/lib/plan/rebuild";
import type { RecordStore } from "@/lib/store/record-store";
import { countQuestions, logStudy, tickTask } from "@/lib/study/log";
import { finishWrites, pullTopic } from "@/lib/study/topics";
import type { PlanInput } from "@/shared/plan/student";
import { activityOf } from "@/shared/plan/task";
import { hasRoomForTopic, weekFrom, weekGoal } from "@/shared/plan/week";
import { totalMinutes } from "@/shared/study/totals";
import { weekStartOf } from "@/shared/time/day";
import { memoryAccount } from "@/test/support/device";
import { inputFor, MONDAY } from "./inputs";

const LATE_TOPIC = "lgs.ingilizce.science";

let store: RecordStore;
let input: PlanInput;
const noon = () => new Date(`${input.today}T12:00`);

async function state(): Promise<PlanState> {
  const monday = weekStartOf(input.today);
  return {
    ...input,
    progress: await store.list("topicProgress"),
    logs: await store.list("studyLog"),
    plans: await store.list("plan", monday),
    tasks: await store.list("task", monday),
  };
}
const week = async () => weekFrom(await state(), input.today);
const todays = async () => (await week()).today.tasks;
const rebuild = async (afresh = false) =>
  rebuildPlan(store, await state(), { now: noon(), key: randomUUID(), afresh });
const tickAll = async () =>
  Promise.all((await todays()).map((task) => tickTask(store, task, noon())));

beforeEach(async () => {
  store = memoryAccount().store;
  input = inputFor();
  await rebuild();
});

test("a plan goes out of date with a new day, a topic, a mock exam or new settings, and not with a tick", async () => {
  await tickTask(store, (await todays())[0]!, noon());
  const current = await state();
  expect(isOutOfDate(current)).toBe(false);
  const changes: Partial<PlanState>[] = [
    { today: "2027-01-05" },
    { progress: [{ topicId: LATE_TOPIC, finished: true }] },
    { ratios: new Map([["lgs.fen", 0.2]]) },
    { profile: { ...input.profile, dailyMinutes: 90 } },
    { mistakeMinutes: 10 },
    { tasks: current.tasks.slice(1) },
  ];
  for (const change of changes)
    expect(isOutOfDate({ ...current, ...change })).toBe(true);
});

test("a new plan supersedes the earlier ones, last week's too", async () => {
  await rebuild(true);
  input = { ...input, today: "2027-01-11" };
  await rebuild();
  const plans = await store.list("plan");
  expect(plans).toHaveLength(3);
  expect(plans.filter(({ status }) => status === "active")).toMatchObject([
    { weekStart: "2027-01-11" },
  ]);
});

test("a done task outlives its topic's tick, and the rest of the day stays as it was", async () => {
  const [first, ...rest] = await todays();
  await tickTask(store, first!, noon());
  await store.write(finishWrites([first!.topicId!], true));
  await rebuild();
  expect(await todays()).toMatchObject([
    { id: first!.id, done: true },
    ...rest.map(({ id, minutes }) => ({ id, minutes, done: false })),
  ]);
  const planned = (await week()).days
    .flatMap(({ tasks }) => tasks)
    .filter(({ done }) => !done);
  expect(planned.map(({ topicId }) => topicId)).not.toContain(first!.topicId);
});

test("rebuilding a finished day adds nothing to it", async () => {
  await tickAll();
  await rebuild(true);
  expect((await todays()).map(({ done }) => done)).toEqual([true, true, true]);
});

test("a task that is unticked after a rebuild is to do again", async () => {
  const [first] = await todays();
  await tickTask(store, first!, noon());
  await rebuild(true);
  await store.remove("studyLog", first!.id);
  expect(await todays()).toContainEqual(
    expect.objectContaining({ id: first!.id, done: false }),
  );
  expect(totalMinutes(await todays())).toBe(120);
});

test("a pulled topic takes the place of undone tasks, or tomorrow's if today is used up", async () => {
  await tickTask(store, (await todays())[0]!, noon());
  await pullTopic(store, LATE_TOPIC, MONDAY);
  await rebuild();
  expect((await todays()).map(({ topicId }) => topicId)).toContain(LATE_TOPIC);
  expect(totalMinutes(await todays())).toBe(120);

  await tickAll();
  expect(hasRoomForTopic((await week()).today, input.profile)).toBe(false);
  await pullTopic(store, "lgs.din.din-ve-hayat", MONDAY);
  await rebuild();
  expect((await week()).days[1]!.tasks.map(({ topicId }) => topicId)).toContain(
    "lgs.din.din-ve-hayat",
  );
});

test("missed tasks leave the week, and their topics come today", async () => {
  const missed = await todays();
  input = { ...input, today: "2027-01-06" };
  expect((await week()).isPlanned).toBe(false);
  await rebuild();
  const { days, today, isPlanned } = await week();
  expect(isPlanned).toBe(true);
  expect(days[0]!.tasks).toEqual([]);
  expect(today.tasks.map(({ topicId }) => topicId)).toEqual(
    missed.map(({ topicId }) => topicId),
  );
});

test("a student who keeps up finds the day that the week's plan showed", async () => {
  const ids = async (weekday: number) =>
    (await week()).days[weekday]!.tasks.map(({ id, minutes }) => [id, minutes]);
  const promised = await ids(1);
  await tickAll();
  input = { ...input, today: "2027-01-05" };
  expect((await week()).isPlanned).toBe(true);
  await rebuild();
  expect(await ids(1)).toEqual(promised);
});

test("a tick from another device's plan is made room for", async () => {
  const [first] = await todays();
  await tickTask(
    store,
    { ...first!, id: `${MONDAY}~elsewhere`, topicId: LATE_TOPIC },
    noon(),
  );
  expect(isOutOfDate(await state())).toBe(true);
  await rebuild();
  expect(totalMinutes(await todays())).toBe(120);
  expect(isOutOfDate(await state())).toBe(false);
});

test("ticks, counts and outside study add up, and the mistakes task adds no minutes of its own", async () => {
  input = { ...input, mistakeMinutes: 20 };
  await rebuild();
  await tickAll();
  await countQuestions(store, (await todays())[0]!.id, 20);
  await logStudy(
    store,
    { key: "round", date: MONDAY, minutes: 17, questionsSolved: 12 },
    noon(),
  );
  expect((await todays()).map(activityOf)).toContain("mistakes");
  expect((await week()).studied).toEqual({ minutes: 117, questionsSolved: 32 });
});

test("the week's goal starts on its first planned day", async () => {
  expect(weekGoal(await week(), input.profile)).toBe(7 * 120);
  input = { ...input, today: "2027-01-15" };
  await rebuild();
  input = { ...input, today: "2027-01-16" };
  await rebuild();
  expect(weekGoal(await week(), input.profile)).toBe(3 * 120);
  await logStudy(
    store,
    { key: "earlier", date: "2027-01-14", minutes: 45, questionsSolved: 0 },
    noon(),
  );
  expect(weekGoal(await week(), input.profile)).toBe(3 * 120 + 45);
});
