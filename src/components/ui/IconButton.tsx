import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { IconName } from '@/theme/icons';
import { radius } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'secondary', disabled }: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
