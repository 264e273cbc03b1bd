import { addCalendarDays, getUtcDate, getUtcMidnight, type CalendarDate } from './calendarDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import type { Interval } from './interval';
import { getUtcOffsetMs, isTimeZoneSupported } from './utcOffset';

const LONGITUDE_DEG_PER_HOUR = 15;

interface LocalDateTime {
  date: CalendarDate;
  hour: number;
  minute: number;
}

export function getLocalDate(time: number, timeZone: string): CalendarDate {
  return getUtcDate(time + getUtcOffsetMs(time, timeZone));
}

export function getLocalDateTime(time: number, timeZone: string): LocalDateTime {
  const wallClockTime = time + getUtcOffsetMs(time, timeZone);
  const wallClock = new Date(wallClockTime);
  return {
    date: getUtcDate(wallClockTime),
    hour: wallClock.getUTCHours(),
    minute: wallClock.getUTCMinutes(),
  };
}

/**
 * Returns the timestamp of a local date and time. A time that occurs twice resolves to its first
 * occurrence; a skipped time moves forward by the length of the gap.
 */
export function getTimestamp({ date, hour, minute }: LocalDateTime, timeZone: string): number {
  const wallClockTime = getUtcMidnight(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const previousOffsetMs = getUtcOffsetMs(wallClockTime - DAY_MS, timeZone);
  const nextOffsetMs = getUtcOffsetMs(wallClockTime + DAY_MS, timeZone);
  const matchingOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockTime - offsetMs, timeZone) === offsetMs,
  );
  return wallClockTime - (matchingOffsetMs ?? previousOffsetMs);
}

/** Returns the interval of `date` in `timeZone`: 23 or 25 hours long when daylight saving changes. */
export function getDayBounds(date: CalendarDate, timeZone: string): Interval {
  return {
    start: getTimestamp({ date, hour: 0, minute: 0 }, timeZone),
    end: getTimestamp({ date: addCalendarDays(date, 1), hour: 0, minute: 0 }, timeZone),
  };
}

/** Returns `timeZone`, or the nautical zone of `lon` when this device does not know that name. */
export function resolveTimeZone({ timeZone, lon }: { timeZone: string; lon: number }): string {
  if (isTimeZoneSupported(timeZone)) return timeZone;
  const hoursBehindUtc = Math.round(-lon / LONGITUDE_DEG_PER_HOUR);
  return `Etc/GMT${hoursBehindUtc < 0 ? '-' : '+'}${Math.abs(hoursBehindUtc)}`;
}
