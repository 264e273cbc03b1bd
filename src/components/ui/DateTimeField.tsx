import { useState } from 'react';

import { formatDate } from '@/domain/time/formatDate';
import { formatTime } from '@/domain/time/formatTime';
import { getLocalDate } from '@/domain/time/timeZone';
import { usePreference } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { DateTimeDialog } from './DateTimeDialog';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | undefined;
  onChange(value: string): void;
  onClear?(): void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { clock } = useServices();
  const uses24HourClock = usePreference('uses24HourClock');
  const [initialValue, setInitialValue] = useState<string>();
  const isDate = mode === 'date';

  function formatValue(text: string): string {
    if (isDate) return formatDate(text);
    return formatTime(Date.parse(`2000-01-01T${text}:00Z`), { timeZone: 'UTC', uses24HourClock });
  }

  function openPicker() {
    setInitialValue(value ?? (isDate ? getLocalDate(clock.now(), clock.getTimeZone()) : '12:00'));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        valueText={value === undefined ? undefined : formatValue(value)}
        onPress={openPicker}
      />
      {initialValue !== undefined && (
        <DateTimeDialog
          title={fieldProps.label}
          mode={mode}
          initialValue={initialValue}
          onConfirm={onChange}
          onClose={() => setInitialValue(undefined)}
        />
      )}
    </>
  );
}
