import { t } from '@/i18n';
import { SUBJECTS } from '@/types/assistant';
import { calendarDateSchema } from '@/types/common';
import type { GearItem } from '@/types/gear';
import type { Session } from '@/types/session';

import { formatGearName } from '../gear/gearNames';
import { normalizeSearchText, splitSearchTerms } from '../text/normalizeSearchText';
import type { DateRange } from './calendarMonth';
import { getPlaceKey, type SessionEntry } from './sessionIndex';
import { createDateRangePredicate } from './sessionTime';

/** A session passes when it matches every field that is set. */
export interface SessionFilter extends DateRange {
  /** Each word must occur in the title, the notes, the place, the genre or the name of a gear item. */
  query?: string;
  placeLabel?: string;
  gearId?: string;
  genre?: Session['genre'];
  minRating?: number;
}

/** The part of a filter that a link can carry. */
export type SessionFilterParams = Pick<SessionFilter, 'gearId' | 'startDate' | 'endDate'>;

/** Drops a date that does not exist, since anyone can write a link. */
export function parseFilterParams({ gearId, startDate, endDate }: SessionFilterParams): SessionFilter {
  return {
    gearId: gearId || undefined,
    startDate: calendarDateSchema.safeParse(startDate).data,
    endDate: calendarDateSchema.safeParse(endDate).data,
  };
}

function createTermPredicate(term: string, inventory: readonly GearItem[]): (entry: SessionEntry) => boolean {
  const containsTerm = (text: string) => normalizeSearchText(text).includes(term);
  const genres = SUBJECTS.filter((genre) => containsTerm(t(`exposure.subject.${genre}`)));
  const gearIds = new Set(inventory.filter((item) => containsTerm(formatGearName(item))).map(({ id }) => id));
  const isMatchingGear = (gearId: string) => gearIds.has(gearId);
  return ({ searchText, session }) =>
    (gearIds.size > 0 && session.gearIds.some(isMatchingGear)) ||
    (genres.length > 0 && genres.includes(session.genre)) ||
    searchText.includes(term);
}

/** Keeps the order of `entries`. */
export function filterSessions(
  entries: readonly SessionEntry[],
  filter: SessionFilter,
  inventory: readonly GearItem[],
): SessionEntry[] {
  const { query = '', placeLabel, gearId, genre, minRating = 0 } = filter;
  const placeKey = placeLabel === undefined ? undefined : getPlaceKey(placeLabel);
  const isInDateRange = createDateRangePredicate(filter);
  let matches = entries.filter(
    (entry) =>
      (genre === undefined || entry.session.genre === genre) &&
      (entry.session.rating ?? 0) >= minRating &&
      (placeKey === undefined || entry.placeKey === placeKey) &&
      (gearId === undefined || entry.session.gearIds.includes(gearId)) &&
      isInDateRange(entry.session),
  );
  for (const term of new Set(splitSearchTerms(query))) {
    if (matches.length === 0) break;
    matches = matches.filter(createTermPredicate(term, inventory));
  }
  return matches;
}

export interface FilterOption<Value> {
  value: Value;
  sessionCount: number;
}

/** Returns each value that `getValues` finds in `entries`, the most frequent first. */
export function listFilterOptions<Value>(
  entries: readonly SessionEntry[],
  getValues: (entry: SessionEntry) => readonly Value[],
): FilterOption<Value>[] {
  const counts = new Map<Value, number>();
  for (const entry of entries) {
    for (const value of getValues(entry)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .map(([value, sessionCount]) => ({ value, sessionCount }))
    .sort((left, right) => right.sessionCount - left.sessionCount);
}

/** Returns the places of `entries`. The first spelling of a place stands for its others. */
export function listPlaceOptions(entries: readonly SessionEntry[]): FilterOption<string>[] {
  const labelsByKey = new Map<string, string>();
  return listFilterOptions(entries, ({ placeKey, session }) => {
    if (placeKey === '') return [];
    const label = labelsByKey.get(placeKey) ?? session.place.label;
    labelsByKey.set(placeKey, label);
    return [label];
  });
}
