import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in mode `date`, `HH:mm` in mode `time`; neither has a time zone. */
  value: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  textColor: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /** `dialog`: `Picker` opens its own window and calls `onChange` once. `inline`: the caller supplies a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
