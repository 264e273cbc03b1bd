import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { formatExposureSummary } from '@/domain/exposure/formatExposure';
import { radius, spacing } from '@/theme/metrics';
import { SUNSET_COLORS } from '@/theme/sunsetIllustration';
import { useTheme } from '@/theme/ThemeContext';

import { Badge } from '../ui/Badge';

/** A sunset landscape, which is EV 12. */
const EXAMPLE_EXPOSURE = { shutterS: 1 / 60, aperture: 8, iso: 100 };

/** A sunset seen through a viewfinder. It takes the height that the page has left. */
export function SunsetIllustration() {
  const { sky, sun, ground, text } = SUNSET_COLORS[useTheme().name];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 280"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sunsetSky" x1={0} y1={0} x2={0} y2={0.7}>
            {sky.map((color, index) => (
              <Stop key={index} offset={index / (sky.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={360} height={280} fill="url(#sunsetSky)" />
        <Path
          d="M20 190Q130 -30 228 142"
          stroke={text}
          strokeOpacity={0.55}
          strokeWidth={1.5}
          strokeDasharray="1 7"
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={228} cy={142} r={32} fill={sun} opacity={0.2} />
        <Circle cx={228} cy={142} r={19} fill={sun} />
        <Path
          d="M186 114v-14h14M256 100h14v14M270 170v14h-14M200 184h-14v-14"
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path d="M0 190l58-44 52 40 46-22 70 36 74-40 60 30v90H0Z" fill={ground} opacity={0.5} />
        <Path d="M0 226l84-36 90 38 96-24 90 22v54H0Z" fill={ground} />
      </Svg>
      <Badge icon="aperture" variant="primary" label={formatExposureSummary(EXAMPLE_EXPOSURE)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 170,
    maxHeight: 340,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
});
