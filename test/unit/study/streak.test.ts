import { expect, test } from "vitest";
import type { StudyLog } from "@/shared/study/records";
import { streakOf } from "@/shared/study/streak";
import { dayTotals, weekTotals } from "@/shared/study/totals";

const logged = (date: string, minutes = 15): StudyLog => ({
  date,
  minutes,
  questionsSolved: 2,
});
const threeDays = ["2026-12-30", "2026-12-31", "2027-01-01"].map((day) =>
  logged(day),
);

test("the streak holds through today, grows once, and is 0 after a missed day", () => {
  expect(streakOf([], "2027-01-02")).toEqual({
    streak: 0,
    lastStudyDate: null,
  });
  expect(streakOf(threeDays, "2027-01-02").streak).toBe(3);
  expect(
    streakOf(
      [...threeDays, logged("2027-01-02"), logged("2027-01-02")],
      "2027-01-02",
    ).streak,
  ).toBe(4);
  expect(streakOf(threeDays, "2027-01-03")).toEqual({
    streak: 0,
    lastStudyDate: "2027-01-01",
  });
  expect(
    streakOf([...threeDays, logged("2027-01-03")], "2027-01-03").streak,
  ).toBe(1);
});

test("a day counts with 15 minutes in all, or with any done task", () => {
  const date = "2027-01-02";
  const task = {
    planId: "p",
    date,
    topicId: null,
    kind: "review",
    minutes: 5,
    position: 0,
  } as const;
  expect(streakOf([logged(date, 14)], date).streak).toBe(0);
  expect(streakOf([logged(date, 14), logged(date, 1)], date).streak).toBe(1);
  expect(streakOf([{ ...logged(date, 0), task }], date).streak).toBe(1);
});

test("an entry from a clock set ahead is not the last study date", () => {
  expect(streakOf([...threeDays, logged("2031-01-01")], "2027-01-01")).toEqual({
    streak: 3,
    lastStudyDate: "2027-01-01",
  });
});

test("a week's totals run from Monday to Sunday", () => {
  const logs = [
    "2027-01-03",
    "2027-01-04",
    "2027-01-10",
    "2027-01-10",
    "2027-01-11",
  ].map((day) => logged(day));
  expect(weekTotals(logs, "2027-01-07")).toEqual({
    minutes: 45,
    questionsSolved: 6,
  });
  expect(dayTotals(logs, "2027-01-10")).toEqual({
    minutes: 30,
    questionsSolved: 4,
  });
});
