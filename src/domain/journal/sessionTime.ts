import type { Session } from '@/types/session';

import { getUtcMidnight, type CalendarDate } from '../time/calendarDate';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { getLocalDate, resolveTimeZone } from '../time/timeZone';
import { createMonth, getMonth, type CalendarMonth, type DateRange } from './calendarMonth';

/** No zone is or was further from UTC, local mean times included. */
const MAX_UTC_OFFSET_MS = 16 * HOUR_MS;

/** An unchanged record keeps its identity. */
const monthsBySession = new WeakMap<Session, CalendarMonth>();

/** Returns a zone that this device supports; a synced session can name one that it does not. */
export function getSessionTimeZone({ timeZone, place }: Session): string {
  return resolveTimeZone({ timeZone, lon: place.lon ?? 0 });
}

/** Returns the date at the place of the session. */
export function getSessionDate(session: Session): CalendarDate {
  return getLocalDate(session.startAt, getSessionTimeZone(session));
}

/** A zone lookup is a native call, so only a time near the end of a month makes one. */
function computeSessionMonth(session: Session): CalendarMonth {
  const earliest = new Date(session.startAt - MAX_UTC_OFFSET_MS);
  const latest = new Date(session.startAt + MAX_UTC_OFFSET_MS);
  const monthIndex = earliest.getUTCMonth();
  if (monthIndex !== latest.getUTCMonth()) return getMonth(getSessionDate(session));
  return createMonth(earliest.getUTCFullYear(), monthIndex);
}

/** Returns the month of `getSessionDate`. */
export function getSessionMonth(session: Session): CalendarMonth {
  let month = monthsBySession.get(session);
  if (month === undefined) {
    month = computeSessionMonth(session);
    monthsBySession.set(session, month);
  }
  return month;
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
