import { HOUR_MS } from '@/domain/time/durations';
import { type Forecast, ForecastError, type ForecastFailure } from '@/services/Forecast';
import type { Coordinates } from '@/types/common';
import type { WeatherSnapshot } from '@/types/weather';

const HOUR_COUNT = 8 * 24;

function getWeatherCode(cloudCoverPct: number): number {
  if (cloudCoverPct >= 90) return 61;
  if (cloudCoverPct >= 75) return 3;
  if (cloudCoverPct >= 25) return 2;
  return cloudCoverPct >= 10 ? 1 : 0;
}

/** A daily temperature cycle and a 53-hour cloud cycle. The result depends only on the arguments. */
function createSnapshot(time: number, { lat, lon }: Coordinates): WeatherSnapshot {
  const epochHour = time / HOUR_MS;
  const solarHour = epochHour + lon / 15;
  const cloudCoverPct = 5 * Math.round(19 * Math.sin((Math.PI * epochHour) / 53) ** 4 + 1);
  return {
    time,
    tempC: Math.round(36 - 0.4 * Math.abs(lat) + 5 * Math.cos((Math.PI * (solarHour - 15)) / 12)),
    cloudCoverPct,
    precipProbPct: Math.max(0, 2 * (cloudCoverPct - 60)),
    windKmh: 8 + cloudCoverPct / 5,
    visibilityKm: 30 - cloudCoverPct / 5,
    code: getWeatherCode(cloudCoverPct),
  };
}

export class FakeForecast implements Forecast {
  isConfigured = true;
  failure: ForecastFailure | null = null;
  delayMs = 0;
  /** Applied to every hour, such as `{ cloudCoverPct: 100, code: 3 }`. */
  overrides: Partial<Omit<WeatherSnapshot, 'time'>> = {};
  readonly requests: Coordinates[] = [];

  constructor(private readonly clock: { now(): number }) {}

  async get(lat: number, lon: number): Promise<WeatherSnapshot[]> {
    this.requests.push({ lat, lon });
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.failure) throw new ForecastError(this.failure, `FakeForecast.failure is ${this.failure}`);
    const startTime = Math.floor(this.clock.now() / HOUR_MS) * HOUR_MS;
    return Array.from({ length: HOUR_COUNT }, (_, index) => ({
      ...createSnapshot(startTime + index * HOUR_MS, { lat, lon }),
      ...this.overrides,
    }));
  }
}
