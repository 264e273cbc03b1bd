import { createReminderFormValues, type ReminderPreset } from '@/domain/reminders/reminderForm';
import { useActiveLocation } from '@/hooks/locations/useActiveLocation';
import { useIsPro } from '@/hooks/usePro';
import { t } from '@/i18n';

import { LoadingState } from '../ui/LoadingState';
import { StackScreen } from '../ui/Screen';
import { LockedReminders } from './LockedReminders';
import { ReminderEditor } from './ReminderEditor';

/** The editor of a new reminder at the active location. Adding one needs Pro. */
export function NewReminderScreen({ preset }: { preset?: ReminderPreset }) {
  const isPro = useIsPro();
  const { location, status } = useActiveLocation();
  if (isPro && status !== 'loading')
    return <ReminderEditor defaultValues={createReminderFormValues(location, preset)} />;
  return (
    <StackScreen dismissal="close" title={t('reminders.add')}>
      {isPro ? <LoadingState /> : <LockedReminders preset={preset} />}
    </StackScreen>
  );
}
