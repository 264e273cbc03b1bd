import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  /** Uppercase heading inside the card. */
  label?: string;
  /** Shown opposite `label`. */
  accessory?: ReactNode;
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ label, accessory, onPress, accessibilityLabel, style, children }: CardProps) {
  const styles = useStyles();
  const content = (
    <>
      {label !== undefined && (
        <View style={styles.header}>
          <AppText variant="label" role="heading" style={styles.label}>
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
