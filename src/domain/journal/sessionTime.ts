import type { Session } from '@/types/session';

import { getUtcDate, getUtcMidnight, type CalendarDate } from '../time/calendarDate';
import { DAY_MS } from '../time/durations';
import { getLocalDate, resolveTimeZone } from '../time/timeZone';
import { getMonth, type CalendarMonth, type DateRange } from './calendarMonth';

/** On these UTC days of a month, every time zone is in that month. */
const FIRST_INNER_DAY = 2;
const LAST_INNER_DAY = 27;

/** Returns a zone that this device supports; a synced session can name one that it does not. */
export function getSessionTimeZone({ timeZone, place }: Session): string {
  return resolveTimeZone({ timeZone, lon: place.lon ?? 0 });
}

/** Returns the date at the place of the session. */
export function getSessionDate(session: Session): CalendarDate {
  return getLocalDate(session.startAt, getSessionTimeZone(session));
}

/** Returns the month of `getSessionDate`. A zone lookup is a native call, so only boundary days make one. */
export function getSessionMonth(session: Session): CalendarMonth {
  const utcDate = getUtcDate(session.startAt);
  const utcDay = Number(utcDate.slice(-2));
  return getMonth(utcDay >= FIRST_INNER_DAY && utcDay <= LAST_INNER_DAY ? utcDate : getSessionDate(session));
}

/** Returns a test of whether `getSessionDate` is in the range. It looks up a zone only near either end. */
export function createDateRangePredicate({ startDate, endDate }: DateRange): (session: Session) => boolean {
  const utcStart = startDate ? getUtcMidnight(startDate) : -Infinity;
  const utcEnd = endDate ? getUtcMidnight(endDate) + DAY_MS : Infinity;
  return (session) => {
    const { startAt } = session;
    if (startAt < utcStart - DAY_MS || startAt > utcEnd + DAY_MS) return false;
    if (startAt > utcStart + DAY_MS && startAt < utcEnd - DAY_MS) return true;
    const date = getSessionDate(session);
    return date >= (startDate ?? date) && date <= (endDate ?? date);
  };
}
