import type { GearSpecification, SensorFormat } from '@/types/gear';

import {
  getCropFactor,
  getFocalRange,
  getWidestAperture,
  hasFixedLens,
  type FocalRange,
} from '../gear/optics';
import { clamp } from '../math/clamp';
import { BASE_ISO, roundUpToScale, sliceScale, THIRD_STOP_SCALES } from './scales';
import { SUBJECT_DEFAULTS } from './subjectDefaults';
import type { AdviceInput, ExposureScales } from './types';

const DEFAULT_MIN_SHUTTER_S = 1 / 4000;
const ISO_CEILINGS = { FF: 6400, 'APS-C': 3200, M43: 1600, '1in': 1600 } as const;

/** The generic lens is f/2.8 up to this equivalent focal length and f/5.6 beyond it. */
const GENERIC_FAST_MAX_EQUIVALENT_MM = 200;
const GENERIC_MAX_EQUIVALENT_MM = 400;
/** Built-in primes shorter than this belong to phones and action cameras, which have no iris. */
const MIN_IRIS_FOCAL_MM = 10;

/** What the body and lens can do at the chosen focal length. */
export interface Optics {
  sensorFormat: keyof typeof ISO_CEILINGS;
  cropFactor: number;
  focalMm: number;
  /** Undefined for the generic lens. */
  focalRange: FocalRange | undefined;
  isLensStabilised: boolean;
  hasInBodyStabilisation: boolean;
  hasKnownAperture: boolean;
  scales: ExposureScales;
}

/** Returns the item that holds the lens data: a fixed-lens body, else `lens`. */
export function getActiveLens<Gear extends GearSpecification>(body?: Gear, lens?: Gear): Gear | undefined {
  return body && hasFixedLens(body) ? body : lens;
}

/** Formats without their own ISO ceiling take that of the nearest crop factor. */
function resolveSensorFormat(format: SensorFormat | undefined, cropFactor: number): Optics['sensorFormat'] {
  if (format && format !== 'other') return format;
  if (cropFactor < 1.25) return 'FF';
  if (cropFactor < 1.75) return 'APS-C';
  return cropFactor < 2.35 ? 'M43' : '1in';
}

function resolveFocalLength(input: AdviceInput, range: FocalRange | undefined, cropFactor: number): number {
  const equivalentMm = SUBJECT_DEFAULTS[input.subject].focalMm;
  if (!range)
    return input.focalMm ?? Math.round(Math.min(equivalentMm, GENERIC_MAX_EQUIVALENT_MM) / cropFactor);
  return clamp(input.focalMm ?? Math.round(equivalentMm / cropFactor), range.minMm, range.maxMm);
}

/** Returns the widest f-number at `focalMm` as a camera shows it, or the generic lens's when `lens` states none. */
export function resolveWidestAperture(lens: GearSpecification, focalMm: number, cropFactor: number): number {
  const aperture = getWidestAperture(lens, focalMm);
  if (aperture === undefined) return focalMm * cropFactor <= GENERIC_FAST_MAX_EQUIVALENT_MM ? 2.8 : 5.6;
  if (aperture === lens.maxAperture || aperture === lens.maxApertureTele) return aperture;
  return Math.min(roundUpToScale(THIRD_STOP_SCALES.aperture, aperture), lens.maxApertureTele ?? Infinity);
}

/** Without `maxFNumber`, returns an f-number that nearly every lens of that type reaches. */
function resolveNarrowestAperture(
  lens: GearSpecification,
  isBuiltIn: boolean,
  widestAperture: number,
  cropFactor: number,
): number {
  if (lens.maxFNumber !== undefined) return lens.maxFNumber;
  const range = getFocalRange(lens);
  const isPrime = range !== undefined && range.minMm === range.maxMm;
  if (isBuiltIn && isPrime && range.maxMm < MIN_IRIS_FOCAL_MM) return widestAperture;
  if (isBuiltIn && cropFactor > 2.35) return 8;
  return (lens.maxAperture ?? widestAperture) < 2.8 ? 16 : 22;
}

export function resolveOptics(input: AdviceInput): Optics {
  const body = input.body ?? {};
  const lens = getActiveLens(input.body, input.lens) ?? {};
  const isBuiltIn = lens === body;
  const cropFactor = getCropFactor(body);
  const sensorFormat = resolveSensorFormat(body.sensorFormat, cropFactor);
  const focalRange = getFocalRange(lens);
  const focalMm = resolveFocalLength(input, focalRange, cropFactor);
  const widestAperture = resolveWidestAperture(lens, focalMm, cropFactor);
  const narrowestAperture = resolveNarrowestAperture(lens, isBuiltIn, widestAperture, cropFactor);
  const stoppedDownApertures = THIRD_STOP_SCALES.aperture.filter(
    (aperture) => aperture > widestAperture && aperture <= narrowestAperture,
  );
  return {
    sensorFormat,
    cropFactor,
    focalMm,
    focalRange,
    isLensStabilised: lens.stabilised === true,
    hasInBodyStabilisation: !isBuiltIn && body.stabilised === true,
    hasKnownAperture: (lens.maxAperture ?? lens.maxApertureTele) !== undefined,
    scales: {
      shutterS: sliceScale(THIRD_STOP_SCALES.shutterS, body.minShutterS ?? DEFAULT_MIN_SHUTTER_S, Infinity),
      aperture: [widestAperture, ...stoppedDownApertures],
      iso: sliceScale(THIRD_STOP_SCALES.iso, BASE_ISO, body.maxIso ?? ISO_CEILINGS[sensorFormat]),
    },
  };
}
