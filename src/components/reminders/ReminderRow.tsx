import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLeadTime, describeWeekdays } from '@/domain/reminders/describeReminder';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useNextOccurrence } from '@/hooks/reminders/useNextOccurrence';
import { useAppStore, useServices } from '@/hooks/useServices';
import { t, translateMessage } from '@/i18n';
import { updateRecord } from '@/store/records/editRecords';
import { getReminderAlertStore, selectAreAlertsOff } from '@/store/reminders/reminderAlertStore';
import { spacing } from '@/theme/metrics';
import type { Reminder } from '@/types/reminder';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { SwipeableRow } from '../ui/SwipeableRow';
import { SwitchIndicator } from '../ui/SwitchRow';
import { Touchable } from '../ui/Touchable';
import { PhaseBadge } from './PhaseBadge';

function NextAlertText({ reminder }: { reminder: Reminder }) {
  const next = useNextOccurrence(reminder);
  const areAlertsOff = useAppStore(getReminderAlertStore, selectAreAlertsOff);
  if (!next) return <AppText variant="secondary">{t('reminders.next.never')}</AppText>;
  return (
    <>
      <AppText variant="secondaryStrong" color={areAlertsOff ? 'textSecondary' : 'accentText'}>
        {t(areAlertsOff ? 'reminders.next.rowSilent' : 'reminders.next.row', { time: next.triggerText })}
      </AppText>
      {next.zoneText && (
        <AppText variant="secondary">{t('reminders.next.zone', { zone: next.zoneText })}</AppText>
      )}
    </>
  );
}

export const ReminderRow = memo(function ReminderRow({ reminder }: { reminder: Reminder }) {
  const services = useServices();
  const deleteWithUndo = useDeleteWithUndo();
  const { id, phase, edge, enabled, placeLabel } = reminder;
  const [toggle] = useAsyncAction(() => updateRecord(services, 'reminders', id, { enabled: !enabled }));
  const openEditor = () => router.navigate({ pathname: '/reminders/edit', params: { id } });
  const light = t(`reminders.light.${phase}.${edge}`);
  const timing = [describeLeadTime(reminder.minutesBefore), describeWeekdays(reminder.weekdays)].map(
    translateMessage,
  );

  return (
    <SwipeableRow
      recordId={id}
      onEdit={openEditor}
      onDelete={() => deleteWithUndo([{ collection: 'reminders', id }], t('reminders.deleted'))}
    >
      {(accessibilityProps) => (
        <View style={styles.row}>
          <View style={styles.main}>
            <ListRow
              {...accessibilityProps}
              leading={<PhaseBadge phase={phase} isMuted={!enabled} />}
              title={light}
              subtitle={`${placeLabel}\n${timing.join(' · ')}`}
              trailing={null}
              onPress={openEditor}
            >
              {enabled && <NextAlertText reminder={reminder} />}
            </ListRow>
          </View>
          <Touchable
            role="switch"
            aria-label={t('reminders.toggle', { light, place: placeLabel })}
            aria-checked={enabled}
            onPress={toggle}
            style={styles.toggle}
          >
            <SwitchIndicator value={enabled} />
          </Touchable>
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  toggle: { justifyContent: 'center', paddingRight: spacing.lg },
});
