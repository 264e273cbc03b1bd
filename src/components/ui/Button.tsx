import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE } from '@/constants/layout';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  tinted: { background: 'accentSurface', foreground: 'accentText' },
  danger: { background: 'danger', foreground: 'onDanger' },
  overlay: { background: 'imageOverlay', foreground: 'onImageOverlay' },
  plain: { background: null, foreground: 'accentText' },
  plainDanger: { background: null, foreground: 'danger' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'primary',
    size = 'large',
    icon,
    isLoading = false,
    disabled,
    style,
  } = props;
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isLarge && styles.large,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isLarge ? 20 : 16} color={foreground} />}
      <AppText
        variant={isLarge ? 'subheading' : 'calloutStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: BUTTON_HEIGHT, gap: spacing.sm },
  label: { flexShrink: 1 },
});
