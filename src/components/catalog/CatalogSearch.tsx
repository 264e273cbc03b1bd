import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/layout';
import { searchCatalog } from '@/domain/catalog/searchCatalog';
import { formatGearName } from '@/domain/gear/gearNames';
import { useCatalog } from '@/hooks/useBundledData';
import { t } from '@/i18n';
import type { CatalogEntry } from '@/types/catalog';
import type { GearKind } from '@/types/gear';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { SearchField } from '../ui/SearchField';
import { describeSpecification } from './describeSpecification';

/** Enough for the entries of `preferredMount` to be among the results of a broad query. */
const RESULT_LIMIT = 300;

interface CatalogSearchProps {
  kind?: GearKind;
  /** Entries of this mount come first. */
  preferredMount?: string;
  onSelect(entry: CatalogEntry): void;
  onCreateBlank(): void;
}

/** A search field above the matching catalogue entries. It fills its parent. */
export function CatalogSearch({ kind, preferredMount, onSelect, onCreateBlank }: CatalogSearchProps) {
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const entries = useMemo(() => {
    const matches = catalog && searchCatalog(catalog, query, { kind, limit: RESULT_LIMIT });
    if (!matches || preferredMount === undefined) return matches;
    return [
      ...matches.filter(({ mount }) => mount === preferredMount),
      ...matches.filter(({ mount }) => mount !== preferredMount),
    ];
  }, [catalog, kind, preferredMount, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t('catalog.search')} value={query} onChangeText={setQuery} autoFocus />
      </View>
      {entries ? (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <ListGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
              <ListRow
                title={formatGearName(item)}
                subtitle={describeSpecification(item)}
                onPress={() => onSelect(item)}
              />
            </ListGroupItem>
          )}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon="search-outline"
              title={t('catalog.noMatchTitle')}
              message={t('catalog.noMatchMessage')}
            />
          }
          ListFooterComponent={
            <Button
              label={t('catalog.createBlank')}
              variant="secondary"
              onPress={onCreateBlank}
              style={styles.footer}
            />
          }
        />
      ) : (
        <LoadingState />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  footer: { marginTop: CARD_GAP },
});
