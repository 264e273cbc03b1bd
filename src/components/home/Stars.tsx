import { Circle, G } from 'react-native-svg';

import { SOLAR_PHASE_BANDS } from '@/domain/sky/solarPhase';

import { CURVE_SKY_HEIGHT } from './sunCurveGeometry';

const STAR_COUNT = 26;

/** Fractional steps spread the stars without a visible grid, at the same positions on every render. */
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  xFraction: (0.5 + index * 0.754878) % 1,
  yFraction: (0.5 + index * index * 0.56984) % 1,
  radius: index % 5 === 0 ? 1.2 : 0.7,
}));

interface StarsProps {
  width: number;
  sunElevationDeg: number;
  color: string;
}

/** Stars that fade in from the end of the blue hour to full darkness. */
export function Stars({ width, sunElevationDeg, color }: StarsProps) {
  const { minDeg, maxDeg } = SOLAR_PHASE_BANDS.twilight;
  if (sunElevationDeg >= maxDeg) return null;
  return (
    <G fill={color} opacity={0.7 * Math.min(1, (maxDeg - sunElevationDeg) / (maxDeg - minDeg))}>
      {STARS.map(({ xFraction, yFraction, radius }) => (
        <Circle
          key={xFraction}
          cx={xFraction * width}
          cy={2 + yFraction * CURVE_SKY_HEIGHT * 0.85}
          r={radius}
        />
      ))}
    </G>
  );
}
