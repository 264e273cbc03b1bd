import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

/** A label and its value, or a dash when `value` is missing. A value that does not fit moves below the label. */
export function InfoRow({ label, value }: { label: string; value: string | null | undefined }) {
  const text = value ?? t('common.missingValue');
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" align="right" style={styles.value}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
