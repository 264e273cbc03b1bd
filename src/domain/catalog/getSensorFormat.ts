import type { SensorFormat } from '@/types/gear';

const CROP_FACTOR_RANGES: readonly (readonly [SensorFormat, minimum: number, maximum: number])[] = [
  ['FF', 0.95, 1.1],
  ['APS-C', 1.45, 1.75],
  ['M43', 1.96, 2.25],
  ['1in', 2.6, 3.05],
];

export function getSensorFormat(cropFactor: number): SensorFormat {
  const range = CROP_FACTOR_RANGES.find(
    ([, minimum, maximum]) => minimum <= cropFactor && cropFactor <= maximum,
  );
  return range?.[0] ?? 'other';
}
