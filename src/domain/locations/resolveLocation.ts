import type { Coordinates } from '@/types/common';
import type { GeoLocation } from '@/types/location';

import { resolveTimeZone } from '../time/timeZone';
import type { City } from './cityIndex';
import { isWithinKm } from './distance';
import { formatCoordinates } from './formatCoordinates';

/** Within this distance, a position takes the name of the city. */
const CITY_RADIUS_KM = 15;
/** Within this distance, it also takes the city's zone, which comes from exact borders. */
const CITY_CENTRE_RADIUS_KM = 3;
/** tz-lookup can misplace a zone border by about this angle. */
const BORDER_TOLERANCE_DEG = 0.3;

function listSurroundingPoints({ lat, lon }: Coordinates): Coordinates[] {
  const offsetsDeg = [-BORDER_TOLERANCE_DEG, 0, BORDER_TOLERANCE_DEG];
  return offsetsDeg
    .flatMap((latOffset) => offsetsDeg.map((lonOffset) => ({ lat: lat + latOffset, lon: lon + lonOffset })))
    .filter((point) => Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180);
}

/**
 * Finds a label and a time zone for `coordinates`, offline. For the device's own position, pass
 * `deviceTimeZone`: near a zone border it is more reliable than the lookup.
 */
export async function resolveLocation(
  cities: readonly City[],
  { lat, lon }: Coordinates,
  deviceTimeZone?: string,
): Promise<GeoLocation> {
  const coordinates = { lat, lon };
  const { default: lookUpTimeZone } = await import('@photostructure/tz-lookup');

  // In population order, so that a large city wins over its suburbs.
  const nearbyCities = cities.filter((city) => isWithinKm(city, coordinates, CITY_RADIUS_KM));
  const centreCity = nearbyCities.find((city) => isWithinKm(city, coordinates, CITY_CENTRE_RADIUS_KM));
  const nearbyZones = listSurroundingPoints(coordinates).map((point) => lookUpTimeZone(point.lat, point.lon));
  const timeZone =
    nearbyZones.find((nearbyZone) => nearbyZone === deviceTimeZone) ??
    centreCity?.timeZone ??
    lookUpTimeZone(lat, lon);

  return {
    label: (centreCity ?? nearbyCities[0])?.label ?? formatCoordinates(coordinates, 2),
    lat,
    lon,
    timeZone: resolveTimeZone({ timeZone, lon }),
  };
}
