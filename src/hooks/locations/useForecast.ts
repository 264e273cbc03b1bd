import { useCallback, useEffect } from 'react';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { getForecastFreshness } from '@/domain/weather/getForecastFreshness';
import type { ForecastFailure } from '@/services/Forecast';
import { getForecastKey } from '@/store/weather/forecastStorage';
import { getForecastStore } from '@/store/weather/forecastStore';
import type { Coordinates } from '@/types/common';
import type { WeatherSnapshot } from '@/types/weather';

import { useCurrentTime } from '../useCurrentTime';
import { useIsOnline } from '../useIsOnline';
import { useAppStore, useServices } from '../useServices';

const RETRY_INTERVAL_MS = 10 * MINUTE_MS;
const NO_HOURS: readonly WeatherSnapshot[] = [];

export interface LocationForecast {
  /** Empty when there is no forecast, or when it is 48 hours old. */
  hours: readonly WeatherSnapshot[];
  /** Whole hours since the fetch; null under 1 hour or without a forecast. */
  ageHours: number | null;
  isStale: boolean;
  isLoading: boolean;
  failure: ForecastFailure | null;
  isConfigured: boolean;
  isOnline: boolean;
  /** Fetches regardless of the cache's age. Never rejects. */
  refresh(): Promise<void>;
}

/** Returns the cached forecast of `coordinates` at once, and fetches a new one when it is 1 hour old. */
export function useForecast(coordinates: Coordinates | null): LocationForecast {
  const { forecast, connectivity, clock } = useServices();
  const isOnline = useIsOnline();
  const retryPeriod = Math.floor(useCurrentTime() / RETRY_INTERVAL_MS);
  const load = useAppStore(getForecastStore, (state) => state.load);
  const entry = useAppStore(getForecastStore, (state) =>
    coordinates ? state.entries[getForecastKey(coordinates)] : undefined,
  );

  const now = clock.now();
  const cache = entry?.cache;
  const freshness = cache ? getForecastFreshness(cache.fetchedAt, now) : 'expired';
  const isFresh = freshness === 'fresh';
  const lat = coordinates?.lat;
  const lon = coordinates?.lon;

  // onChange reports the current state at once, so this also runs whenever isFresh or retryPeriod changes.
  useEffect(() => {
    if (lat === undefined || lon === undefined) return undefined;
    return connectivity.onChange(
      (isConnected) => void load({ lat, lon }, isConnected ? 'whenAged' : 'never'),
    );
  }, [connectivity, isFresh, lat, load, lon, retryPeriod]);

  const refresh = useCallback(async () => {
    if (lat !== undefined && lon !== undefined && isOnline) await load({ lat, lon }, 'always');
  }, [isOnline, lat, load, lon]);

  const shownCache = freshness === 'expired' ? null : cache;
  return {
    hours: shownCache?.hours ?? NO_HOURS,
    ageHours: shownCache && !isFresh ? Math.floor(Math.abs(now - shownCache.fetchedAt) / HOUR_MS) : null,
    isStale: freshness === 'stale',
    isLoading: coordinates !== null && (entry?.isFetching ?? true),
    failure: entry?.failure ?? null,
    isConfigured: forecast.isConfigured,
    isOnline,
    refresh,
  };
}
