import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';

/** An explanation below a card. */
export function Footnote({ children }: { children: string }) {
  return (
    <AppText variant="secondary" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginHorizontal: spacing.xs } });
