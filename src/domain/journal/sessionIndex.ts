import type { Session } from '@/types/session';

import { normalizeSearchText } from '../text/normalizeSearchText';
import type { CalendarMonth } from './calendarMonth';
import { getSessionMonth } from './sessionTime';

/** A session with the derived values that filtering and grouping read. */
export interface SessionEntry {
  session: Session;
  month: CalendarMonth;
  placeKey: string;
  searchText: string;
}

/** A session, or the heading of a month. */
export type SessionListItem = SessionEntry | CalendarMonth;

/** An unchanged record keeps its identity, so an edit rebuilds one entry. */
const entriesBySession = new WeakMap<Session, SessionEntry>();

/** Equal for labels that differ only in case, accents or surrounding spaces. */
export function getPlaceKey(placeLabel: string): string {
  return normalizeSearchText(placeLabel.trim());
}

function getEntry(session: Session): SessionEntry {
  let entry = entriesBySession.get(session);
  if (!entry) {
    const placeKey = getPlaceKey(session.place.label);
    const searchText = `${normalizeSearchText(`${session.title} ${session.notes}`)} ${placeKey}`;
    entry = { session, month: getSessionMonth(session), placeKey, searchText };
    entriesBySession.set(session, entry);
  }
  return entry;
}

/** Compares months first: across time zones, a later session can be in an earlier month. */
function compareNewestFirst(left: SessionEntry, right: SessionEntry): number {
  if (left.month !== right.month) return left.month < right.month ? 1 : -1;
  return right.session.startAt - left.session.startAt || right.session.createdAt - left.session.createdAt;
}

/** Returns an entry for each session, newest first. */
export function createSessionIndex(sessions: readonly Session[]): SessionEntry[] {
  return sessions.map(getEntry).sort(compareNewestFirst);
}

/** Puts a heading before the first entry of each month. */
export function groupByMonth(entries: readonly SessionEntry[]): SessionListItem[] {
  const items: SessionListItem[] = [];
  let currentMonth: CalendarMonth | undefined;
  for (const entry of entries) {
    if (entry.month !== currentMonth) items.push(entry.month);
    currentMonth = entry.month;
    items.push(entry);
  }
  return items;
}
