import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppStore, useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getReminderAlertStore, selectAreAlertsOff } from '@/store/reminders/reminderAlertStore';

import { Banner } from '../ui/Banner';

/** Says that alerts cannot be delivered, with the remedy. Renders nothing otherwise. */
export function ReminderAlertBanner() {
  const { systemSettings } = useServices();
  const { permission, hasSchedulingFailed, reschedule, requestPermission } = useAppStore(
    getReminderAlertStore,
    (state) => state,
  );
  const isDenied = permission === 'denied';
  const [allowAlerts] = useAsyncAction(
    () => (isDenied ? systemSettings.open() : requestPermission()),
    'reminders.settingsFailed',
  );

  if (selectAreAlertsOff({ permission })) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title={t('reminders.alertsOff.title')}
        message={t('reminders.alertsOff.message')}
        action={{
          label: t(isDenied ? 'common.openSettings' : 'reminders.alertsOff.allow'),
          onPress: allowAlerts,
        }}
      />
    );
  }
  if (!hasSchedulingFailed) return null;
  return (
    <Banner
      tone="error"
      title={t('reminders.schedulingFailed.title')}
      message={t('reminders.schedulingFailed.message')}
      action={{ label: t('common.retry'), onPress: reschedule }}
    />
  );
}
