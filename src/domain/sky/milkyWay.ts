import type { CalendarDate } from '../time/calendarDate';
import { assessMoonlight, type Moonlight } from './moonlight';
import { findObservingWindow, type ObservingResult } from './observingWindow';
import type { ObserverLocation } from './solarDay';
import { SOLAR_PHASE_BANDS } from './solarPhase';

/** Sagittarius A*. */
const GALACTIC_CENTER = { rightAscensionDeg: 266.417, declinationDeg: -29.008 };

const MILKY_WAY_LIMITS = { maxSunElevationDeg: SOLAR_PHASE_BANDS.night.maxDeg, minTargetElevationDeg: 5 };

export type MilkyWayNight =
  | (Extract<ObservingResult, { status: 'visible' }> & { moonlight: Moonlight })
  | Exclude<ObservingResult, { status: 'visible' }>;

/** Finds the window of the Milky Way's core in the night that begins on `date`. */
export function computeMilkyWayNight(location: ObserverLocation, date: CalendarDate): MilkyWayNight {
  const result = findObservingWindow(location, date, GALACTIC_CENTER, MILKY_WAY_LIMITS);
  if (result.status !== 'visible') return result;
  return { ...result, moonlight: assessMoonlight(location, result.window) };
}
