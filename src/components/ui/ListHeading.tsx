import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { SectionLabel } from './SectionLabel';

/** A `SectionLabel` for a virtualised list, which has no gap between its items. */
export function ListHeading({ children }: { children: string }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{children}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
