import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected = false, role = 'button', ...props }: ChipProps) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.fill }]}
    >
      {props.icon && <Icon name={props.icon} size={16} color={foreground} />}
      <AppText variant="calloutStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {props.trailingIcon && <Icon name={props.trailingIcon} size={15} color={foreground} />}
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipWrap({ children }: { children: ReactNode }) {
  return <View style={styles.wrap}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
