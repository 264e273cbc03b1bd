import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { filterSessions, type SessionFilter } from '@/domain/journal/filterSessions';
import { groupByMonth, type SessionEntry, type SessionListItem } from '@/domain/journal/sessionIndex';
import { formatMonthYear } from '@/domain/time/formatDate';
import { openSessionEditor } from '@/hooks/journal/sessionRoutes';
import { useCollection } from '@/hooks/useRecords';
import { useDeleteSession, useSessionIndex } from '@/hooks/journal/useSessions';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import type { Session } from '@/types/session';

import { FreeUsageNote } from '../pro/FreeUsageNote';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { ListHeading } from '../ui/ListHeading';
import { RecordGate } from '../ui/RecordGate';
import { useListProps } from '../ui/Screen';
import { SwipeableRow } from '../ui/SwipeableRow';
import { DraftBanners } from './DraftBanners';
import { SessionFilterBar } from './SessionFilterBar';
import { FeaturedSessionRow, SessionRow } from './SessionRow';

const COLLECTIONS = ['sessions', 'gear'] as const;
/** The first session follows the first heading. */
const FEATURED_INDEX = 1;

interface SwipeableSessionProps {
  session: Session;
  isFeatured: boolean;
  isFirst: boolean;
  isLast: boolean;
}

const SwipeableSession = memo(function SwipeableSession({
  session,
  isFeatured,
  isFirst,
  isLast,
}: SwipeableSessionProps) {
  const deleteSession = useDeleteSession();
  const { id } = session;
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeableRow recordId={id} onEdit={() => openSessionEditor({ id })} onDelete={() => deleteSession(id)}>
        {(accessibilityProps) =>
          isFeatured ? (
            <FeaturedSessionRow session={session} {...accessibilityProps} />
          ) : (
            <SessionRow session={session} isGroupedByMonth trailing={null} {...accessibilityProps} />
          )
        }
      </SwipeableRow>
    </ListGroupItem>
  );
});

function getItemType(item: SessionListItem, index: number): string {
  if (typeof item === 'string') return 'heading';
  return index === FEATURED_INDEX ? 'featured' : 'row';
}

interface SessionListProps {
  screenType: 'tab' | 'stack';
  initialFilter?: SessionFilter;
}

function FilteredSessionList({
  entries,
  screenType,
  initialFilter = {},
}: SessionListProps & { entries: SessionEntry[] }) {
  const listProps = useListProps(screenType);
  const listRef = useRef<FlashListRef<SessionListItem>>(null);
  const inventory = useCollection('gear').items;
  const [filter, setFilter] = useState(initialFilter);
  const matches = useMemo(() => filterSessions(entries, filter, inventory), [entries, filter, inventory]);
  const items = useMemo(() => groupByMonth(matches), [matches]);

  function changeFilter(changes: SessionFilter) {
    setFilter((currentFilter) => ({ ...currentFilter, ...changes }));
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem({ item, index }: { item: SessionListItem; index: number }) {
    if (typeof item === 'string') return <ListHeading>{formatMonthYear(item)}</ListHeading>;
    return (
      <SwipeableSession
        session={item.session}
        isFeatured={index === FEATURED_INDEX}
        isFirst={typeof items[index - 1] === 'string'}
        isLast={typeof items[index + 1] !== 'object'}
      />
    );
  }

  const matchSummary = matches.length > 0 && (
    <AppText variant="secondary" align="center" style={styles.summary}>
      {t('journal.filter.matchCount', {
        matchCount: matches.length,
        sessions: t('journal.sessionCount', { count: entries.length }),
      })}
    </AppText>
  );
  return (
    <>
      <SessionFilterBar entries={entries} filter={filter} onChange={changeFilter} />
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? `month/${item}` : item.session.id)}
        getItemType={getItemType}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderItem}
        ListHeaderComponent={screenType === 'tab' ? DraftBanners : null}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="funnel-outline"
            title={t('journal.filter.emptyTitle')}
            message={t('journal.filter.emptyMessage')}
          >
            <Button label={t('journal.filter.clear')} variant="secondary" onPress={() => setFilter({})} />
          </EmptyState>
        }
        ListFooterComponent={
          matches.length === entries.length ? (
            <FreeUsageNote kind="session" usedCount={entries.length} />
          ) : (
            matchSummary || null
          )
        }
      />
    </>
  );
}

function LoadedSessionList(props: SessionListProps) {
  const { contentContainerStyle } = useListProps(props.screenType);
  const entries = useSessionIndex();
  if (entries.length > 0) return <FilteredSessionList entries={entries} {...props} />;
  return (
    <ScrollView contentContainerStyle={[contentContainerStyle, styles.emptyContent]}>
      <DraftBanners />
      <EmptyState icon="book-outline" title={t('journal.empty.title')} message={t('journal.empty.message')}>
        <Button icon="add" label={t('journal.empty.create')} onPress={() => openSessionEditor()} />
        <Button
          variant="secondary"
          label={t('journal.empty.fromPhoto')}
          onPress={() => router.navigate('/import')}
        />
      </EmptyState>
    </ScrollView>
  );
}

/** The body of a screen that does not scroll itself: the filters, and the sessions by month. */
export function SessionList(props: SessionListProps) {
  return (
    <RecordGate collections={COLLECTIONS}>
      <LoadedSessionList {...props} />
    </RecordGate>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 }, summary: { marginVertical: spacing.lg } });
