import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePersistedValue } from '@/hooks/usePersistedValue';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getExactAlarmStore, getReminderAlertStore } from '@/store/reminders/reminderAlertStore';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Leads to Android's exact alarm setting: a banner until the user has opened it, then a small link. */
export function ExactAlarmNotice() {
  const services = useServices();
  const { value, isLoaded, update } = usePersistedValue(getExactAlarmStore);
  const [openSettings] = useAsyncAction(async () => {
    await services.notifications.openExactAlarmSettings();
    // Alarms that were set before the change stay inexact.
    await getReminderAlertStore(services).getState().reschedule();
    await update({ hasOpenedSettings: true });
  }, 'reminders.settingsFailed');

  if (!services.notifications.hasExactAlarmSetting || !isLoaded) return null;
  if (value.hasOpenedSettings) {
    return (
      <Button variant="plain" size="small" label={t('reminders.exactAlarms.link')} onPress={openSettings} />
    );
  }
  return (
    <Banner
      tone="accent"
      icon="alarm"
      title={t('reminders.exactAlarms.title')}
      message={t('reminders.exactAlarms.message')}
      action={{ label: t('reminders.exactAlarms.action'), onPress: openSettings }}
    />
  );
}
