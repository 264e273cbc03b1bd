import type { CatalogEntry } from '@/types/catalog';

import { getBrandFamily } from './bodyNames';
import type { BodyDescription, PhotoGearFields } from './gearMatch';

const MAX_CANDIDATE_COUNT = 12;
const FOCAL_TOLERANCE_MM = 0.5;
/** APEX rounding records f/1.8 as f/1.75 or so. */
const APERTURE_TOLERANCE = 1.05;

/** Returns true if `lens` can reach the photo's focal length and aperture. */
export function canTakePhoto(lens: CatalogEntry, { focalMm, aperture }: PhotoGearFields): boolean {
  const { focalMinMm = 0, focalMaxMm = focalMinMm, maxAperture = 0, maxApertureTele = maxAperture } = lens;
  if (!focalMm) return false;
  if (focalMm < focalMinMm - FOCAL_TOLERANCE_MM || focalMm > focalMaxMm + FOCAL_TOLERANCE_MM) return false;
  const widestAperture = focalMm >= focalMaxMm ? maxApertureTele : maxAperture;
  return !aperture || aperture * APERTURE_TOLERANCE >= widestAperture;
}

/** Returns the likeliest of `lenses` for a body: its maker's own, then those made for its format. */
export function rankLensCandidates(lenses: readonly CatalogEntry[], body: BodyDescription): CatalogEntry[] {
  const bodyFamily = getBrandFamily(body.brand ?? '');
  const getRank = (lens: CatalogEntry) =>
    2 * Number(getBrandFamily(lens.brand) !== bodyFamily) + Number(lens.sensorFormat !== body.sensorFormat);
  return [...lenses].sort((left, right) => getRank(left) - getRank(right)).slice(0, MAX_CANDIDATE_COUNT);
}
