import type { GeoLocation } from '@/types/location';

import type { CalendarDate } from '../time/calendarDate';
import { DAY_MS, roundToMinute } from '../time/durations';
import type { Interval } from '../time/interval';
import { getTimestamp } from '../time/timeZone';
import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from './angles';
import { getSiderealAngleRad, getSunVector } from './ephemeris';

const MS_PER_HOUR_ANGLE_DEG = DAY_MS / 360;

export type ObserverLocation = Pick<GeoLocation, 'lat' | 'lon' | 'timeZone'>;

/** From one solar midnight (`start`) through solar `noon` to the next solar midnight (`end`). */
export interface SolarDay extends Interval {
  noon: number;
}

/** Returns the minute nearest to `estimatedTime` at which the sun has the hour angle `targetDeg`. */
function findHourAngleTime(lon: number, estimatedTime: number, targetDeg: number): number {
  const { x, y } = getSunVector(estimatedTime);
  const hourAngleDeg = (getSiderealAngleRad(estimatedTime) - Math.atan2(y, x)) / RADIANS_PER_DEGREE + lon;
  const errorDeg = normalizeSignedDegrees(hourAngleDeg - targetDeg);
  return roundToMinute(estimatedTime - errorDeg * MS_PER_HOUR_ANGLE_DEG);
}

/** Returns the solar day whose noon is nearest to 12:00 on `date`. Consecutive solar days adjoin. */
export function getSolarDay({ lon, timeZone }: ObserverLocation, date: CalendarDate): SolarDay {
  const clockNoon = getTimestamp({ date, hour: 12, minute: 0 }, timeZone);
  const meanNoonOffsetMs = DAY_MS / 2 - lon * MS_PER_HOUR_ANGLE_DEG;
  const meanNoon = Math.round((clockNoon - meanNoonOffsetMs) / DAY_MS) * DAY_MS + meanNoonOffsetMs;
  return {
    start: findHourAngleTime(lon, meanNoon - DAY_MS / 2, 180),
    noon: findHourAngleTime(lon, meanNoon, 0),
    end: findHourAngleTime(lon, meanNoon + DAY_MS / 2, 180),
  };
}
