import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getCoordinates } from '@/domain/journal/sessionLinks';
import { getSunPosition } from '@/domain/sky/skyPosition';
import { SUNRISE_ELEVATION_DEG } from '@/domain/sky/solarPhase';
import { getSkyGradient, getSkyPalette } from '@/theme/skyGradient';
import { createThemedStyles, useTheme } from '@/theme/ThemeContext';
import type { Session } from '@/types/session';

import { SUBJECT_ICONS } from '../assistant/subjectIcons';
import { Icon } from '../ui/Icon';

/** Coordinates in a 300 x 120 drawing. A square frame shows its centre. */
const FAR_RIDGE_PATH = 'M0 86 L45 70 L88 88 L122 76 L168 94 L215 74 L258 88 L300 78 V120 H0 Z';
const NEAR_RIDGE_PATH = 'M0 108 L60 96 L125 109 L190 99 L250 110 L300 102 V120 H0 Z';
const HORIZON_Y = 90;
const ZENITH_Y = 20;
const STARS = [
  [28, 22],
  [66, 46],
  [104, 18],
  [128, 44],
  [162, 24],
  [192, 50],
  [228, 16],
  [272, 38],
] as const;
const STARS_BELOW_DEG = -8;

/** The square root spreads the low elevations, where the light changes fastest. */
function getSunY(elevationDeg: number): number {
  return HORIZON_Y - (HORIZON_Y - ZENITH_Y) * Math.sqrt(Math.max(elevationDeg, 0) / 90);
}

interface SessionSkyProps {
  session: Session;
  isLarge?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The cover of a session without a photo: the sky at its time and position, or else its genre. */
export function SessionSky({ session, isLarge, style }: SessionSkyProps) {
  const styles = useStyles();
  const theme = useTheme();
  const coordinates = getCoordinates(session.place);
  if (!coordinates) {
    return (
      <View style={[styles.genreTile, style]}>
        <Icon name={SUBJECT_ICONS[session.genre]} size={isLarge ? 64 : 28} color="accentText" />
      </View>
    );
  }

  const palette = getSkyPalette(theme);
  const { elevationDeg } = getSunPosition(coordinates, session.startAt);
  const { zenith, middle, horizon, ground } = getSkyGradient(theme, elevationDeg);
  return (
    <LinearGradient colors={[zenith, middle, horizon]} locations={[0, 0.4, 0.8]} style={[styles.sky, style]}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 300 120"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {elevationDeg < STARS_BELOW_DEG &&
          STARS.map(([x, y]) => <Circle key={x} cx={x} cy={y} r={1} fill={palette.sun} />)}
        {elevationDeg > SUNRISE_ELEVATION_DEG && (
          <Circle cx={168} cy={getSunY(elevationDeg)} r={11} fill={palette.sun} />
        )}
        <Path d={FAR_RIDGE_PATH} fill={ground} />
        <Path d={NEAR_RIDGE_PATH} fill={palette.moonBackdrop} opacity={0.6} />
      </Svg>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sky: { overflow: 'hidden' },
  genreTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentSurface },
}));
