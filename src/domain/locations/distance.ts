import type { Coordinates } from '@/types/common';

import { RADIANS_PER_DEGREE } from '../sky/angles';

const EARTH_RADIUS_KM = 6371;
const KM_PER_LATITUDE_DEG = 111;
const NEARBY_DISTANCE_KM = 5;

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The latitude difference rules out most pairs without trigonometry. */
export function isWithinKm(from: Coordinates, to: Coordinates, radiusKm: number): boolean {
  return Math.abs(from.lat - to.lat) * KM_PER_LATITUDE_DEG < radiusKm && getDistanceKm(from, to) < radiusKm;
}

/** True for positions that share their sun times, to well under a minute, and their forecast. */
export function isNearby(from: Coordinates, to: Coordinates): boolean {
  return isWithinKm(from, to, NEARBY_DISTANCE_KM);
}
