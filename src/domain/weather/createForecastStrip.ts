import type { Coordinates } from '@/types/common';
import type { WeatherSnapshot } from '@/types/weather';

import { getSunPosition } from '../sky/skyPosition';
import { SOLAR_PHASE_BANDS, SUNRISE_ELEVATION_DEG } from '../sky/solarPhase';
import { DAY_MS, HOUR_MS } from '../time/durations';

export interface ForecastStripHour {
  snapshot: WeatherSnapshot;
  isSunUp: boolean;
  /** True when golden light occurs within half an hour of the snapshot. */
  hasGoldenLight: boolean;
}

/** Returns the forecast hours of the 24 hours that begin with the hour containing `startTime`. */
export function createForecastStrip(
  hours: readonly WeatherSnapshot[],
  coordinates: Coordinates,
  startTime: number,
): ForecastStripHour[] {
  const getElevationDeg = (time: number) => getSunPosition(coordinates, time).elevationDeg;
  const { minDeg, maxDeg } = SOLAR_PHASE_BANDS.golden;

  return hours
    .filter(({ time }) => time + HOUR_MS > startTime && time + HOUR_MS <= startTime + DAY_MS)
    .map((snapshot) => {
      const elevationsDeg = [snapshot.time - HOUR_MS / 2, snapshot.time + HOUR_MS / 2].map(getElevationDeg);
      return {
        snapshot,
        isSunUp: getElevationDeg(snapshot.time) >= SUNRISE_ELEVATION_DEG,
        hasGoldenLight: Math.min(...elevationsDeg) < maxDeg && Math.max(...elevationsDeg) >= minDeg,
      };
    });
}
