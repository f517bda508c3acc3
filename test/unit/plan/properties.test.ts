import fc from "fast-check";
import { expect, test } from "vitest";
import { budgetOn } from "@/shared/plan/calendar";
import { planWeek } from "@/shared/plan/plan-week";
import { type PlanInput, studentOf } from "@/shared/plan/student";
import { activityOf, type PlannedTask } from "@/shared/plan/task";
import { finishedTopicIds } from "@/shared/study/progress";
import { taskSchema } from "@/shared/study/records";
import { daysLeft } from "@/shared/study/today";
import { totalMinutes } from "@/shared/study/totals";
import { findTopic, trackOf } from "@/shared/syllabus/syllabus";
import { weekOf } from "@/shared/time/day";
import { anyInput, on, subjectOf } from "./inputs";

interface PlannedDay {
  input: PlanInput;
  day: string;
  tasks: PlannedTask[];
}

const weeks = fc
  .sample(anyInput, {
    seed: 2027,
    numRuns: 400,
  })
  .map((input) => ({ input, tasks: planWeek(input) }));
const days: PlannedDay[] = weeks.flatMap(({ input, tasks }) =>
  weekOf(input.today)
    .filter((day) => day >= input.today && day < input.profile.examDate)
    .map((day) => ({ input, day, tasks: on(day, tasks) })),
);

/** Fails with the first day that breaks the rule, or if too few days put it to the test. */
function expectEvery(
  sample: PlannedDay[],
  holds: (day: PlannedDay) => boolean,
) {
  expect(sample.length).toBeGreaterThan(30);
  const broken = sample.find((day) => !holds(day));
  expect(
    broken && {
      ...broken.input.profile,
      mistakes: broken.input.mistakeMinutes,
      day: broken.day,
      tasks: broken.tasks.map(({ id, minutes }) => `${id} ${minutes}`),
    },
  ).toBeUndefined();
}

const hasMock = ({ tasks }: PlannedDay) =>
  tasks.some((task) => activityOf(task) === "mock");
const ratioOf = (input: PlanInput, subjectId = "") =>
  input.ratios.get(subjectId) ?? 1;

function subjectsToLearn(input: PlanInput): string[] {
  const { unfinished, ledger } = studentOf(input);
  return [
    ...new Set(
      unfinished
        .filter(({ topicId }) => ledger.isLearning(topicId))
        .map(({ subjectId }) => subjectId),
    ),
  ];
}

test("a day's tasks sum to the daily minutes at most", () => {
  expectEvery(
    days,
    ({ input, tasks }) => totalMinutes(tasks) <= input.profile.dailyMinutes,
  );
});

test("a light day keeps to its own time", () => {
  expectEvery(
    days,
    ({ input, day, tasks }) =>
      totalMinutes(tasks) <= budgetOn(input.profile, day),
  );
});

test("no day before the exam is empty", () => {
  expectEvery(days, ({ tasks }) => tasks.length > 0);
});

test("a day of up to four hours leaves less than a block unused", () => {
  expectEvery(
    days.filter(({ input }) => input.profile.dailyMinutes <= 240),
    ({ input, day, tasks }) =>
      budgetOn(input.profile, day) - totalMinutes(tasks) < 15,
  );
});

test("nothing is planned in the past, on the exam day or after it", () => {
  expect(weeks.flatMap(({ tasks }) => tasks).length).toBe(
    days.flatMap(({ tasks }) => tasks).length,
  );
});

test("only unfinished topics of the student's track are planned", () => {
  expectEvery(days, ({ input, tasks }) => {
    const finished = finishedTopicIds(input.progress);
    const { topics } = trackOf(input.profile);
    return tasks.every(
      ({ topicId }) =>
        !topicId ||
        (!finished.has(topicId) && topics.includes(findTopic(topicId)!)),
    );
  });
});

test("blocks last 15 to 60 minutes, apart from mock exams and the due mistakes", () => {
  expectEvery(days, ({ tasks }) =>
    tasks
      .filter((task) => !["mock", "mistakes"].includes(activityOf(task)))
      .every(({ minutes }) => minutes >= 15 && minutes <= 60),
  );
});

test("a day's topics come in order of weakness", () => {
  expectEvery(days, ({ input, tasks }) => {
    const ratios = tasks
      .filter(({ topicId }) => topicId)
      .map((task) => ratioOf(input, subjectOf(task)));
    return ratios.every(
      (ratio, index) => index === 0 || ratio >= ratios[index - 1]!,
    );
  });
});

const firstDays = days.filter(
  (day) => day.day === day.input.today && !hasMock(day),
);

test("the weakest subject has a place in every day of an hour or more", () => {
  const weakest = (input: PlanInput) =>
    Math.min(...subjectsToLearn(input).map((id) => ratioOf(input, id)));
  expectEvery(
    firstDays.filter(
      ({ input, day }) =>
        weakest(input) < 0.5 &&
        budgetOn(input.profile, day) - input.mistakeMinutes >= 60,
    ),
    ({ input, tasks }) =>
      tasks.some(
        (task) =>
          task.topicId && ratioOf(input, subjectOf(task)) === weakest(input),
      ),
  );
});

test("a day of 90 minutes or more mixes subjects", () => {
  expectEvery(
    firstDays.filter(
      ({ input, day }) =>
        budgetOn(input.profile, day) >= 90 && subjectsToLearn(input).length > 1,
    ),
    ({ tasks }) =>
      new Set(tasks.flatMap((task) => subjectOf(task) ?? [])).size > 1,
  );
});

test("within a subject, topics are studied in syllabus order with none skipped", () => {
  for (const { input, tasks } of weeks) {
    const { unfinished, ledger, track } = studentOf(input);
    for (const { id } of track.subjects) {
      const studied = [
        ...new Set(
          tasks
            .filter((task) => task.kind === "study" && subjectOf(task) === id)
            .map(({ topicId }) => topicId),
        ),
      ];
      const inOrder = unfinished
        .filter(
          ({ topicId, subjectId }) =>
            subjectId === id && ledger.nextStep(topicId) === "study",
        )
        .map(({ topicId }) => topicId);
      expect(studied).toEqual(inOrder.slice(0, studied.length));
    }
  }
});

test("in the last 14 days, at least half of a day without a mock exam is review", () => {
  expectEvery(
    days.filter(
      (day) => daysLeft(day.input.profile, day.day) <= 14 && !hasMock(day),
    ),
    ({ tasks }) =>
      totalMinutes(tasks.filter(({ kind }) => kind === "review")) * 2 >=
      totalMinutes(tasks),
  );
});

test("tasks are valid records with ids of their own", () => {
  expectEvery(
    days,
    ({ tasks }) =>
      new Set(tasks.map(({ id }) => id)).size === tasks.length &&
      tasks.every(
        (task) =>
          /^[\w.~-]{1,200}$/.test(task.id) &&
          taskSchema.safeParse({ ...task, planId: "p" }).success,
      ),
  );
});

test("two devices plan the same week, whatever order their records are in", () => {
  for (const { input, tasks } of weeks) {
    const reordered = {
      ...input,
      logs: input.logs.toReversed(),
      progress: input.progress.toReversed(),
    };
    expect(planWeek(reordered)).toEqual(tasks);
  }
});
