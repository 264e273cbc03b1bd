import { roundForecastCoordinates } from '@/domain/weather/roundForecastCoordinates';
import { type Forecast, ForecastError } from '@/services/Forecast';
import type { Coordinates } from '@/types/common';

import { HOURLY_VARIABLES, parseForecastResponse } from './parseForecastResponse';

const DEFAULT_REQUEST_TIMEOUT_MS = 10_000;
/** Covers the whole of the same weekday next week. */
const FORECAST_HOUR_COUNT = 8 * 24;
const HTTP_TOO_MANY_REQUESTS = 429;
const MAX_QUOTED_BODY_LENGTH = 200;

interface ForecastClientOptions {
  /** URL of an Open-Meteo `/v1/forecast` endpoint, with any fixed query such as `apikey`. Empty for none. */
  endpointUrl: string;
  requestTimeoutMs?: number;
}

function buildRequestUrl(endpointUrl: string, coordinates: Coordinates): string {
  const { lat, lon } = roundForecastCoordinates(coordinates);
  const query = new URLSearchParams({
    latitude: lat.toFixed(2),
    longitude: lon.toFixed(2),
    hourly: HOURLY_VARIABLES.join(','),
    forecast_hours: String(FORECAST_HOUR_COUNT),
    timeformat: 'unixtime',
  });
  return `${endpointUrl}${endpointUrl.includes('?') ? '&' : '?'}${query}`;
}

/** The timeout covers the headers and the body. */
async function fetchText(url: string, timeoutMs: number): Promise<{ status: number; body: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, { signal: controller.signal });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw controller.signal.aborted
      ? new ForecastError('timeout', `Forecast request exceeded ${timeoutMs} ms`, { cause })
      : new ForecastError('unreachable', 'Forecast connection failed', { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createForecastClient({
  endpointUrl,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
}: ForecastClientOptions): Forecast {
  return {
    isConfigured: endpointUrl !== '',

    async get(lat, lon) {
      const { status, body } = await fetchText(buildRequestUrl(endpointUrl, { lat, lon }), requestTimeoutMs);
      if (status !== 200) {
        throw new ForecastError(
          status === HTTP_TOO_MANY_REQUESTS ? 'rateLimited' : 'rejected',
          `Forecast request returned HTTP ${status}: ${body.slice(0, MAX_QUOTED_BODY_LENGTH)}`,
        );
      }
      try {
        return parseForecastResponse(body);
      } catch (cause) {
        throw new ForecastError('invalidResponse', 'Forecast body is not an hourly forecast', { cause });
      }
    },
  };
}
