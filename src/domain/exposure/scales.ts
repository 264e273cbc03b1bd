import { clamp } from '../math/clamp';
import type { ExposureScales } from './types';

const SHUTTER_DENOMINATORS = [
  32000, 25000, 20000, 16000, 12800, 10000, 8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800,
  640, 500, 400, 320, 250, 200, 160, 125, 100, 80, 60, 50, 40, 30, 25, 20, 15, 13, 10, 8, 6, 5, 4,
];
const TIMED_SECONDS = [0.3, 0.4, 0.5, 0.6, 0.8, 1, 1.3, 1.6, 2, 2.5, 3.2, 4, 5, 6, 8, 10, 13, 15, 20, 25, 30];
const BULB_SECONDS = [
  40, 50, 60, 80, 100, 120, 150, 180, 240, 300, 360, 480, 600, 780, 960, 1200, 1500, 1920,
];

/** The third-stop values that cameras display, in ascending order. */
export const THIRD_STOP_SCALES: ExposureScales = {
  shutterS: [
    ...SHUTTER_DENOMINATORS.map((denominator) => 1 / denominator),
    ...TIMED_SECONDS,
    ...BULB_SECONDS,
  ],
  aperture: [
    0.8, 0.9, 1, 1.1, 1.2, 1.4, 1.6, 1.8, 2, 2.2, 2.5, 2.8, 3.2, 3.5, 4, 4.5, 5, 5.6, 6.3, 7.1, 8, 9, 10, 11,
    13, 14, 16, 18, 20, 22, 25, 29, 32, 36, 40, 45, 51, 57, 64,
  ],
  iso: [
    100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000, 5000, 6400,
    8000, 10000, 12800, 16000, 20000, 25600, 32000, 40000, 51200, 64000, 80000, 102400, 128000, 160000,
    204800,
  ],
};

export const BASE_ISO = 100;
/** A longer exposure needs bulb mode. */
export const MAX_TIMED_SHUTTER_S = 30;

/** Absorbs floating-point error in computed limits, such as 1 / (200 × 1.6). */
export const RELATIVE_TOLERANCE = 1e-6;

export function getScaleValue(scale: readonly number[], index: number): number {
  const value = scale[clamp(index, 0, scale.length - 1)];
  if (value === undefined) throw new RangeError('scale must not be empty');
  return value;
}

/** Returns the largest value of `scale` that is <= `value`, or the smallest if there is none. */
export function roundDownToScale(scale: readonly number[], value: number): number {
  const nextIndex = scale.findIndex((scaleValue) => scaleValue > value * (1 + RELATIVE_TOLERANCE));
  return getScaleValue(scale, nextIndex === -1 ? scale.length - 1 : nextIndex - 1);
}

/** Returns the smallest value of `scale` that is >= `value`, or the largest if there is none. */
export function roundUpToScale(scale: readonly number[], value: number): number {
  const index = scale.findIndex((scaleValue) => scaleValue >= value * (1 - RELATIVE_TOLERANCE));
  return getScaleValue(scale, index === -1 ? scale.length - 1 : index);
}

/** Returns the value of `scale` that is the fewest stops from `value`. */
export function roundToScale(scale: readonly number[], value: number): number {
  const lowerValue = roundDownToScale(scale, value);
  const upperValue = roundUpToScale(scale, value);
  return value / lowerValue <= upperValue / value ? lowerValue : upperValue;
}

/** Returns the values of `scale` from `min` to `max`, or the one nearest to that range if it holds none. */
export function sliceScale(scale: readonly number[], min: number, max: number): readonly number[] {
  const startIndex = scale.indexOf(roundUpToScale(scale, min));
  const endIndex = scale.indexOf(roundDownToScale(scale, max));
  return scale.slice(startIndex, Math.max(startIndex, endIndex) + 1);
}

export function roundToThirdStop(ev: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(ev * 3) / 3 + 0;
}
