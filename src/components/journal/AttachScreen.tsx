import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/layout';
import { findPhotoDate } from '@/domain/journal/createNewSessionValues';
import { filterSessions } from '@/domain/journal/filterSessions';
import type { SessionEntry } from '@/domain/journal/sessionIndex';
import { addLinks, hasLinks } from '@/domain/journal/sessionLinks';
import { createDateRangePredicate } from '@/domain/journal/sessionTime';
import { goBack } from '@/hooks/navigation';
import { openSession } from '@/hooks/journal/sessionRoutes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCollection } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useLinkSources, useSessionIndex, useToday } from '@/hooks/journal/useSessions';
import { useToast } from '@/hooks/useToast';
import { t } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import type { SessionEditorParams } from '@/store/sessionDraftStore';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListGroupItem } from '../ui/ListGroup';
import { ListHeading } from '../ui/ListHeading';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { StackScreen, useListProps } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SessionEditorScreen } from './editor/SessionEditorScreen';
import { SessionRow } from './SessionRow';

const MIN_SEARCHABLE_COUNT = 7;

/** Returns headings and sessions. The sessions of `date` come first, as the likeliest choice. */
function groupByRelevance(entries: readonly SessionEntry[], date: string): (SessionEntry | string)[] {
  const isOnDate = createDateRangePredicate({ startDate: date, endDate: date });
  const sameDayEntries = entries.filter(({ session }) => isOnDate(session));
  const otherEntries = entries.filter(({ session }) => !isOnDate(session));
  const otherHeading = t(sameDayEntries.length > 0 ? 'journal.attach.otherDays' : 'journal.attach.sessions');
  return [
    ...(sameDayEntries.length > 0 ? [t('journal.attach.sameDay'), ...sameDayEntries] : []),
    ...(otherEntries.length > 0 ? [otherHeading, ...otherEntries] : []),
  ];
}

/** Links the sheet or the photos of `params` to a session that the user picks, or to a new one. `params` must keep its identity. */
export function AttachScreen({ params }: { params: SessionEditorParams }) {
  const services = useServices();
  const showToast = useToast();
  const listProps = useListProps('stack');
  const { sheet, photos } = useLinkSources(params);
  const entries = useSessionIndex();
  const inventory = useCollection('gear').items;
  const today = useToday();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that the editor stays mounted while it saves the first session.
  const [isFirstSession] = useState(entries.length === 0);
  const date = useMemo(() => findPhotoDate(photos) ?? today, [photos, today]);
  const items = useMemo(
    () => groupByRelevance(filterSessions(entries, { query }, inventory), date),
    [date, entries, inventory, query],
  );
  const links = { photoIds: photos.map(({ id }) => id), sheetIds: sheet ? [sheet.id] : [] };

  const [attachToSession] = useAsyncAction(async (id: string) => {
    const { title } = await updateRecord(services, 'sessions', id, (session) =>
      addLinks(session, photos, links.sheetIds),
    );
    goBack();
    showToast({
      message: t('journal.attach.done', { title }),
      action: { label: t('journal.attach.open'), onPress: () => openSession(id) },
    });
  });

  function renderItem({ item, index }: { item: SessionEntry | string; index: number }) {
    if (typeof item === 'string') return <ListHeading>{item}</ListHeading>;
    const isAttached = hasLinks(item.session, links);
    return (
      <ListGroupItem
        isFirst={typeof items[index - 1] === 'string'}
        isLast={typeof items[index + 1] !== 'object'}
      >
        <SessionRow
          session={item.session}
          aria-selected={isAttached}
          trailing={
            <Icon
              name={isAttached ? 'checkmark-circle' : 'add-circle-outline'}
              size={26}
              color="accentText"
            />
          }
          onPress={() => attachToSession(item.session.id)}
        />
      </ListGroupItem>
    );
  }

  if (!sheet && photos.length === 0) return <NotFoundScreen />;
  if (isFirstSession) return <SessionEditorScreen params={params} />;
  return (
    <StackScreen
      title={t('journal.attach.title')}
      dismissal="close"
      isScrollable={false}
      footer={
        <Button
          icon="add"
          label={t('journal.attach.create')}
          onPress={() => router.replace({ pathname: '/sessions/edit', params })}
        />
      }
    >
      <View style={styles.header}>
        <AppText color="textSecondary" align="center" numberOfLines={2}>
          {sheet?.name ?? t('journal.photoCount', { count: photos.length })}
        </AppText>
        {entries.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField placeholder={t('journal.filter.search')} value={query} onChangeText={setQuery} />
        )}
      </View>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? `heading/${item}` : item.session.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState isCompact icon="search-outline" title={t('journal.filter.emptyTitle')} />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
