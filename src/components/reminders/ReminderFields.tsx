import { type Control, useController } from 'react-hook-form';

import type { ReminderFormValues } from '@/domain/reminders/reminderForm';
import type { ReminderRule } from '@/domain/reminders/reminderOccurrences';
import { t } from '@/i18n';
import { reminderSchema } from '@/types/reminder';

import { LocationField } from '../locations/LocationField';
import { FieldFrame } from '../ui/FieldFrame';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LeadTimeField } from './LeadTimeField';
import { WeekdayField } from './WeekdayField';

export function ReminderFields({ control }: { control: Control<ReminderFormValues, unknown, ReminderRule> }) {
  const phase = useController({ control, name: 'phase' }).field;
  const edge = useController({ control, name: 'edge' }).field;
  const minutesBefore = useController({ control, name: 'minutesBefore' }).field;
  const location = useController({ control, name: 'location' });
  const weekdays = useController({ control, name: 'weekdays' });

  return (
    <>
      <LocationField
        label={t('reminders.location.label')}
        value={location.field.value}
        error={location.fieldState.error?.message}
        onChange={location.field.onChange}
      />
      <FieldFrame label={t('reminders.phase.label')}>
        <SegmentedControl
          accessibilityLabel={t('reminders.phase.label')}
          choices={reminderSchema.shape.phase.options.map((value) => ({
            value,
            label: t(`reminders.phase.${value}`),
          }))}
          value={phase.value}
          onChange={phase.onChange}
        />
        <SegmentedControl
          accessibilityLabel={t('reminders.edge.label')}
          choices={reminderSchema.shape.edge.options.map((value) => ({
            value,
            label: t(`reminders.edge.${value}`),
          }))}
          value={edge.value}
          onChange={edge.onChange}
        />
      </FieldFrame>
      <LeadTimeField value={minutesBefore.value} onChange={minutesBefore.onChange} />
      <WeekdayField
        value={weekdays.field.value}
        error={weekdays.fieldState.error?.message}
        onChange={weekdays.field.onChange}
      />
    </>
  );
}
