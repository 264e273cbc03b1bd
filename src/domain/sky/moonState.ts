import { MoonPhase } from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from './angles';

/** New and full last one day either side of the exact phase, and the quarters half a day. */
const PHASE_NAME_RANGES = [
  { endDeg: 12, name: 'new' },
  { endDeg: 84, name: 'waxingCrescent' },
  { endDeg: 96, name: 'firstQuarter' },
  { endDeg: 168, name: 'waxingGibbous' },
  { endDeg: 192, name: 'full' },
  { endDeg: 264, name: 'waningGibbous' },
  { endDeg: 276, name: 'lastQuarter' },
  { endDeg: 348, name: 'waningCrescent' },
] as const;

export interface MoonState {
  /** Ecliptic longitude of the Moon minus that of the sun: 0 is new, 90 first quarter, 180 full. */
  phaseDeg: number;
  /** Lit fraction of the disc, from 0 to 1. */
  illumination: number;
  phaseName: (typeof PHASE_NAME_RANGES)[number]['name'];
}

export function getMoonState(time: number): MoonState {
  const phaseDeg = MoonPhase(new Date(time));
  return {
    phaseDeg,
    // Ignores the Moon's ecliptic latitude and the sun's finite distance, together under 0.003.
    illumination: (1 - Math.cos(phaseDeg * RADIANS_PER_DEGREE)) / 2,
    phaseName: PHASE_NAME_RANGES.find(({ endDeg }) => phaseDeg < endDeg)?.name ?? 'new',
  };
}
