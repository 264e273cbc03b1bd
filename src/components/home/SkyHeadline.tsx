import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SCREEN_MARGIN } from '@/constants/layout';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

/** Average width of a character of the value, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

interface SkyHeadlineProps {
  label: string;
  value: string;
  detail: string;
  footnote?: string;
  /** Floats at the end of the label's line, so that showing it does not move the sun curve. */
  action?: ReactNode;
}

export function SkyHeadline({ label, value, detail, footnote, action }: SkyHeadlineProps) {
  const { width } = useWindowDimensions();
  const fittingFontSize = (width - 2 * SCREEN_MARGIN) / value.length / CHARACTER_WIDTH_RATIO;
  const fontSize = Math.min(typography.countdown.fontSize, fittingFontSize);
  return (
    <View style={styles.headline}>
      <View accessible>
        <AppText variant="subheading">{label}</AppText>
        <AppText variant="countdown" numberOfLines={1} allowFontScaling={false} style={{ fontSize }}>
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
