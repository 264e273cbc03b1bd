import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { useIsPro, useRequirePro } from '@/hooks/usePro';
import { useCollection } from '@/hooks/useRecords';
import { t } from '@/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroupItem } from '../ui/ListGroup';
import { RecordGate } from '../ui/RecordGate';
import { StackScreen, useListProps } from '../ui/Screen';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { ReminderAlertBanner } from './ReminderAlertBanner';
import { ReminderRow } from './ReminderRow';

const COLLECTIONS = ['reminders'] as const;

export function RemindersScreen() {
  const isPro = useIsPro();
  const requirePro = useRequirePro();
  const listProps = useListProps('stack');
  const { items } = useCollection('reminders');
  const reminders = useMemo(
    () => [...items].sort((left, right) => left.createdAt - right.createdAt),
    [items],
  );

  const footer = (
    <Button
      icon={isPro ? 'add' : 'lock-closed'}
      label={t(isPro ? 'reminders.add' : 'reminders.unlock')}
      onPress={() => requirePro('reminders') && router.navigate('/reminders/edit')}
    />
  );
  return (
    <StackScreen title={t('reminders.title')} isScrollable={reminders.length === 0} footer={footer}>
      <RecordGate collections={COLLECTIONS}>
        {reminders.length === 0 ? (
          <EmptyState
            icon="notifications"
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
          />
        ) : (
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
        )}
      </RecordGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_GAP }, footer: { paddingTop: CARD_GAP } });
