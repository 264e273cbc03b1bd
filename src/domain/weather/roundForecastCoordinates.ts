import type { Coordinates } from '@/types/common';

/** Two decimals are about 1 km: finer than a forecast grid, and too coarse to identify an address. */
export function roundForecastCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
