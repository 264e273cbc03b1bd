import { normalizeDegrees, RADIANS_PER_DEGREE } from './angles';
import { getMoonVector, getSunVector, type EquatorialVector } from './ephemeris';

const OBLIQUITY_RAD = 23.436 * RADIANS_PER_DEGREE;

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

interface MoonState {
  /** Ecliptic longitude of the Moon minus that of the sun: 0 is new, 90 first quarter, 180 full. */
  phaseDeg: number;
  /** Lit fraction of the disc, from 0 to 1. */
  illumination: number;
  phaseName: (typeof PHASE_NAME_RANGES)[number]['name'];
}

function getEclipticLongitudeDeg({ x, y, z }: EquatorialVector): number {
  return Math.atan2(y * Math.cos(OBLIQUITY_RAD) + z * Math.sin(OBLIQUITY_RAD), x) / RADIANS_PER_DEGREE;
}

export function getMoonState(time: number): MoonState {
  const phaseDeg = normalizeDegrees(
    getEclipticLongitudeDeg(getMoonVector(time)) - getEclipticLongitudeDeg(getSunVector(time)),
  );
  return {
    phaseDeg,
    // Ignores the Moon's ecliptic latitude and the sun's finite distance, together under 0.003.
    illumination: (1 - Math.cos(phaseDeg * RADIANS_PER_DEGREE)) / 2,
    phaseName: PHASE_NAME_RANGES.find(({ endDeg }) => phaseDeg < endDeg)?.name ?? 'new',
  };
}
