import type { AssistantInputs, SolarPhase, Subject } from '@/types/assistant';

import { SUNRISE_ELEVATION_DEG } from '../sky/solarPhase';
import { interpolate, type Curve } from './interpolate';
import { LIGHT_TABLE } from './lightTable';

/** Clear-sky EV100 on the ground by sun elevation, from the model of US Naval Observatory Circular 171. */
const GROUND_EV100: Curve = [
  [-6, 0.3],
  [-4, 3.3],
  [-2, 6.1],
  [-1, 7.3],
  [SUNRISE_ELEVATION_DEG, 8],
  [0, 8.6],
  [1, 9.2],
  [3, 10],
  [6, 11.1],
  [10, 12.1],
  [15, 13],
  [20, 13.6],
  [30, 14.3],
  [40, 14.8],
  [50, 15.1],
  [60, 15.3],
  [90, 15.6],
];

/** Clear-sky EV100 of a view that includes the sky. The values below the horizon are estimates. */
const SKY_EV100: Curve = [
  [-6, 5],
  [-4, 8],
  [SUNRISE_ELEVATION_DEG, 12],
  [6, 13],
  [30, 15],
];

/** Keeps the colour of the sky: gold around sunset, blue after it. */
const SKY_WHITE_BALANCE_K: Curve = [
  [-6, 4800],
  [-4, 5200],
  [SUNRISE_ELEVATION_DEG, 6000],
  [6, 5800],
  [30, 5500],
];

/** Removes part of the cast from a subject: orange in low sun, blue once only the sky lights it. */
const GROUND_WHITE_BALANCE_K: Curve = [
  [-6, 8000],
  [-2, 7000],
  [2, 4800],
  [6, 5000],
  [30, 5500],
];

const TYPICAL_ELEVATIONS_DEG: Record<SolarPhase, number> = {
  day: 50,
  golden: 3,
  blue: -5,
  twilight: -12,
  night: -30,
};

/** Subjects that are framed with the sky in view. */
export function includesSky(subject: Subject): boolean {
  return subject === 'landscape' || subject === 'architecture' || subject === 'water';
}

export function getSunElevationDeg({ sunElevationDeg, solarPhase }: AssistantInputs): number | undefined {
  return sunElevationDeg ?? (solarPhase && TYPICAL_ELEVATIONS_DEG[solarPhase]);
}

export function computeClearSkyEv100(subject: Subject, sunElevationDeg: number): number {
  return interpolate(includesSky(subject) ? SKY_EV100 : GROUND_EV100, sunElevationDeg);
}

/** Kasten and Czeplak's irradiance factor, in EV: 0 for a clear sky and -2 for full cover. */
export function computeCloudOffsetEv(cloudCoverPct: number): number {
  return Math.log2(1 - 0.75 * (cloudCoverPct / 100) ** 3.4);
}

export function computeDaylightWhiteBalanceK(
  subject: Subject,
  sunElevationDeg: number,
  cloudCoverPct: number,
): number {
  const curve = includesSky(subject) ? SKY_WHITE_BALANCE_K : GROUND_WHITE_BALANCE_K;
  const clearK = interpolate(curve, sunElevationDeg);
  const cloudShiftK =
    (LIGHT_TABLE.overcast.whiteBalanceK - LIGHT_TABLE.sun.whiteBalanceK) * (cloudCoverPct / 100) ** 2;
  return Math.round((clearK + cloudShiftK) / 100) * 100;
}
