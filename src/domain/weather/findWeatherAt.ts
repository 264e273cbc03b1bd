import type { WeatherSnapshot } from '@/types/weather';

import { HOUR_MS } from '../time/durations';

/**
 * Returns the snapshot nearest to `time`, or null where the forecast does not cover `time`.
 * `hours` must be in time order.
 */
export function findWeatherAt(hours: readonly WeatherSnapshot[], time: number): WeatherSnapshot | null {
  const snapshot = hours.find((hour) => hour.time + HOUR_MS / 2 > time) ?? hours.at(-1);
  return snapshot && Math.abs(snapshot.time - time) < HOUR_MS ? snapshot : null;
}
