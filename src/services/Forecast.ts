import type { WeatherSnapshot } from '@/types/weather';

export type ForecastFailure = 'unreachable' | 'timeout' | 'rateLimited' | 'rejected' | 'invalidResponse';

export class ForecastError extends Error {
  constructor(
    readonly reason: ForecastFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ForecastError';
  }
}

export interface Forecast {
  /** False in a build without a forecast URL, where `get` must not be called. */
  readonly isConfigured: boolean;
  /** Resolves to hourly snapshots in time order, from the current hour. Rejects with a `ForecastError`. */
  get(lat: number, lon: number): Promise<WeatherSnapshot[]>;
}
