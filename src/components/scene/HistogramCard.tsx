import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { LightMeasurement } from '@/domain/scene/measureLight';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ChipWrap } from '../ui/Chip';
import { clamp } from '@/domain/math/clamp';

const CHART_HEIGHT = 84;
const BAR_WIDTH = 0.7;
const MIN_BAR_HEIGHT = 1.5;
/** Share of the chart's height for the third-tallest bin. A black sky or a clipped one is cut off above it. */
const REFERENCE_HEIGHT_FRACTION = 0.85;

/** One bar per bin, in a view box that is `histogram.length` wide. */
function createBarPaths(histogram: readonly number[]): string[] {
  const referenceFraction = Math.max(
    [...histogram].sort((left, right) => right - left)[2] ?? 0,
    1 / histogram.length,
  );
  return histogram.map((fraction, index) => {
    const scaledHeight = (fraction / referenceFraction) * REFERENCE_HEIGHT_FRACTION * CHART_HEIGHT;
    const height = clamp(scaledHeight, MIN_BAR_HEIGHT, CHART_HEIGHT);
    return `M${index + (1 - BAR_WIDTH) / 2} ${CHART_HEIGHT}v${-height}h${BAR_WIDTH}v${height}z`;
  });
}

export function HistogramCard({ light }: { light: LightMeasurement }) {
  const { colors } = useTheme();
  const barPaths = createBarPaths(light.histogram);
  // The last two bins hold the clipped values.
  const clippedPaths = light.hasClippedHighlights ? barPaths.splice(-2) : [];
  const clippedPercent = Math.round(100 * light.clippedFraction);
  const blackPercent = Math.round(100 * light.blackFraction);
  return (
    <Card label={t('scene.histogram.title')}>
      <View
        accessible
        role="img"
        aria-label={t('scene.histogram.description', { blackPercent, clippedPercent })}
      >
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${light.histogram.length} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d={barPaths.join('')} fill={colors.accent} />
          {light.hasClippedHighlights && <Path d={clippedPaths.join('')} fill={colors.danger} />}
        </Svg>
        <View style={styles.axis}>
          <AppText variant="secondary">{t('scene.histogram.shadows')}</AppText>
          <AppText variant="secondary">{t('scene.histogram.highlights')}</AppText>
        </View>
      </View>
      <ChipWrap>
        {light.hasClippedHighlights ? (
          <Badge icon="warning" label={t('scene.histogram.clipped', { clippedPercent })} />
        ) : (
          <Badge variant="secondary" icon="checkmark" label={t('scene.histogram.notClipped')} />
        )}
        {light.isBacklit && <Badge icon="sunny" label={t('scene.histogram.backlit')} />}
        {light.hasBrightSky && !light.isBacklit && (
          <Badge icon="contrast" label={t('scene.histogram.brightSky')} />
        )}
      </ChipWrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
