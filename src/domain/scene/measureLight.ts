import type { FaceDetection } from './detectFace';
import { getLumaFraction, getLumaPercentile, type Luminance } from './luminance';
import { SCENE_IMAGE_SIZE, type SceneImage } from './types';

const HISTOGRAM_BIN_COUNT = 64;
const MIN_CLIPPED_LUMA = 250;
const MAX_BLACK_LUMA = 5;
/** Specular highlights and lamps stay below this fraction of the frame. */
const MIN_CLIPPED_FRACTION = 0.02;
const MIN_BACKLIGHT_LUMA = 150;
const MIN_BACKLIGHT_STOPS = 2.5;
const MIN_FACE_PROBABILITY = 0.7;
const DISPLAY_GAMMA = 2.2;
/** Colour and region statistics read one pixel in `SAMPLE_STEP` squared. */
const SAMPLE_STEP = 3;

type Region = Omit<FaceDetection, 'probability'>;
const CENTER_REGION: Region = { centerX: 0.5, centerY: 0.55, width: 0.3, height: 0.4 };

/** Measurements of the photo's pixels, after the camera's own processing. */
export interface LightMeasurement {
  /** Fraction of the pixels per luma bin, from black to white. */
  histogram: number[];
  clippedFraction: number;
  blackFraction: number;
  hasClippedHighlights: boolean;
  isBacklit: boolean;
  /** The top third of the frame is far brighter than the bottom third. */
  hasBrightSky: boolean;
  contrast: 'low' | 'moderate' | 'high';
  warmth: 'monochrome' | 'cool' | 'neutral' | 'warm';
}

/** `low` reads nearly all pixels, so that a small bright subject on black is not called flat. */
function measureContrast(histogram: Uint32Array): LightMeasurement['contrast'] {
  const getLumaRange = (tailFraction: number) =>
    getLumaPercentile(histogram, 1 - tailFraction) - getLumaPercentile(histogram, tailFraction);
  if (getLumaRange(0.002) < 130) return 'low';
  return getLumaRange(0.02) > 210 ? 'high' : 'moderate';
}

function measureWarmth({ pixels }: SceneImage): LightMeasurement['warmth'] {
  let [redSum, greenSum, blueSum, chromaSum] = [0, 0, 0, 0];
  for (let offset = 0; offset < pixels.length; offset += 3 * SAMPLE_STEP * SAMPLE_STEP) {
    const red = pixels[offset] ?? 0;
    const green = pixels[offset + 1] ?? 0;
    const blue = pixels[offset + 2] ?? 0;
    redSum += red;
    greenSum += green;
    blueSum += blue;
    chromaSum += Math.max(red, green, blue) - Math.min(red, green, blue);
  }
  if (chromaSum <= 0.01 * (redSum + blueSum)) return 'monochrome';
  if (redSum > 1.2 * blueSum && redSum > greenSum) return 'warm';
  return blueSum > 1.15 * redSum ? 'cool' : 'neutral';
}

/** Compares median luma values. False when either region is empty. */
function isFarBrighter(brightValues: ArrayLike<number>, darkValues: ArrayLike<number>): boolean {
  const getMedian = (values: ArrayLike<number>) => new Uint8Array(values).sort()[values.length >> 1] ?? NaN;
  const brightLuma = getMedian(brightValues);
  const differenceStops = DISPLAY_GAMMA * Math.log2(brightLuma / getMedian(darkValues));
  return brightLuma >= MIN_BACKLIGHT_LUMA && differenceStops >= MIN_BACKLIGHT_STOPS;
}

/** Compares `subject` with the background above and beside it. The ground below it is ignored. */
function detectBacklight(luma: Uint8Array, subject: Region): boolean {
  const subjectValues: number[] = [];
  const backgroundValues: number[] = [];
  for (let y = 0; y < SCENE_IMAGE_SIZE; y += SAMPLE_STEP) {
    const offsetY = (y / SCENE_IMAGE_SIZE - subject.centerY) / subject.height;
    for (let x = 0; x < SCENE_IMAGE_SIZE; x += SAMPLE_STEP) {
      const offsetX = (x / SCENE_IMAGE_SIZE - subject.centerX) / subject.width;
      const value = luma[y * SCENE_IMAGE_SIZE + x] ?? 0;
      if (Math.abs(offsetX) <= 0.5 && Math.abs(offsetY) <= 0.5) subjectValues.push(value);
      else if (offsetY <= 0.5) backgroundValues.push(value);
    }
  }
  return isFarBrighter(backgroundValues, subjectValues);
}

function detectBrightSky(luma: Uint8Array): boolean {
  const samples = Uint8Array.from(
    { length: luma.length / SAMPLE_STEP ** 2 },
    (_, index) => luma[index * SAMPLE_STEP ** 2] ?? 0,
  );
  const thirdLength = Math.floor(samples.length / 3);
  return isFarBrighter(samples.subarray(0, thirdLength), samples.subarray(-thirdLength));
}

/** Backlight is measured on `face` where one was found, and otherwise on the centre of the frame. */
export function measureLight(
  image: SceneImage,
  { luma, histogram }: Luminance,
  face: FaceDetection | null,
): LightMeasurement {
  const binSize = histogram.length / HISTOGRAM_BIN_COUNT;
  const clippedFraction = getLumaFraction(histogram, MIN_CLIPPED_LUMA, 255);
  const subject = face && face.probability >= MIN_FACE_PROBABILITY ? face : CENTER_REGION;
  return {
    histogram: Array.from({ length: HISTOGRAM_BIN_COUNT }, (_, binIndex) =>
      getLumaFraction(histogram, binIndex * binSize, (binIndex + 1) * binSize - 1),
    ),
    clippedFraction,
    blackFraction: getLumaFraction(histogram, 0, MAX_BLACK_LUMA),
    hasClippedHighlights: clippedFraction >= MIN_CLIPPED_FRACTION,
    isBacklit: detectBacklight(luma, subject),
    hasBrightSky: detectBrightSky(luma),
    contrast: measureContrast(histogram),
    warmth: measureWarmth(image),
  };
}
