import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { BUTTON_COLORS } from './Button';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'tinted' | 'overlay';
}

/** A pill of status text. It is not a control. */
export function Badge({ label, icon, variant = 'tinted' }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="secondaryStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
