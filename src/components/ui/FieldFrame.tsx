import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from './AppText';

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its error or hint below it. */
export function FieldFrame({
  label,
  error,
  hint,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="secondaryStrong" color="textSecondary" style={styles.text}>
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="secondary" color="danger" style={styles.text}>
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="secondary" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** Lays fields out in equal columns, or in one column where their labels and values would wrap. */
export function FieldRow({ children }: { children: ReactNode[] }) {
  const isStacked = useIsCompactLayout();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={!isStacked && styles.column}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
}));

const styles = StyleSheet.create({
  frame: { gap: 6 },
  text: { marginHorizontal: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
