import { useMemo } from 'react';

import {
  createReminderFormValues,
  reminderFormSchema,
  type ReminderPreset,
} from '@/domain/reminders/reminderForm';
import { useActiveLocation } from '@/hooks/locations/useActiveLocation';
import { t } from '@/i18n';

import { LockedFeature } from '../pro/LockedFeature';
import { NextAlertCard } from './NextAlertCard';

/** Shows a free user the alert that a new reminder would give at the active location. */
export function LockedReminders({ preset }: { preset?: ReminderPreset }) {
  const { location } = useActiveLocation();
  const rule = useMemo(
    () => reminderFormSchema.safeParse(createReminderFormValues(location, preset)).data,
    [location, preset],
  );
  return (
    <LockedFeature feature="reminders" icon="notifications">
      {rule && <NextAlertCard label={t('reminders.next.lockedLabel')} rule={rule} />}
    </LockedFeature>
  );
}
