import { formatGearName } from '@/domain/gear/gearNames';
import { listFilterOptions, listPlaceOptions, type FilterOption } from '@/domain/journal/filterSessions';
import type { SessionEntry } from '@/domain/journal/sessionIndex';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import type { GearItem } from '@/types/gear';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';

const MIN_RATINGS = [5, 4, 3, 2, 1];

function toChoice<Value>({ value, sessionCount }: FilterOption<Value>, label: string): Choice<Value> {
  return { value, label, description: t('journal.sessionCount', { count: sessionCount }) };
}

export function describeMinRating(count: number): string {
  return t(count === 5 ? 'common.rating.stars' : 'journal.filter.minRating', { count });
}

export function listRatingChoices(entries: readonly SessionEntry[]): Choice<number>[] {
  return MIN_RATINGS.map((value) => {
    const sessionCount = entries.filter(({ session }) => (session.rating ?? 0) >= value).length;
    return toChoice({ value, sessionCount }, describeMinRating(value));
  });
}

export function listGenreChoices(entries: readonly SessionEntry[]) {
  return listFilterOptions(entries, ({ session }) => [session.genre]).map((option) => ({
    ...toChoice(option, t(`exposure.subject.${option.value}`)),
    icon: SUBJECT_ICONS[option.value],
  }));
}

export function listPlaceChoices(entries: readonly SessionEntry[]): Choice<string>[] {
  return listPlaceOptions(entries).map((option) => toChoice(option, option.value));
}

export function listGearChoices(
  entries: readonly SessionEntry[],
  gearById: ReadonlyMap<string, GearItem>,
): Choice<string>[] {
  return listFilterOptions(entries, ({ session }) => session.gearIds).flatMap((option) => {
    const item = gearById.get(option.value);
    return item ? [toChoice(option, formatGearName(item))] : [];
  });
}
