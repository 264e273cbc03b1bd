import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/metrics';

interface SkyHeadlineProps {
  label: string;
  value: string;
  detail: string;
  footnote?: string;
  /** Floats at the end of the label's line, so that showing it does not move the sun curve. */
  action?: ReactNode;
}

export function SkyHeadline({ label, value, detail, footnote, action }: SkyHeadlineProps) {
  return (
    <View style={styles.headline}>
      <View accessible>
        <AppText variant="subheading">{label}</AppText>
        <AppText variant="countdown" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText>{detail}</AppText>
        {footnote !== undefined && <AppText variant="secondary">{footnote}</AppText>}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingLeft: spacing.xs, paddingTop: spacing.xs },
  action: { position: 'absolute', top: -spacing.sm, right: 0 },
});
