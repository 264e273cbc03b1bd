import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreference } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';
import { useTheme } from '@/theme/ThemeContext';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  initialValue: string;
  onConfirm(value: string): void;
  /** Called after a confirmation too. */
  onClose(): void;
}

/** The native date or time picker. Mount it to open it. */
export function DateTimeDialog({ title, mode, initialValue, onConfirm, onClose }: DateTimeDialogProps) {
  const { presentation, Picker } = useServices().dateTimePicker;
  const { colors, colorScheme } = useTheme();
  const uses24HourClock = usePreference('uses24HourClock');
  const [value, setValue] = useState(initialValue);

  function confirmValue(confirmedValue: string) {
    onClose();
    onConfirm(confirmedValue);
  }

  const picker = (
    <Picker
      mode={mode}
      value={value}
      uses24HourClock={uses24HourClock}
      colorScheme={colorScheme}
      accentColor={colors.accentText}
      textColor={colors.text}
      onChange={presentation === 'dialog' ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(value)} />}
    >
      <View style={styles.picker}>{picker}</View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
