import { describe, expect, test } from "vitest";
import { afterDoing, diligent, patchy, simulate } from "@/bench/plan/simulate";
import { paceOf } from "@/shared/plan/pace";
import { planWeek } from "@/shared/plan/plan-week";
import {
  type PlanInput,
  studentOf,
  topicsReadyToTick,
} from "@/shared/plan/student";
import { activityOf, type PlannedTask } from "@/shared/plan/task";
import type { DayMode } from "@/shared/study/records";
import { totalMinutes } from "@/shared/study/totals";
import { trackOf } from "@/shared/syllabus/syllabus";
import { addDays, daysBetween, weekOf } from "@/shared/time/day";
import { inputFor, MONDAY, on, subjectOf, ticked } from "./inputs";

const SEPTEMBER = { today: "2026-09-07" };
const YKS = {
  examType: "YKS",
  examDate: "2027-06-19",
  dailyMinutes: 240,
} as const;

const minutesOn = (subjectId: string, tasks: PlannedTask[]) =>
  totalMinutes(tasks.filter((task) => subjectOf(task) === subjectId));
const paceFor = (input: PlanInput) => paceOf(studentOf(input), input.today);

function topicsLeftUnlearned(input: PlanInput): number {
  const last = [...simulate(input, diligent)].at(-1)!;
  const { unfinished, ledger } = studentOf(afterDoing(last.input, last.done));
  return unfinished.filter(({ topicId }) => ledger.isLearning(topicId)).length;
}

describe("a diligent YKS student, from September to the exam", () => {
  const start = inputFor(YKS, SEPTEMBER);
  const done = [...simulate(start, diligent)].flatMap((day) => day.done);
  const tasksOn = (topicId: string) =>
    done.filter((task) => task.topicId === topicId);

  test("studies, then practises, then some days later reviews every topic", () => {
    for (const { id } of trackOf(start.profile).topics) {
      const tasks = tasksOn(id);
      expect(tasks.map(({ kind }) => kind).join(" ")).toMatch(
        /^(study )+(practice )+review$/,
      );
      const wait = daysBetween(tasks.at(-2)!.date, tasks.at(-1)!.date);
      expect(wait).toBeGreaterThanOrEqual(4);
      expect(wait).toBeLessThanOrEqual(10);
    }
  });

  test("never leaves a topic half done for more than a week", () => {
    for (const { id } of trackOf(start.profile).topics) {
      const dates = tasksOn(id)
        .slice(0, -1)
        .map(({ date }) => date);
      const gaps = dates
        .slice(1)
        .map((date, index) => daysBetween(dates[index]!, date));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(7);
    }
  });

  test("spends longer on a topic that the exam asks more about", () => {
    const asked = totalMinutes(tasksOn("yks.ayt-matematik.temel-kavramlar"));
    expect(asked).toBeGreaterThan(
      1.5 * totalMinutes(tasksOn("yks.tyt-tarih.tarih-ve-zaman")),
    );
  });

  test("has most of TYT Matematik behind them before AYT Matematik", () => {
    const first = done.findIndex(
      (task) => subjectOf(task) === "yks.ayt-matematik",
    );
    const before = done
      .slice(0, first)
      .filter((task) => subjectOf(task) === "yks.tyt-matematik");
    expect(
      new Set(before.map(({ topicId }) => topicId)).size,
    ).toBeGreaterThanOrEqual(22);
  });

  test("ends the topics a month early, and sits mock exams all year but not on the eve", () => {
    expect(
      done.findLast(({ kind }) => kind === "study")!.date < "2027-05-19",
    ).toBe(true);
    const mocks = done.filter((task) => activityOf(task) === "mock");
    expect(
      mocks.filter(({ date }) => date < "2027-01-01").length,
    ).toBeGreaterThanOrEqual(4);
    expect(mocks.at(-1)!.date).toBe("2027-06-16");
  });

  test("sits no AYT mock exam before any of its subjects is begun", () => {
    const firstTopic = done.findIndex((task) =>
      subjectOf(task)?.includes(".ayt-"),
    );
    expect(
      done.findIndex(({ covers }) => covers === "yks.ayt"),
    ).toBeGreaterThan(firstTopic);
  });
});

describe("a patchy LGS student, from September to the exam", () => {
  const days = [...simulate(inputFor({}, SEPTEMBER), patchy)];

  test("never faces more than the daily minutes", () => {
    expect(Math.max(...days.map(({ planned }) => totalMinutes(planned)))).toBe(
      120,
    );
  });

  test("comes back after ten days to the topics that were missed", () => {
    const lessons = (day: number) =>
      days[day]!.planned.filter(({ kind }) => kind !== "review").map(
        ({ topicId }) => topicId,
      );
    expect(lessons(50)).toHaveLength(3);
    expect([60, 61].flatMap(lessons)).toEqual(
      expect.arrayContaining(lessons(50)),
    );
  });

  test("is told weeks before the exam that the topics no longer fit", () => {
    const warned = days.find(({ input }) => !paceFor(input).fits)!;
    expect(warned.day > "2027-03-01" && warned.day < "2027-05-25").toBe(true);
  });

  test("is offered to tick a topic once its tasks are done, and not for ever", () => {
    const closed = days.findIndex(({ done }) =>
      done.some(({ kind, endsStep }) => kind === "review" && endsStep),
    );
    const { topicId } = days[closed]!.done.find(
      ({ kind }) => kind === "review",
    )!;
    const offers = (day: number) =>
      topicsReadyToTick(studentOf(days[day]!.input), days[day]!.day);
    expect(offers(closed)).not.toContain(topicId);
    expect(offers(closed + 7)).toContain(topicId);
    expect(offers(closed + 15)).not.toContain(topicId);
  });
});

test.each([
  { ...YKS, dailyMinutes: 60 },
  { examType: "LGS", examDate: "2027-03-01", dailyMinutes: 60 },
  { examType: "KPSS", examDate: "2027-04-14", dailyMinutes: 30 },
  { examType: "YDS", examDate: "2027-01-31", dailyMinutes: 45 },
] as const)(
  "$examType: the daily time that it advises does cover the topics",
  (profile) => {
    const pace = paceFor(inputFor(profile));
    if (pace.fits) expect.unreachable();
    expect(topicsLeftUnlearned(inputFor(profile))).toBeGreaterThan(0);
    expect(
      topicsLeftUnlearned(
        inputFor({ ...profile, dailyMinutes: pace.neededDailyMinutes! }),
      ),
    ).toBe(0);
  },
);

test("no daily time is advised where none would do", () => {
  expect(paceFor(inputFor({ ...YKS, examDate: addDays(MONDAY, 20) }))).toEqual({
    fits: false,
    neededDailyMinutes: null,
  });
});

test("a weak section leads each day and gets more of the week", () => {
  const usual = planWeek(inputFor());
  const tasks = planWeek(
    inputFor(
      {},
      {
        ratios: new Map([
          ["lgs.fen", 0.3],
          ["lgs.turkce", 0.8],
        ]),
      },
    ),
  );
  for (const day of weekOf(MONDAY))
    expect(subjectOf(on(day, tasks)[0]!)).toBe("lgs.fen");
  expect(minutesOn("lgs.fen", tasks)).toBeGreaterThan(
    1.3 * minutesOn("lgs.fen", usual),
  );
  expect(minutesOn("lgs.fen", tasks)).toBeGreaterThan(
    1.5 * minutesOn("lgs.turkce", tasks),
  );
});

test("a light weekday has half the time, and a mock day has a paper and its review", () => {
  const weekdays: DayMode[] = [
    "light",
    "mock",
    "full",
    "full",
    "full",
    "full",
    "full",
  ];
  const tasks = planWeek(inputFor({ ...YKS, weekdays }));
  expect(totalMinutes(on(MONDAY, tasks))).toBe(120);
  expect(on("2027-01-05", tasks).slice(0, 2)).toMatchObject([
    { kind: "practice", covers: "yks.tyt", minutes: 165, questions: 120 },
    { kind: "review", covers: "yks.tyt" },
  ]);
});

test("a pulled topic is in today, and is seen through before its subject goes back to the start", () => {
  const topicId = trackOf({ examType: "LGS" }).topics.at(-1)!.id;
  const input = inputFor(
    {},
    { progress: [{ topicId, finished: false, pulledOn: MONDAY }] },
  );
  expect(on(MONDAY, planWeek(input)).map((task) => task.topicId)).toContain(
    topicId,
  );

  const science = [...simulate(input, diligent)]
    .flatMap(({ done }) => done)
    .filter((task) => subjectOf(task) === "lgs.fen");
  const next = science.findIndex((task) => task.topicId !== topicId);
  expect(science[next - 1]).toMatchObject({ kind: "practice", endsStep: true });
  expect(science[next]!.topicId).toBe("lgs.fen.mevsimlerin-olusumu");
});

test("with every topic ticked, days hold mock exams and mistake review", () => {
  const progress = ticked(trackOf(YKS).topics);
  const tasks = planWeek(inputFor(YKS, { progress, mistakeMinutes: 12 }));
  for (const day of weekOf(MONDAY)) {
    expect(on(day, tasks).map(activityOf)).toEqual(
      expect.arrayContaining(["mock", "mockReview", "mistakes"]),
    );
  }
});
