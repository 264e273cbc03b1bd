import { SOLAR_PHASES, type SolarPhase } from '@/types/assistant';
import type { Coordinates } from '@/types/common';

import { getMidpoint, roundInterval, type Interval } from '../time/interval';
import { createElevationProfile, findCrossings } from './elevationProfile';
import { createSunTrack } from './skyPosition';
import { getSolarPhase, SOLAR_PHASE_BANDS } from './solarPhase';

/** An uninterrupted stay of the sun in one phase. It can span noon or midnight. */
export interface LightPeriod extends Interval {
  phase: SolarPhase;
}

/** Partitions `range` into light periods, with their bounds rounded to the minute. */
export function findLightPeriods(coordinates: Coordinates, range: Interval): LightPeriod[] {
  const profile = createElevationProfile(createSunTrack(coordinates), range);
  const crossingTimes = SOLAR_PHASES.flatMap((phase) =>
    findCrossings(profile, SOLAR_PHASE_BANDS[phase].minDeg),
  )
    .map(({ time }) => time)
    .sort((left, right) => left - right);

  return [range.start, ...crossingTimes]
    .map((start, index) => {
      const interval = { start, end: crossingTimes[index] ?? range.end };
      const phase = getSolarPhase(profile.getElevationDeg(getMidpoint(interval)));
      return { phase, ...roundInterval(interval) };
    })
    .filter(({ start, end }) => start < end);
}
