import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { useIsPro } from '@/hooks/usePro';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';
import type { Reminder } from '@/types/reminder';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { RecordGate } from '../ui/RecordGate';
import { StackScreen, useListProps } from '../ui/Screen';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { LockedReminders } from './LockedReminders';
import { ReminderAlertBanner } from './ReminderAlertBanner';
import { ReminderRow } from './ReminderRow';

const COLLECTIONS = ['reminders'] as const;

function ReminderList({ items }: { items: readonly Reminder[] }) {
  const listProps = useListProps('stack');
  const reminders = useMemo(
    () => [...items].sort((left, right) => left.createdAt - right.createdAt),
    [items],
  );
  return (
    <FlashList
      {...listProps}
      data={reminders}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={ReminderAlertBanner}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={ExactAlarmNotice}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === reminders.length - 1}>
          <ReminderRow reminder={item} />
        </ListGroupItem>
      )}
    />
  );
}

export function RemindersScreen() {
  const isPro = useIsPro();
  const { items } = useCollection('reminders');
  const isEmpty = items.length === 0;
  const footer = (isPro || !isEmpty) && (
    <Button
      icon={isPro ? 'add' : 'lock-closed'}
      label={t('reminders.add')}
      onPress={() => router.navigate('/reminders/edit')}
    />
  );

  return (
    <StackScreen title={t('reminders.title')} isScrollable={isEmpty} footer={footer}>
      <RecordGate collections={COLLECTIONS}>
        {!isEmpty && <ReminderList items={items} />}
        {isEmpty && !isPro && <LockedReminders />}
        {isEmpty && isPro && (
          <EmptyState
            icon="notifications"
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
          />
        )}
      </RecordGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_GAP }, footer: { paddingTop: CARD_GAP } });
