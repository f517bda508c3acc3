import dayjs from "dayjs";

/** A calendar day as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

/** The calendar day of an instant, in this device's time zone. */
export function localDay(instant: number | string | Date | dayjs.Dayjs): Day {
  // `format` is ten times as slow, and the mistake list asks for thousands of days.
  const time = dayjs(instant);
  return new Date(Date.UTC(time.year(), time.month(), time.date()))
    .toISOString()
    .slice(0, 10);
}

// `Date.parse` reads a bare date as UTC, where no clock change makes a day shorter.
const DAY_MS = 86_400_000;

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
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
