import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const METER_HEIGHT = 8;
const MIN_VISIBLE_FRACTION = 0.025;

interface MeterRowProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
  onPress(): void;
}

/** One row of a horizontal bar chart. */
export function MeterRow({ label, valueText, fraction, onPress }: MeterRowProps) {
  const { colors } = useTheme();
  const barProps = { height: METER_HEIGHT, rx: METER_HEIGHT / 2 };
  return (
    <Touchable aria-label={`${label}: ${valueText}`} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="calloutStrong" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {valueText}
        </AppText>
      </View>
      <Svg width="100%" height={METER_HEIGHT}>
        <Rect {...barProps} width="100%" fill={colors.fill} />
        {fraction > 0 && (
          <Rect
            {...barProps}
            width={`${100 * Math.max(fraction, MIN_VISIBLE_FRACTION)}%`}
            fill={colors.accent}
          />
        )}
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs, paddingVertical: 6 },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
