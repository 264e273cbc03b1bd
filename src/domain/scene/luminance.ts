import { SCENE_IMAGE_SIZE, type SceneImage } from './types';

export const PIXEL_COUNT = SCENE_IMAGE_SIZE * SCENE_IMAGE_SIZE;

export interface Luminance {
  /** Rec. 709 luma of each pixel, 0 to 255, row by row. */
  luma: Uint8Array;
  /** Pixel count per luma value. */
  histogram: Uint32Array;
}

export function computeLuminance({ pixels }: SceneImage): Luminance {
  const luma = new Uint8Array(PIXEL_COUNT);
  const histogram = new Uint32Array(256);
  for (let index = 0, offset = 0; index < PIXEL_COUNT; index++, offset += 3) {
    const value =
      (54 * (pixels[offset] ?? 0) + 183 * (pixels[offset + 1] ?? 0) + 19 * (pixels[offset + 2] ?? 0)) >> 8;
    luma[index] = value;
    histogram[value] = (histogram[value] ?? 0) + 1;
  }
  return { luma, histogram };
}

/** The lowest luma value with at least `fraction` of the pixels at or below it. */
export function getLumaPercentile(histogram: Uint32Array, fraction: number): number {
  let cumulativeCount = 0;
  return histogram.findIndex((count) => (cumulativeCount += count) >= fraction * PIXEL_COUNT);
}

/** The fraction of pixels with a luma value from `minLuma` to `maxLuma`, inclusive. */
export function getLumaFraction(histogram: Uint32Array, minLuma: number, maxLuma: number): number {
  const counts = histogram.subarray(Math.max(0, minLuma), maxLuma + 1);
  return counts.reduce((sum, count) => sum + count, 0) / PIXEL_COUNT;
}
