import Svg, { Circle, Path } from 'react-native-svg';

import { getSkyPalette } from '@/theme/skyGradient';
import { useTheme } from '@/theme/ThemeContext';

import { createMoonPath } from './moonPath';

const BACKDROP_RADIUS = 50;
const MOON_RADIUS = 37;

interface MoonPhaseProps {
  phaseDeg: number;
  /** The observer's latitude, which decides the lit side. */
  lat: number;
  size: number;
  /** Draws the Moon on a disc of night sky. */
  hasBackdrop?: boolean;
}

/** Decorative: the text beside it names the phase. */
export function MoonPhase({ phaseDeg, lat, size, hasBackdrop = false }: MoonPhaseProps) {
  const { moonBackdrop, moonShadow, moonLight } = getSkyPalette(useTheme());
  const extent = hasBackdrop ? BACKDROP_RADIUS : MOON_RADIUS;
  return (
    <Svg width={size} height={size} viewBox={`${-extent} ${-extent} ${2 * extent} ${2 * extent}`} aria-hidden>
      {hasBackdrop && <Circle r={BACKDROP_RADIUS} fill={moonBackdrop} />}
      <Circle r={MOON_RADIUS} fill={moonShadow} />
      <Path d={createMoonPath(phaseDeg, lat, MOON_RADIUS)} fill={moonLight} />
    </Svg>
  );
}
