import { DAY_MS } from './durations';

/** A date without a time zone, as `YYYY-MM-DD`. Such strings sort chronologically. */
export type CalendarDate = string;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function getUtcDate(time: number): CalendarDate {
  const date = new Date(time);
  const year = padNumber(date.getUTCFullYear(), 4);
  return `${year}-${padNumber(date.getUTCMonth() + 1, 2)}-${padNumber(date.getUTCDate(), 2)}`;
}

/** Returns the timestamp of 00:00 UTC on `date`. */
export function getUtcMidnight(date: CalendarDate): number {
  const time = Date.parse(`${date}T00:00:00Z`);
  // Date.parse moves a day past the end of its month, such as 30 February, into the next month.
  if (Number.isNaN(time) || getUtcDate(time) !== date) {
    throw new RangeError(`date must be an existing date as YYYY-MM-DD, got "${date}"`);
  }
  return time;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `startDate` to `endDate`, negative when `endDate` is earlier. */
export function countCalendarDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / DAY_MS;
}

/** Returns the day of the week; 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}
