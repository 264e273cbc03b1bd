import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../DateTimePicker';

type Mode = DateTimePickerProps['mode'];

/** Values have no time zone, so the native pickers run in UTC, which has no skipped or repeated times. */
const TIME_ZONE = 'UTC';

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function IosPicker({ mode, value, colorScheme, accentColor, textColor, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={parseValue(mode, value)}
      timeZoneName={TIME_ZONE}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      textColor={textColor}
      onValueChange={(_event, date) => onChange(formatValue(mode, date))}
    />
  );
}

/**
 * Uses the imperative API. The library's component opens the dialog again whenever a callback prop changes,
 * which resets the user's selection.
 */
function AndroidPicker({ mode, value, uses24HourClock, onChange, onDismiss }: DateTimePickerProps) {
  const emitChange = useEffectEvent(onChange);
  const emitDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => emitChange(formatValue(mode, date)),
      onDismiss: () => emitDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, uses24HourClock, value]);

  return null;
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
