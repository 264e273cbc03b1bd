import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { formatDate } from '@/domain/time/formatDate';
import { normalizeSearchText } from '@/domain/text/normalizeSearchText';
import { getLocalDate } from '@/domain/time/timeZone';
import { openAssistantForm } from '@/hooks/assistant/useOpenAssistant';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { openSheetEditor, useDeleteSheet } from '@/hooks/sheets/useSheetActions';
import { t } from '@/i18n';
import type { SettingsSheet } from '@/types/sheet';

import { FreeUsageNote } from '../pro/FreeUsageNote';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { RecordGate } from '../ui/RecordGate';
import { useListProps } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SwipeableRow } from '../ui/SwipeableRow';
import { SheetRow } from './SheetRow';

/** A shorter list is quicker to scan than to search. */
const MIN_SEARCHABLE_COUNT = 7;

interface SheetListItemProps {
  sheet: SettingsSheet;
  isFirst: boolean;
  isLast: boolean;
}

const SheetListItem = memo(function SheetListItem({ sheet, isFirst, isLast }: SheetListItemProps) {
  const { clock } = useServices();
  const deleteSheet = useDeleteSheet();
  const date = formatDate(getLocalDate(sheet.createdAt, clock.getTimeZone()), 'dayMonth');
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeableRow
        recordId={sheet.id}
        onEdit={() => openSheetEditor(sheet.id)}
        onDelete={() => deleteSheet(sheet)}
      >
        {(accessibilityProps) => (
          <SheetRow
            sheet={sheet}
            trailing={<AppText variant="secondary">{date}</AppText>}
            {...accessibilityProps}
          />
        )}
      </SwipeableRow>
    </ListGroupItem>
  );
});

function LoadedSheetList() {
  const { items } = useCollection('sheets');
  const listProps = useListProps('tab');
  const [query, setQuery] = useState('');
  const searchEntries = useMemo(
    () =>
      [...items]
        .sort((left, right) => right.createdAt - left.createdAt)
        .map((sheet) => ({ sheet, text: normalizeSearchText(sheet.name) })),
    [items],
  );
  const sheets = useMemo(() => {
    const words = normalizeSearchText(query).split(/\s+/);
    return searchEntries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ sheet }) => sheet);
  }, [query, searchEntries]);

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[listProps.contentContainerStyle, styles.emptyContent]}>
        <EmptyState
          icon="document-text-outline"
          title={t('sheets.list.emptyTitle')}
          message={t('sheets.list.emptyMessage')}
        >
          <Button
            label={t('sheets.list.openAssistant')}
            icon="aperture-outline"
            onPress={openAssistantForm}
          />
          <Button label={t('sheets.list.create')} variant="secondary" onPress={() => openSheetEditor()} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...listProps}
      data={sheets}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <SheetListItem sheet={item} isFirst={index === 0} isLast={index === sheets.length - 1} />
      )}
      ListHeaderComponent={
        items.length >= MIN_SEARCHABLE_COUNT || query !== '' ? (
          <View style={styles.search}>
            <SearchField placeholder={t('sheets.list.search')} value={query} onChangeText={setQuery} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState isCompact icon="search-outline" title={t('sheets.list.noMatchTitle')}>
          <Button label={t('sheets.list.clearSearch')} variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      }
      ListFooterComponent={<FreeUsageNote kind="sheet" usedCount={items.length} />}
    />
  );
}

/** The body of a tab screen: every sheet, newest first. */
export function SheetList() {
  return (
    <RecordGate collections={['sheets', 'requests']}>
      <LoadedSheetList />
    </RecordGate>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 }, search: { marginBottom: CARD_GAP } });
