import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '../DateTimePicker';

// Values have no time zone, so the native picker runs in UTC, which has no skipped or repeated times.
function Picker({ mode, value, onChange, onDismiss, ...appearance }: DateTimePickerProps) {
  const isDate = mode === 'date';
  const iosDisplay = isDate ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      value={new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      is24Hour={appearance.uses24HourClock}
      themeVariant={appearance.colorScheme}
      accentColor={appearance.accentColor}
      textColor={appearance.textColor}
      onValueChange={(_event, date) =>
        onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16))
      }
      onDismiss={onDismiss}
    />
  );
}

export function createDeviceDateTimePicker(): DateTimePicker {
  return { presentation: Platform.OS === 'android' ? 'dialog' : 'inline', Picker };
}
