import { describe, expect, test } from "vitest";
import { EXAM_DATE, simulate, WEEK_AWAY } from "@/bench/reviews/simulate";
import { dailyShare } from "@/shared/mistakes/share";
import { dueQueue } from "@/shared/mistakes/state";
import { summarize } from "@/shared/mistakes/summary";
import { mistakeOf } from "./support";

const TODAY = "2027-01-20";

describe("the daily share", () => {
  test("keeps its size while the student solves it", () => {
    const before = [mistakeOf("a"), mistakeOf("b")];
    const after = [mistakeOf("a", {}, {}, { [TODAY]: true }), mistakeOf("b")];
    expect(dailyShare(summarize(before), TODAY, 120)).toEqual({
      total: 2,
      left: 2,
      minutes: 3,
    });
    expect(dailyShare(summarize(after), TODAY, 120)).toEqual({
      total: 2,
      left: 1,
      minutes: 3,
    });
  });

  test.each([
    [30, 6, 9],
    [120, 26, 39],
    [720, 40, 60],
  ])(
    "of %i daily minutes is %i questions however many are due",
    (daily, total, minutes) => {
      const summary = {
        dueByDay: { "2027-01-02": 900 },
        solvedByDay: {},
        openByTopic: {},
      };
      expect(dailyShare(summary, TODAY, daily)).toEqual({
        total,
        left: total,
        minutes,
      });
    },
  );

  test("leaves out mastered and reviewed questions, and starts with the longest unseen", () => {
    const topic = { topicId: "topic" };
    const mistakes = [
      mistakeOf("recent", topic, {}, { "2027-01-15": false }),
      mistakeOf("mastered", topic, {}, { "2027-01-10": true }),
      mistakeOf("reviewed", { ...topic, reviewed: true }),
      mistakeOf("old", topic),
    ];
    expect(dueQueue(mistakes, TODAY).map(({ id }) => id)).toEqual([
      "old",
      "recent",
    ]);
    expect(summarize(mistakes).openByTopic).toEqual({ topic: 2 });
  });

  test("stays within an hour over 200 days of 25 mistakes, and a week away is no mountain", () => {
    const { days, mistakes } = simulate({ dailyMinutes: 180, accuracy: 0.75 });
    const mostWaiting = (from: number, to: number) =>
      Math.max(...days.slice(from, to).map(({ waiting }) => waiting));
    expect(Math.max(...days.map(({ minutes }) => minutes))).toBe(60);
    expect(days[WEEK_AWAY.to + 1]?.solved).toBe(
      days[WEEK_AWAY.from - 1]?.solved,
    );
    expect(mostWaiting(150, 200)).toBeLessThanOrEqual(mostWaiting(0, 50));
    const open = mistakes.filter(({ due }) => due !== null);
    expect(open.length / mistakes.length).toBeLessThan(0.1);
    expect(open.filter(({ due }) => due! > EXAM_DATE)).toEqual([]);
  }, 60_000);
});
