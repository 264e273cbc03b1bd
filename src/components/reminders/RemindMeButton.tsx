import { router } from 'expo-router';

import { isNearby } from '@/domain/locations/distance';
import { useIsPro } from '@/hooks/usePro';
import { useRecordState } from '@/hooks/useRecords';
import { useAppStore } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getReminderAlertStore, selectAreAlertsOff } from '@/store/reminders/reminderAlertStore';
import type { Coordinates } from '@/types/common';

import { Button } from '../ui/Button';
import { openNewReminder } from './openNewReminder';

interface RemindMeButtonProps {
  location: Coordinates;
  /** Limits a new reminder to this weekday. */
  weekday?: number;
}

/** Starts a reminder at the active location, or opens the list when `location` has reminders already. */
export function RemindMeButton({ location, weekday }: RemindMeButtonProps) {
  const isPro = useIsPro();
  const areAlertsOff = useAppStore(getReminderAlertStore, selectAreAlertsOff);
  const count = useRecordState(
    'reminders',
    ({ reminders }) => reminders.items.filter((reminder) => isNearby(reminder, location)).length,
  );

  if (count > 0) {
    return (
      <Button
        variant="secondary"
        icon={areAlertsOff ? 'notifications-off-outline' : 'notifications'}
        label={t(areAlertsOff ? 'reminders.countHereSilent' : 'reminders.countHere', { count })}
        onPress={() => router.navigate('/reminders')}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={isPro ? 'notifications-outline' : 'lock-closed'}
      label={t('reminders.remindMe')}
      onPress={() => openNewReminder({ weekday })}
    />
  );
}
