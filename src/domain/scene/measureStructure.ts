import { getLumaFraction, getLumaPercentile, PIXEL_COUNT, type Luminance } from './luminance';
import { SCENE_IMAGE_SIZE } from './types';

const SIZE = SCENE_IMAGE_SIZE;

/** Luminance patterns that ImageNet has no class for. */
export interface SceneStructure {
  medianLuma: number;
  /** The lower quartile of the luma. */
  backgroundLuma: number;
  /** Fraction of the grid cells in the upper part of the frame that contain a star. */
  starCoverage: number;
  /** Fraction of pixels whose luma is close to `backgroundLuma`: high for a plain sky. */
  backgroundFraction: number;
  /** 1 when the brightest pixels form one filled circle; lower when they are scattered or elongated. */
  discCompactness: number;
  /** Fraction of the edges that continue as straight vertical lines. */
  verticalEdgeFraction: number;
}

const COLUMN_COUNT = 13;
const SKY_ROW_COUNT = 8;
const CELL_SIZE = SIZE / COLUMN_COUNT;
const RING_OFFSETS = [-2, 0, 2]
  .flatMap((y) => [-2, 0, 2].map((x) => y * SIZE + x))
  .filter((offset) => offset !== 0);
const MAX_SKY_LUMA = 150;
/** Above film grain and sensor noise. */
const MIN_STAR_CONTRAST = 15;
const BACKGROUND_TOLERANCE = 12;
const MIN_DISC_CONTRAST = 25;
const MIN_EDGE_CONTRAST = 12;

/** A star is a local maximum that stands out from a smooth, dark ring of pixels at distance 2. */
function isStar(luma: Uint8Array, index: number): boolean {
  const value = luma[index] ?? 0;
  if (value <= (luma[index - 1] ?? 0) || value < (luma[index + 1] ?? 0)) return false;
  if (value <= (luma[index - SIZE] ?? 0) || value < (luma[index + SIZE] ?? 0)) return false;
  const ring = RING_OFFSETS.map((offset) => luma[index + offset] ?? 0);
  const ringMax = Math.max(...ring);
  const contrast = value - ringMax;
  const isRingSmooth = ringMax - Math.min(...ring) <= Math.min(contrast / 2, BACKGROUND_TOLERANCE);
  return contrast >= MIN_STAR_CONTRAST && isRingSmooth && ringMax <= MAX_SKY_LUMA;
}

/** Counts cells, not points: stars spread over the sky, while city lights and highlights cluster. */
function measureStarCoverage(luma: Uint8Array): number {
  const cellIndexes = new Set<number>();
  for (let y = 2; y < SKY_ROW_COUNT * CELL_SIZE; y++) {
    for (let x = 2, index = y * SIZE + 2; x < SIZE - 2; x++, index++) {
      // This comparison rejects most pixels without a function call.
      if ((luma[index] ?? 0) - (luma[index - 2] ?? 0) >= MIN_STAR_CONTRAST && isStar(luma, index)) {
        cellIndexes.add(Math.floor(y / CELL_SIZE) * COLUMN_COUNT + Math.floor(x / CELL_SIZE));
      }
    }
  }
  return cellIndexes.size / (SKY_ROW_COUNT * COLUMN_COUNT);
}

/** Compares the area of the pixels above `threshold` with that of a circle of the same second moment. */
function measureDisc(luma: Uint8Array, threshold: number, aspectRatio: number): number {
  let [count, sumX, sumY, sumOfSquares] = [0, 0, 0, 0];
  for (let y = 0, index = 0; y < SIZE; y++) {
    for (let column = 0; column < SIZE; column++, index++) {
      if ((luma[index] ?? 0) < threshold) continue;
      const x = column * aspectRatio;
      count++;
      sumX += x;
      sumY += y;
      sumOfSquares += x * x + y * y;
    }
  }
  if (count < 4) return 0;
  const meanSquaredRadius = sumOfSquares / count - (sumX / count) ** 2 - (sumY / count) ** 2;
  return Math.min(1, (count * aspectRatio) / (2 * Math.PI * meanSquaredRadius));
}

/** Samples every fourth row. An edge is straight and vertical when it recurs 4 rows above and below. */
function measureVerticalEdges(luma: Uint8Array): number {
  const step = 4 * SIZE;
  const getGradient = (index: number, offset: number) =>
    (luma[index + offset] ?? 0) - (luma[index - offset] ?? 0);
  let edgeCount = 0;
  let verticalCount = 0;
  for (let rowOffset = step; rowOffset < PIXEL_COUNT - step; rowOffset += step) {
    for (let index = rowOffset + 1; index < rowOffset + SIZE - 1; index++) {
      const gradient = getGradient(index, 1);
      if (Math.abs(gradient) < MIN_EDGE_CONTRAST) continue;
      edgeCount++;
      const isVertical =
        Math.abs(getGradient(index, SIZE)) < Math.abs(gradient) / 4 &&
        getGradient(index - step, 1) / gradient > 0.5 &&
        getGradient(index + step, 1) / gradient > 0.5;
      if (isVertical) verticalCount++;
    }
  }
  // The constant keeps a few edges in a smooth image from deciding the ratio.
  return verticalCount / (edgeCount + 500);
}

export function measureStructure({ luma, histogram }: Luminance, aspectRatio: number): SceneStructure {
  const medianLuma = getLumaPercentile(histogram, 0.5);
  const backgroundLuma = getLumaPercentile(histogram, 0.25);
  const peakLuma = getLumaPercentile(histogram, 0.9998);
  const discThreshold = backgroundLuma + Math.max(MIN_DISC_CONTRAST, (peakLuma - backgroundLuma) * 0.4);
  return {
    medianLuma,
    backgroundLuma,
    starCoverage: measureStarCoverage(luma),
    backgroundFraction: getLumaFraction(
      histogram,
      backgroundLuma - BACKGROUND_TOLERANCE,
      backgroundLuma + BACKGROUND_TOLERANCE,
    ),
    discCompactness: measureDisc(luma, discThreshold, aspectRatio),
    verticalEdgeFraction: measureVerticalEdges(luma),
  };
}
