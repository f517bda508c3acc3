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
  return dayjs(to).diff(from, "day");
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (dayjs(day).day() + 6) % 7;
}

export function weekStartOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}
