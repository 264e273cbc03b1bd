import fc from 'fast-check';

import { formatTime } from '../../time/formatTime';
import { getTimestamp } from '../../time/timeZone';
import type { ObserverLocation } from '../solarDay';

export const LISBON = { lat: 38.72, lon: -9.14, timeZone: 'Europe/Lisbon' };
export const LONDON = { lat: 51.51, lon: -0.13, timeZone: 'Europe/London' };
export const REYKJAVIK = { lat: 64.15, lon: -21.94, timeZone: 'Atlantic/Reykjavik' };
export const TROMSO = { lat: 69.65, lon: 18.96, timeZone: 'Europe/Oslo' };
export const LONGYEARBYEN = { lat: 78.22, lon: 15.65, timeZone: 'Arctic/Longyearbyen' };
export const SYDNEY = { lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' };
export const KIRITIMATI = { lat: 1.87, lon: -157.43, timeZone: 'Pacific/Kiritimati' };
export const KATHMANDU = { lat: 27.72, lon: 85.32, timeZone: 'Asia/Kathmandu' };

/** Parses `dateTime`, "YYYY-MM-DD HH:mm", in the zone of `location`. */
export function parseLocalTime({ timeZone }: ObserverLocation, dateTime: string): number {
  const [date = '', hour, minute] = dateTime.split(/[ :]/);
  return getTimestamp({ date, hour: Number(hour), minute: Number(minute) }, timeZone);
}

export function formatLocalTime({ timeZone }: ObserverLocation, time: number | null | undefined): string {
  return typeof time === 'number' ? formatTime(time, { timeZone, uses24HourClock: true }) : 'none';
}

export const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -8900, max: 8900 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((hundredths) => hundredths / 100),
});
export const timeArbitrary = fc.integer({ min: Date.UTC(2020, 0, 1), max: Date.UTC(2040, 0, 1) });
