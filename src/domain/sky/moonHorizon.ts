import type { Coordinates } from '@/types/common';

import type { Interval } from '../time/interval';
import { RADIANS_PER_DEGREE } from './angles';
import { createElevationProfile, type ElevationProfile } from './elevationProfile';
import { createMoonTrack } from './skyPosition';

const MOON_RADIUS_KM = 1738.1;

/** Refraction lifts the upper limb to the horizon from 34′ below it. */
export const MOONRISE_LIMB_ELEVATION_DEG = -34 / 60;

/** Returns the profile of the Moon's upper limb, whose angular radius varies with its distance. */
export function createMoonLimbProfile(coordinates: Coordinates, range: Interval): ElevationProfile {
  const getCenterPosition = createMoonTrack(coordinates);
  return createElevationProfile((time) => {
    const { elevationDeg, azimuthDeg, distanceKm } = getCenterPosition(time);
    const radiusDeg = MOON_RADIUS_KM / distanceKm / RADIANS_PER_DEGREE;
    return { elevationDeg: elevationDeg + radiusDeg, azimuthDeg, distanceKm };
  }, range);
}
