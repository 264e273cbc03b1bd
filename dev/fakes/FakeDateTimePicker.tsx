import { useState } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/services/DateTimePicker';

const VALUE_PATTERNS = {
  date: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
  time: /^([01]\d|2[0-3]):[0-5]\d$/,
};

function Picker({ mode, value, textColor, onChange }: DateTimePickerProps) {
  const [text, setText] = useState(value);
  return (
    <TextInput
      aria-label="Picker value"
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        if (VALUE_PATTERNS[mode].test(nextText)) onChange(nextText);
      }}
      style={{ alignSelf: 'stretch', padding: 16, fontSize: 28, textAlign: 'center', color: textColor }}
    />
  );
}

/** A text input labelled "Picker value" that takes `YYYY-MM-DD` or `HH:mm`. */
export const fakeDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
