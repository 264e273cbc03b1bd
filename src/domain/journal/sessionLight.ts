import type { Message } from '@/i18n/types';
import type { Coordinates } from '@/types/common';

import { formatBearing } from '../sky/formatBearing';
import { getMoonState } from '../sky/moonState';
import { createMoonTrack, getSunPosition, type SkyPosition } from '../sky/skyPosition';
import { getSolarPhase, SUNRISE_ELEVATION_DEG } from '../sky/solarPhase';

function describePosition({ elevationDeg, azimuthDeg }: SkyPosition): Message {
  const params = { degrees: Math.round(Math.abs(elevationDeg)), bearing: formatBearing(azimuthDeg) };
  if (params.degrees === 0) return { key: 'journal.light.onHorizon', params };
  return { key: elevationDeg > 0 ? 'journal.light.aboveHorizon' : 'journal.light.belowHorizon', params };
}

/** Returns the sun and the Moon as seen from `coordinates` at `time`. */
export function computeSessionLight(coordinates: Coordinates, time: number) {
  const sun = getSunPosition(coordinates, time);
  return {
    solarPhase: getSolarPhase(sun.elevationDeg),
    sunPosition: describePosition(sun),
    moon: getMoonState(time),
    moonPosition: describePosition(createMoonTrack(coordinates)(time)),
  };
}

/** True without `coordinates`, since most sessions are in daylight. */
export function isSunUp(coordinates: Coordinates | null, time: number): boolean {
  return !coordinates || getSunPosition(coordinates, time).elevationDeg > SUNRISE_ELEVATION_DEG;
}
