import { normalizeDegrees } from './angles';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

/** Formats an azimuth as "292° WNW". */
export function formatBearing(azimuthDeg: number): string {
  const bearingDeg = normalizeDegrees(Math.round(azimuthDeg));
  const pointIndex = Math.round((bearingDeg / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return `${bearingDeg}°\u00a0${COMPASS_POINTS[pointIndex]}`;
}
