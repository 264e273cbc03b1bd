import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LocationPrompt } from '@/components/locations/LocationPrompt';
import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { t } from '@/i18n';
import { spacing } from '@/theme/metrics';
import { getSkyPalette } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';

import { HomeLayout } from './HomeLayout';
import { Shortcuts } from './Shortcuts';
import { SkyBackdrop } from './SkyBackdrop';
import { CURVE_SKY_HEIGHT } from './sunCurveGeometry';

/** Without a location there is no real sky to draw, so the backdrop shows a golden hour. */
const ILLUSTRATED_SUN_ELEVATION_DEG = 4;

function SunIllustration() {
  const { text, sun } = getSkyPalette(useTheme());
  return (
    <View>
      <Svg width="100%" height={CURVE_SKY_HEIGHT} viewBox={`0 0 320 ${CURVE_SKY_HEIGHT}`} aria-hidden>
        <Path
          d={`M30 ${CURVE_SKY_HEIGHT}Q160 -56 290 ${CURVE_SKY_HEIGHT}`}
          fill="none"
          stroke={text}
          strokeWidth={2.5}
          strokeDasharray="1 8"
          strokeLinecap="round"
        />
        <Circle cx={264} cy={75} r={20} fill={sun} opacity={0.25} />
        <Circle cx={264} cy={75} r={10} fill={sun} />
      </Svg>
    </View>
  );
}

interface NoLocationHomeProps {
  isLoading: boolean;
  refreshLocation(): Promise<void>;
}

export function NoLocationHome({ isLoading, refreshLocation }: NoLocationHomeProps) {
  const hero = (
    <SkyBackdrop sunElevationDeg={ILLUSTRATED_SUN_ELEVATION_DEG} drawing={<SunIllustration />}>
      <View style={styles.headline}>
        <AppText variant="title" role="heading">
          {t('home.noLocation.title')}
        </AppText>
        <AppText>{t(isLoading ? 'home.noLocation.loading' : 'home.noLocation.detail')}</AppText>
      </View>
    </SkyBackdrop>
  );
  return (
    <HomeLayout hero={hero} onRefresh={refreshLocation}>
      {isLoading ? <LoadingState /> : <LocationPrompt />}
      <Shortcuts />
    </HomeLayout>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, paddingTop: spacing.lg, paddingLeft: spacing.xs },
});
