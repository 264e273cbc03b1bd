import type { Coordinates } from '@/types/common';

/** Returns "38.7223° N, 9.1393° W", without trailing zeros. `parseCoordinates` reads it back. */
export function formatCoordinates({ lat, lon }: Coordinates, decimalCount = 4): string {
  const formatAngle = (angleDeg: number) => `${Number(Math.abs(angleDeg).toFixed(decimalCount))}°`;
  return `${formatAngle(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatAngle(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
