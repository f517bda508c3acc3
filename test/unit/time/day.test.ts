import { afterEach, describe, expect, test, vi } from "vitest";
import { daysLeft, todayFor } from "@/shared/study/today";
import {
  addDays,
  localDay,
  msUntilNextDay,
  weekStartOf,
} from "@/shared/time/day";

afterEach(() => vi.unstubAllEnvs());

describe.each([
  "Europe/Istanbul",
  "Europe/Berlin",
  "America/Santiago",
  "Pacific/Kiritimati",
])("in %s", (zone) => {
  test("days count the same across clock changes and a leap day", () => {
    vi.stubEnv("TZ", zone);
    expect(daysLeft({ examDate: "2027-06-13" }, "2027-03-05")).toBe(100);
    expect(daysLeft({ examDate: "2027-09-05" }, "2027-09-06")).toBe(-1);
    expect(addDays("2027-03-01", 365)).toBe("2028-02-29");
    expect(weekStartOf("2027-01-03")).toBe("2026-12-28");
    expect(weekStartOf("2027-01-04")).toBe("2027-01-04");
  });
});

test("the day turns at local midnight, also on a day of 23 hours", () => {
  vi.stubEnv("TZ", "Europe/Berlin");
  const midnight = Date.parse("2027-03-27T23:00Z");
  expect([localDay(midnight - 1), localDay(midnight)]).toEqual([
    "2027-03-27",
    "2027-03-28",
  ]);
  expect(msUntilNextDay(midnight)).toBe(23 * 3_600_000);
});

test("the server takes today from the student's zone, or Turkey's where it knows no such zone", () => {
  const now = Date.parse("2027-01-03T21:30Z");
  expect(todayFor({ timezone: "Europe/Istanbul" }, now)).toBe("2027-01-04");
  expect(todayFor({ timezone: "Europe/Berlin" }, now)).toBe("2027-01-03");
  expect(todayFor({ timezone: "Mars/Olympus" }, now)).toBe("2027-01-04");
});
