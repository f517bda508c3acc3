import dayjs from "dayjs";
import { z } from "zod";

/** A calendar day as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;
export const daySchema = z.iso.date();

/** The calendar day of an instant, in this device's time zone. */
export function localDay(instant: number | string | Date | dayjs.Dayjs): Day {
  return dayjs(instant).format("YYYY-MM-DD");
}

export function addDays(day: Day, count: number): Day {
  return localDay(dayjs(day).add(count, "day"));
}

export function daysBetween(from: Day, to: Day): number {
  // Rounded, since a day whose midnight a clock change skips starts at 01:00.
  return Math.round(dayjs(to).diff(from, "day", true));
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (dayjs(day).day() + 6) % 7;
}

export function weekStartOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}

/** Monday to Sunday of the week that holds the day. */
export function weekOf(day: Day): Day[] {
  const monday = weekStartOf(day);
  return Array.from({ length: 7 }, (_, weekday) => addDays(monday, weekday));
}

export function msUntilNextDay(now: number): number {
  return dayjs(now).endOf("day").valueOf() + 1 - now;
}
