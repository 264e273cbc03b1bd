import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

/** Uppercase heading between cards. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="label" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.md, marginLeft: spacing.xs } });
