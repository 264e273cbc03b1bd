import type { Coordinates } from '@/types/common';

import { DAY_MS } from '../time/durations';
import { createElevationProfile, findCrossings, type ElevationProfile } from './elevationProfile';
import { createMoonLimbProfile, MOONRISE_LIMB_ELEVATION_DEG } from './moonHorizon';
import { createSunTrack } from './skyPosition';
import { SOLAR_PHASE_BANDS, SUNRISE_ELEVATION_DEG } from './solarPhase';

const MAX_RANGE_DAY_COUNT = 3660;

const SUN_THRESHOLDS = [
  { elevationDeg: SOLAR_PHASE_BANDS.night.maxDeg, rising: 'astronomicalDawn', falling: 'astronomicalDusk' },
  { elevationDeg: SOLAR_PHASE_BANDS.blue.minDeg, rising: 'civilDawn', falling: 'civilDusk' },
  {
    elevationDeg: SOLAR_PHASE_BANDS.golden.minDeg,
    rising: 'morningGoldenStart',
    falling: 'eveningGoldenEnd',
  },
  { elevationDeg: SUNRISE_ELEVATION_DEG, rising: 'sunrise', falling: 'sunset' },
  {
    elevationDeg: SOLAR_PHASE_BANDS.golden.maxDeg,
    rising: 'morningGoldenEnd',
    falling: 'eveningGoldenStart',
  },
] as const;

const MOON_THRESHOLD = {
  elevationDeg: MOONRISE_LIMB_ELEVATION_DEG,
  rising: 'moonrise',
  falling: 'moonset',
} as const;

type Threshold = (typeof SUN_THRESHOLDS)[number] | typeof MOON_THRESHOLD;

export interface SkyEvent {
  type: Threshold['rising' | 'falling'];
  time: Date;
}

function findThresholdEvents(profile: ElevationProfile, threshold: Threshold): SkyEvent[] {
  return findCrossings(profile, threshold.elevationDeg).map(({ time, isRising }) => ({
    type: isRising ? threshold.rising : threshold.falling,
    time: new Date(time),
  }));
}

/** Returns the sun and Moon events at sea level from `startTime` until before `endTime`, in order. */
export function findSkyEvents(coordinates: Coordinates, startTime: Date, endTime: Date): SkyEvent[] {
  const range = { start: startTime.getTime(), end: endTime.getTime() };
  const dayCount = (range.end - range.start) / DAY_MS;
  if (!(dayCount >= 0 && dayCount <= MAX_RANGE_DAY_COUNT)) {
    throw new RangeError(`endTime must be 0 to ${MAX_RANGE_DAY_COUNT} days after startTime, got ${dayCount}`);
  }
  const sunProfile = createElevationProfile(createSunTrack(coordinates), range);
  return [
    ...SUN_THRESHOLDS.flatMap((threshold) => findThresholdEvents(sunProfile, threshold)),
    ...findThresholdEvents(createMoonLimbProfile(coordinates, range), MOON_THRESHOLD),
  ].sort((left, right) => left.time.getTime() - right.time.getTime());
}
