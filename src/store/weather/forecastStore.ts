import { createStore } from 'zustand/vanilla';

import { getForecastFreshness } from '@/domain/weather/getForecastFreshness';
import { roundForecastCoordinates } from '@/domain/weather/roundForecastCoordinates';
import { ForecastError, type ForecastFailure } from '@/services/Forecast';
import type { Coordinates } from '@/types/common';
import type { ForecastCache } from '@/types/weather';

import { defineStore } from '../defineStore';
import { getForecastKey, readForecastCache, writeForecastCache } from './forecastStorage';

interface ForecastEntry {
  cache: ForecastCache | null;
  isFetching: boolean;
  /** Why the latest fetch failed. */
  failure: ForecastFailure | null;
}

/** `never` only reads the cache, `whenAged` also fetches after 1 hour, and `always` fetches regardless. */
type FetchPolicy = 'never' | 'whenAged' | 'always';

interface ForecastState {
  /** By `getForecastKey`. An entry exists once its cache was read. */
  entries: Record<string, ForecastEntry>;
  /** Never rejects: a failure is kept in the entry. */
  load(coordinates: Coordinates, fetchPolicy: FetchPolicy): Promise<void>;
}

export const getForecastStore = defineStore(({ forecast, storage, clock, logError }, isDiscarded) =>
  createStore<ForecastState>((set, get) => {
    const cacheReads = new Map<string, Promise<ForecastCache | null>>();

    function setEntry(key: string, entry: ForecastEntry): void {
      set(({ entries }) => ({ entries: { ...entries, [key]: entry } }));
    }

    /** An unreadable cache counts as an empty one, so that the forecast is still fetched. */
    function readCacheOnce(key: string): Promise<ForecastCache | null> {
      const read =
        cacheReads.get(key) ??
        readForecastCache(storage, key).catch((error: unknown) => {
          logError(error);
          return null;
        });
      cacheReads.set(key, read);
      return read;
    }

    async function fetchForecast(
      coordinates: Coordinates,
      previousCache: ForecastCache | null,
    ): Promise<void> {
      const key = getForecastKey(coordinates);
      const { lat, lon } = roundForecastCoordinates(coordinates);
      setEntry(key, { cache: previousCache, isFetching: true, failure: null });
      try {
        const cache = { lat, lon, hours: await forecast.get(lat, lon), fetchedAt: clock.now() };
        setEntry(key, { cache, isFetching: false, failure: null });
        if (!isDiscarded()) await writeForecastCache(storage, cache).catch(logError);
      } catch (error) {
        logError(error);
        const failure = error instanceof ForecastError ? error.reason : 'unreachable';
        setEntry(key, { cache: previousCache, isFetching: false, failure });
      }
    }

    return {
      entries: {},

      async load(coordinates, fetchPolicy) {
        const key = getForecastKey(coordinates);
        const storedCache = await readCacheOnce(key);
        const entry = get().entries[key] ?? { cache: storedCache, isFetching: false, failure: null };
        const isFresh =
          entry.cache !== null && getForecastFreshness(entry.cache.fetchedAt, clock.now()) === 'fresh';
        const isDue = fetchPolicy === 'always' || (fetchPolicy === 'whenAged' && !isFresh);
        if (isDue && forecast.isConfigured && !entry.isFetching)
          await fetchForecast(coordinates, entry.cache);
        else setEntry(key, entry);
      },
    };
  }),
);
