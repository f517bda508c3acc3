import fc from "fast-check";
import { createEmptyCard, fsrs, Rating } from "ts-fsrs";
import { describe, expect, test } from "vitest";
import { scheduleOf } from "@/shared/mistakes/schedule";
import { addDays } from "@/shared/time/day";
import { ADDED } from "./support";

const day = (offset: number) => addDays(ADDED, offset);
const right = (offset: number) => ({ day: day(offset), correct: true });
const wrong = (offset: number) => ({ day: day(offset), correct: false });
const history = fc.array(
  fc.record({
    day: fc.integer({ min: 0, max: 60 }).map(day),
    correct: fc.boolean(),
  }),
  { maxLength: 12 },
);

describe("the review schedule", () => {
  test("a new mistake comes back the next day", () => {
    expect(scheduleOf(ADDED, [], null).due).toBe(day(1));
  });

  test("it gives the dates that a ts-fsrs card would get", () => {
    const scheduler = fsrs({ enable_short_term: false });
    let { card } = scheduler.next(
      createEmptyCard(day(0)),
      day(0),
      Rating.Again,
    );
    ({ card } = scheduler.next(card, day(3), Rating.Good));
    ({ card } = scheduler.next(card, day(8), Rating.Good));
    expect(scheduleOf(ADDED, [right(3), right(8)], null).due).toBe(
      card.due.toISOString().slice(0, 10),
    );
  });

  test("a right answer masters a question after seven days, and not after six", () => {
    expect(scheduleOf(ADDED, [right(7)], null).due).toBeNull();
    expect(scheduleOf(ADDED, [right(6)], null).due).not.toBeNull();
    expect(scheduleOf(ADDED, [wrong(2), right(8)], null).due).not.toBeNull();
  });

  test("a mastered question stays so until it is answered wrong", () => {
    expect(scheduleOf(ADDED, [right(7), right(8)], null).due).toBeNull();
    expect(scheduleOf(ADDED, [right(7), wrong(8)], null).due).toBe(day(9));
  });

  test("trying again on the same day does not undo a wrong answer", () => {
    expect(scheduleOf(ADDED, [wrong(9), right(9)], null).due).toBe(day(10));
  });

  test("no question comes back after the exam", () => {
    fc.assert(
      fc.property(
        history,
        fc.integer({ min: 61, max: 70 }),
        (attempts, exam) => {
          const { due, lastSeen } = scheduleOf(ADDED, attempts, day(exam));
          return due === null || (due > lastSeen && due <= day(exam));
        },
      ),
      { seed: 1 },
    );
    expect(scheduleOf(ADDED, [right(1), right(5)], day(8)).due).toBe(day(7));
  });

  test("an exam that is over no longer shortens the wait", () => {
    const attempts = [right(1), right(5)];
    expect(scheduleOf(ADDED, attempts, day(2))).toEqual(
      scheduleOf(ADDED, attempts, null),
    );
  });

  test("attempts from two devices give one schedule in either order", () => {
    fc.assert(
      fc.property(history, history, (phone, tablet) => {
        expect(scheduleOf(ADDED, [...phone, ...tablet], null)).toEqual(
          scheduleOf(ADDED, [...tablet, ...phone], null),
        );
      }),
      { seed: 1 },
    );
  });
});
