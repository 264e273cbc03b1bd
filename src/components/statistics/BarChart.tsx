import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';

const PLOT_HEIGHT = 88;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 5;
const BAR_RADIUS = 5;
/** Axis text is as wide as its column allows already. */
const MAX_FONT_SCALE = 1.15;

export interface Bar {
  axisLabel: string;
  /** Names the bar and its value, for the text alternative. It must be unique. */
  description: string;
  value: number;
  onPress?(): void;
}

/** Returns at most four characters, so that a value fits above its bar. */
function formatBarValue(value: number): string {
  return value < 10_000 ? String(value) : `${Math.round(value / 1000)}k`;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  /** The value of a full-height bar. Must be > 0. */
  maxValue: number;
}

/** Columns on a common scale, the highest one highlighted. Screen readers get it as one described image. */
export function BarChart({ label, bars, maxValue }: BarChartProps) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${bars.map(({ description }) => description).join('. ')}`}
      style={styles.chart}
    >
      {bars.map(({ axisLabel, description, value, onPress }) => {
        const isHighest = value === maxValue;
        const height =
          value === 0 ? EMPTY_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * value) / maxValue);
        const filledColor = isHighest ? colors.accent : colors.accentMuted;
        return (
          <Pressable
            key={description}
            accessible={false}
            focusable={false}
            disabled={!onPress}
            onPress={onPress}
            style={({ pressed }) => [styles.column, pressed && styles.pressed]}
          >
            <AppText
              variant={isHighest ? 'secondaryStrong' : 'caption'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {value > 0 && formatBarValue(value)}
            </AppText>
            <View style={styles.bar}>
              <Svg width="100%" height={height}>
                <Rect
                  width="100%"
                  height={height}
                  rx={Math.min(BAR_RADIUS, height / 2)}
                  fill={value === 0 ? colors.border : filledColor}
                />
              </Svg>
            </View>
            <AppText
              variant="caption"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.axisLabel}
            >
              {axisLabel}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xxs },
  pressed: { opacity: 0.6 },
  bar: { width: '64%', maxWidth: 56 },
  axisLabel: { marginTop: spacing.xs },
});
