import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

/** A label and its value, or a dash when `value` is missing. */
export function InfoRow({ label, value }: { label: string; value: string | null | undefined }) {
  const text = value ?? t('common.missingValue');
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.row}>
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
