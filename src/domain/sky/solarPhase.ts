import type { SolarPhase } from '@/types/assistant';

/** Elevations of the sun's centre from `minDeg` (inclusive) to `maxDeg` (exclusive). */
export interface ElevationBand {
  minDeg: number;
  maxDeg: number;
}

/** The upper limb touches the horizon: 34′ of refraction plus a radius of 16′. */
export const SUNRISE_ELEVATION_DEG = -50 / 60;

export const SOLAR_PHASE_BANDS: Record<SolarPhase, ElevationBand> = {
  day: { minDeg: 6, maxDeg: Infinity },
  golden: { minDeg: -4, maxDeg: 6 },
  blue: { minDeg: -6, maxDeg: -4 },
  twilight: { minDeg: -18, maxDeg: -6 },
  night: { minDeg: -Infinity, maxDeg: -18 },
};

export function getSolarPhase(sunElevationDeg: number): SolarPhase {
  if (sunElevationDeg >= SOLAR_PHASE_BANDS.day.minDeg) return 'day';
  if (sunElevationDeg >= SOLAR_PHASE_BANDS.golden.minDeg) return 'golden';
  if (sunElevationDeg >= SOLAR_PHASE_BANDS.blue.minDeg) return 'blue';
  if (sunElevationDeg >= SOLAR_PHASE_BANDS.twilight.minDeg) return 'twilight';
  return 'night';
}
