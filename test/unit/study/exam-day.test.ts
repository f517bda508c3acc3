import { expect, test } from "vitest";
import { isExamDay } from "@/shared/study/today";

const days = {
  friday: "2027-06-18",
  saturday: "2027-06-19",
  sunday: "2027-06-20",
  monday: "2027-06-21",
};

test.each([
  ["YKS", "yks.track.say", "saturday", ["saturday", "sunday"]],
  ["YKS", "yks.track.dil", "saturday", ["saturday", "sunday"]],
  ["YKS", "yks.track.tyt", "saturday", ["saturday"]],
  ["YKS", "yks.track.say", "sunday", ["sunday"]],
  ["LGS", null, "saturday", ["saturday"]],
] as const)("%s (%s) set for %s is sat on %j", (examType, track, date, sat) => {
  const profile = { examType, track, examDate: days[date] };
  expect(Object.values(days).filter((day) => isExamDay(profile, day))).toEqual(
    sat.map((name) => days[name]),
  );
});
