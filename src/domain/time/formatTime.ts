import { calendarNames } from '@/i18n/en/calendarNames';

import { MINUTE_MS } from './durations';
import type { Interval } from './interval';
import { getLocalDateTime } from './timeZone';
import { getUtcOffsetMs } from './utcOffset';

const NO_BREAK_SPACE = '\u00a0';

export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `minuteSuffix` is ":05", or empty for the hour alone. */
function formatClockReading(hour: number, minuteSuffix: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return `${padTwoDigits(hour)}${minuteSuffix}`;
  const dayPeriod = hour < 12 ? calendarNames.beforeNoon : calendarNames.afterNoon;
  return `${hour % 12 || 12}${minuteSuffix}${NO_BREAK_SPACE}${dayPeriod}`;
}

/** Formats `time` as "20:05" or "8:05 pm". */
export function formatTime(time: number, { timeZone, uses24HourClock }: TimeFormat): string {
  const { hour, minute } = getLocalDateTime(time, timeZone);
  return formatClockReading(hour, `:${padTwoDigits(minute)}`, uses24HourClock);
}

/** Formats the hour of `time` as "20" or "8 pm". */
export function formatHour(time: number, { timeZone, uses24HourClock }: TimeFormat): string {
  return formatClockReading(getLocalDateTime(time, timeZone).hour, '', uses24HourClock);
}

/** Formats an interval as "20:05–21:00", "8:05–9:00 pm" or "11:30 am–1:00 pm". */
export function formatTimeRange({ start, end }: Interval, format: TimeFormat): string {
  const startText = formatTime(start, format);
  const endText = formatTime(end, format);
  const [startDigits, startDayPeriod] = startText.split(NO_BREAK_SPACE);
  const [, endDayPeriod] = endText.split(NO_BREAK_SPACE);
  return `${startDayPeriod === endDayPeriod ? startDigits : startText}–${endText}`;
}

/** Formats the offset of `timeZone` at `time` as "UTC", "UTC+9" or "UTC−3:30". */
export function formatUtcOffset(time: number, timeZone: string): string {
  const offsetMinutes = Math.round(getUtcOffsetMs(time, timeZone) / MINUTE_MS);
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
}

/** Formats `timeZone` at `time` as "Los Angeles (UTC−7)", or as the offset alone when it has no city. */
export function formatTimeZone(time: number, timeZone: string): string {
  const offsetText = formatUtcOffset(time, timeZone);
  if (timeZone.startsWith('Etc/') || !timeZone.includes('/')) return offsetText;
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return `${city} (${offsetText})`;
}
