import { getForecastFreshness } from '@/domain/weather/getForecastFreshness';
import { roundForecastCoordinates } from '@/domain/weather/roundForecastCoordinates';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Coordinates } from '@/types/common';
import { type ForecastCache, forecastCacheSchema } from '@/types/weather';

import { parseStoredJson } from '../parseStoredJson';

const KEY_PREFIX = 'forecast:';
const fetchTimeSchema = forecastCacheSchema.pick({ fetchedAt: true });

export function getForecastKey(coordinates: Coordinates): string {
  const { lat, lon } = roundForecastCoordinates(coordinates);
  return `${KEY_PREFIX}${lat},${lon}`;
}

/** Resolves to null when the stored value is missing or invalid; the next fetch replaces it. */
export async function readForecastCache(
  storage: KeyValueStorage,
  key: string,
): Promise<ForecastCache | null> {
  return forecastCacheSchema.safeParse(parseStoredJson(await storage.getItem(key))).data ?? null;
}

/** Stores `cache`, and removes the expired forecasts of other locations. */
export async function writeForecastCache(storage: KeyValueStorage, cache: ForecastCache): Promise<void> {
  const cacheKey = getForecastKey(cache);
  await storage.setItem(cacheKey, JSON.stringify(cache));

  const otherKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== cacheKey,
  );
  for (const key of otherKeys) {
    const fetchedAt =
      fetchTimeSchema.safeParse(parseStoredJson(await storage.getItem(key))).data?.fetchedAt ?? 0;
    if (getForecastFreshness(fetchedAt, cache.fetchedAt) === 'expired') await storage.removeItem(key);
  }
}
