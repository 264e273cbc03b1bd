import { View } from 'react-native';

import type { FocalCoverage } from '@/domain/gear/focalCoverage';
import { formatFocalRange } from '@/domain/gear/gearNames';
import { t } from '@/i18n';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';

const BAR_HEIGHT = 9;
const LANE_HEIGHT = 14;
const MIN_LANE_COUNT = 2;
const TICK_WIDTH = 44;
const TICK_LABEL_HEIGHT = 20;

export function FocalCoverageChart({ coverage: { bars, ticks, laneCount } }: { coverage: FocalCoverage }) {
  const styles = useStyles();
  const plotHeight = Math.max(laneCount, MIN_LANE_COUNT) * LANE_HEIGHT + spacing.xs;
  const firstBarTop = (plotHeight - laneCount * LANE_HEIGHT + LANE_HEIGHT - BAR_HEIGHT) / 2;
  const ranges = bars.map(({ minMm, maxMm }) => formatFocalRange({ focalMinMm: minMm, focalMaxMm: maxMm }));
  return (
    <View accessible role="img" aria-label={t('gear.coverageLabel', { ranges: ranges.join(', ') })}>
      <View style={[styles.plot, { height: plotHeight + TICK_LABEL_HEIGHT }]}>
        {ticks.map(({ focalMm, position }) => (
          <View key={focalMm} style={[styles.tick, { left: `${position * 100}%` }]}>
            <View style={[styles.gridLine, { height: plotHeight }]} />
            <AppText variant="caption" maxFontSizeMultiplier={1.2}>
              {focalMm}
            </AppText>
          </View>
        ))}
        {bars.map(({ start, end, laneIndex }, index) => (
          <View
            key={ranges[index]}
            style={[
              styles.bar,
              {
                top: firstBarTop + laneIndex * LANE_HEIGHT,
                left: `${start * 100}%`,
                right: `${(1 - end) * 100}%`,
              },
            ]}
          />
        ))}
      </View>
      <AppText variant="secondary">{t('gear.coverage')}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plot: { marginHorizontal: spacing.md, marginTop: spacing.xs },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  gridLine: { width: 1, backgroundColor: colors.border },
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    marginHorizontal: -BAR_HEIGHT / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
