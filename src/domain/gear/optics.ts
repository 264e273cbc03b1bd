import type { GearSpecification, SensorFormat } from '@/types/gear';

const DEFAULT_CROP_FACTORS: Record<Exclude<SensorFormat, 'other'>, number> = {
  FF: 1,
  'APS-C': 1.5,
  M43: 2,
  '1in': 2.7,
};

/** Returns the stated crop factor, else that of the sensor format, else 1. */
export function getCropFactor({ cropFactor, sensorFormat }: GearSpecification): number {
  return cropFactor ?? (sensorFormat && sensorFormat !== 'other' ? DEFAULT_CROP_FACTORS[sensorFormat] : 1);
}

export function hasFixedLens(body: GearSpecification): boolean {
  return body.focalMinMm !== undefined;
}

export interface FocalRange {
  minMm: number;
  maxMm: number;
}

/** Returns the physical focal range; a lens with one stated focal length is a prime. */
export function getFocalRange({ focalMinMm, focalMaxMm }: GearSpecification): FocalRange | undefined {
  const minMm = focalMinMm ?? focalMaxMm;
  return minMm === undefined ? undefined : { minMm, maxMm: focalMaxMm ?? minMm };
}

/** Share of the logarithmic zoom range after which a variable-aperture zoom is at its tele f-number. */
const TELE_APERTURE_POSITION = 0.7;

/**
 * Returns the widest f-number of `lens` at `focalMm`. Between the ends of a variable-aperture zoom this is
 * an unrounded estimate that errs towards the narrower value.
 */
export function getWidestAperture(lens: GearSpecification, focalMm: number): number | undefined {
  const { maxAperture, maxApertureTele } = lens;
  const range = getFocalRange(lens);
  if (maxAperture === undefined || maxApertureTele === undefined) return maxAperture ?? maxApertureTele;
  if (!range || range.minMm >= range.maxMm || focalMm <= range.minMm) return maxAperture;

  const zoomPosition = Math.log(focalMm / range.minMm) / Math.log(range.maxMm / range.minMm);
  if (zoomPosition >= TELE_APERTURE_POSITION) return maxApertureTele;
  return maxAperture * (maxApertureTele / maxAperture) ** (zoomPosition / TELE_APERTURE_POSITION);
}

function normalizeMount(mount: string): string {
  return mount.toLowerCase().replace(/mount|[^a-z0-9]/g, '');
}

/** An unknown mount counts as compatible. A fixed-lens body accepts no lens. */
export function isMountCompatible(body: GearSpecification, lens: GearSpecification): boolean {
  if (hasFixedLens(body)) return false;
  if (!body.mount || !lens.mount) return true;
  return normalizeMount(body.mount) === normalizeMount(lens.mount);
}
