import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { searchGear, sortGear } from '@/domain/gear/searchGear';
import { openGearCatalog } from '@/hooks/gear/useGearActions';
import { useAppStore } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getGearListStore } from '@/store/gearListStore';
import { GEAR_KINDS, type GearItem, type GearKind } from '@/types/gear';

import { FreeUsageNote } from '../pro/FreeUsageNote';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { useListProps } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { GEAR_KIND_ICONS } from './gearKindIcons';
import { GearRow } from './GearRow';
import { GearSummaryCard } from './GearSummaryCard';

export function GearList({ items }: { items: readonly GearItem[] }) {
  const { selectedKind, selectKind } = useAppStore(getGearListStore, (state) => state);
  const listProps = useListProps('tab');
  const [query, setQuery] = useState('');
  const sortedItems = useMemo(() => sortGear(items), [items]);
  const matches = searchGear(sortedItems, query);
  const getMatches = (kind: GearKind) => matches.filter((item) => item.kind === kind);
  const isSearching = query.trim() !== '';

  // A search moves to the kind that has matches.
  const keepsSelection = selectedKind && (!isSearching || getMatches(selectedKind).length > 0);
  const kind = keepsSelection
    ? selectedKind
    : (GEAR_KINDS.find((other) => getMatches(other).length > 0) ?? selectedKind ?? 'body');
  const rows = getMatches(kind);

  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <GearRow item={item} isFirst={index === 0} isLast={index === rows.length - 1} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* Results stay above the keyboard without the summary. */}
          {!isSearching && <GearSummaryCard items={items} />}
          <SearchField placeholder={t('gear.search')} value={query} onChangeText={setQuery} />
          <SegmentedControl
            accessibilityLabel={t('gear.kinds')}
            choices={GEAR_KINDS.map((value) => ({
              value,
              label: t(`gear.tab.${value}`, { total: getMatches(value).length }),
            }))}
            value={kind}
            onChange={selectKind}
          />
        </View>
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            isCompact
            icon="search-outline"
            title={t('gear.empty.noMatchTitle')}
            message={t('gear.empty.noMatchMessage')}
          >
            <Button label={t('gear.empty.clearSearch')} variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        ) : (
          <EmptyState isCompact icon={GEAR_KIND_ICONS[kind]} title={t(`gear.empty.${kind}.title`)}>
            <Button label={t(`gear.empty.${kind}.action`)} onPress={() => openGearCatalog(kind)} />
          </EmptyState>
        )
      }
      ListFooterComponent={
        !isSearching && rows.length > 0 ? <FreeUsageNote kind={kind} usedCount={rows.length} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
