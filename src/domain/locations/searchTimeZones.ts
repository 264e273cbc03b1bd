import type { Coordinates } from '@/types/common';

import { isTimeZoneSupported } from '../time/utcOffset';
import { type CityIndex, toSearchWords } from './cityIndex';
import { getDistanceKm } from './distance';
import { searchCities } from './searchCities';

const MAX_RESULT_COUNT = 12;

/** Returns the zone of every city, ordered by the distance from `coordinates` to its nearest city. */
export function listTimeZonesByDistance({ cities }: CityIndex, coordinates: Coordinates): string[] {
  const distancesKm = new Map<string, number>();
  for (const city of cities) {
    const distanceKm = getDistanceKm(coordinates, city);
    if (distanceKm < (distancesKm.get(city.timeZone) ?? Infinity)) distancesKm.set(city.timeZone, distanceKm);
  }
  return [...distancesKm].sort((left, right) => left[1] - right[1]).map(([timeZone]) => timeZone);
}

/** Returns the `timeZones` whose name matches `query`, then the zones of the cities that match it. */
export function searchTimeZones(index: CityIndex, timeZones: readonly string[], query: string): string[] {
  const pattern = ` ${toSearchWords(query)}`;
  const matches = new Set([
    ...timeZones.filter((timeZone) => ` ${toSearchWords(timeZone)}`.includes(pattern)),
    ...searchCities(index, query).map((city) => city.timeZone),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT).filter(isTimeZoneSupported);
}
