import { createReminderFormValues } from '@/domain/reminders/reminderForm';
import { useActiveLocation } from '@/hooks/useActiveLocation';
import { t } from '@/i18n';

import { LoadingState } from '../ui/LoadingState';
import { StackScreen } from '../ui/Screen';
import { ReminderEditor } from './ReminderEditor';

/** The editor of a new reminder at the active location. */
export function NewReminderScreen() {
  const { location, status } = useActiveLocation();
  if (status !== 'loading') return <ReminderEditor defaultValues={createReminderFormValues(location)} />;
  return (
    <StackScreen dismissal="close" title={t('reminders.add')}>
      <LoadingState />
    </StackScreen>
  );
}
