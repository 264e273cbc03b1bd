import { ActivityIndicator, StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

export function LoadingState() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: spacing.xxl } });
