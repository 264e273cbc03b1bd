import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { formatGearShortName } from '@/domain/gear/gearNames';
import type { DateRange } from '@/domain/journal/calendarMonth';
import { formatDateRange, listDatePresets, setRangeEnd } from '@/domain/journal/dateRanges';
import type { SessionFilter } from '@/domain/journal/filterSessions';
import type { SessionEntry } from '@/domain/journal/sessionIndex';
import { getLocalDate } from '@/domain/time/timeZone';
import { useDialogs } from '@/hooks/useDialogs';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import type { Choice } from '@/store/dialogStore';
import { spacing } from '@/theme/metrics';

import { ChipScroller } from '../ui/ChipScroller';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldFrame';
import { FilterChip } from '../ui/FilterChip';
import { IconButton } from '../ui/IconButton';
import { OptionSheet } from '../ui/OptionSheet';
import { SearchField } from '../ui/SearchField';
import {
  describeMinRating,
  listGearChoices,
  listGenreChoices,
  listPlaceChoices,
  listRatingChoices,
} from './listFilterChoices';

const FILTERS_WITH_LONG_LISTS = {
  place: { field: 'placeLabel', emptyKey: 'journal.filter.noPlaces' },
  gear: { field: 'gearId', emptyKey: 'journal.filter.noGear' },
} as const;

interface OpenList {
  name: keyof typeof FILTERS_WITH_LONG_LISTS;
  options: Choice<string>[];
  isOpen: boolean;
}

function DateRangeFields({ range, onChange }: { range: DateRange; onChange(range: DateRange): void }) {
  return (
    <FieldRow>
      {(['startDate', 'endDate'] as const).map((end) => (
        <DateTimeField
          key={end}
          mode="date"
          label={t(`journal.filter.${end}`)}
          value={range[end]}
          onChange={(date) => onChange(setRangeEnd(range, end, date))}
        />
      ))}
    </FieldRow>
  );
}

interface SessionFilterBarProps {
  entries: readonly SessionEntry[];
  filter: SessionFilter;
  /** Receives the changed fields. */
  onChange(changes: SessionFilter): void;
}

/** The search field shows while `filter.query` is defined. Active filters come first, so that they stay in view. */
export function SessionFilterBar({ entries, filter, onChange }: SessionFilterBarProps) {
  const { clock } = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const gearById = useCollection('gear').byId;
  const [list, setList] = useState<OpenList>();
  const [hasDateFields, setHasDateFields] = useState(false);
  const { query, placeLabel, gearId, genre, minRating } = filter;
  const gearItem = gearById.get(gearId ?? '');

  function openList(name: OpenList['name'], options: Choice<string>[]) {
    if (options.length > 0) setList({ name, options, isOpen: true });
    else showToast({ message: t(FILTERS_WITH_LONG_LISTS[name].emptyKey) });
  }

  async function chooseDates() {
    const presets = listDatePresets(getLocalDate(clock.now(), clock.getTimeZone()));
    const choice = await dialogs.choose<DateRange | 'custom'>({
      title: t('journal.filter.dates'),
      choices: [
        ...presets.map(({ name, range }) => ({ value: range, label: t(`journal.filter.${name}`) })),
        { value: 'custom', label: t('journal.filter.customDates') },
      ],
    });
    setHasDateFields(choice === 'custom');
    if (typeof choice === 'object') onChange(choice);
  }

  const chips = [
    {
      name: t('journal.filter.dates'),
      valueLabel: formatDateRange(filter),
      onOpen: chooseDates,
      onClear() {
        setHasDateFields(false);
        onChange({ startDate: undefined, endDate: undefined });
      },
    },
    {
      name: t('journal.filter.place'),
      valueLabel: placeLabel,
      onOpen: () => openList('place', listPlaceChoices(entries)),
      onClear: () => onChange({ placeLabel: undefined }),
    },
    {
      name: t('journal.filter.gear'),
      valueLabel: gearId && (gearItem ? formatGearShortName(gearItem) : t('journal.filter.deletedGear')),
      onOpen: () => openList('gear', listGearChoices(entries, gearById)),
      onClear: () => onChange({ gearId: undefined }),
    },
    {
      name: t('journal.filter.genre'),
      valueLabel: genre && t(`exposure.subject.${genre}`),
      onOpen: async () =>
        onChange({
          genre: await dialogs.choose({
            title: t('journal.filter.genre'),
            choices: listGenreChoices(entries),
          }),
        }),
      onClear: () => onChange({ genre: undefined }),
    },
    {
      name: t('journal.filter.rating'),
      valueLabel: minRating === undefined ? undefined : describeMinRating(minRating),
      onOpen: async () =>
        onChange({
          minRating: await dialogs.choose({
            title: t('journal.filter.rating'),
            choices: listRatingChoices(entries),
          }),
        }),
      onClear: () => onChange({ minRating: undefined }),
    },
  ];
  const activeChips = chips.filter(({ valueLabel }) => valueLabel !== undefined);
  const inactiveChips = chips.filter(({ valueLabel }) => valueLabel === undefined);

  return (
    <View style={styles.bar}>
      {/* The key scrolls the chips back to their start when the active ones change. */}
      <ChipScroller key={activeChips.length}>
        <IconButton
          icon="search-outline"
          variant={query === undefined ? 'secondary' : 'tinted'}
          label={t(query === undefined ? 'journal.filter.openSearch' : 'journal.filter.closeSearch')}
          onPress={() => onChange({ query: query === undefined ? '' : undefined })}
        />
        {[...activeChips, ...inactiveChips].map((chip) => (
          <FilterChip key={chip.name} {...chip} />
        ))}
      </ChipScroller>
      {query !== undefined && (
        <SearchField
          autoFocus
          placeholder={t('journal.filter.search')}
          value={query}
          onChangeText={(text) => onChange({ query: text })}
        />
      )}
      {hasDateFields && <DateRangeFields range={filter} onChange={onChange} />}
      {list && (
        <OptionSheet
          isOpen={list.isOpen}
          title={t(`journal.filter.${list.name}`)}
          options={list.options}
          onClose={() => setList({ ...list, isOpen: false })}
          onPressOption={(value) => {
            setList({ ...list, isOpen: false });
            onChange({ [FILTERS_WITH_LONG_LISTS[list.name].field]: value });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
