import type { GearSpecification } from '@/types/gear';

import { findTamronCode, getLensSignature, isGenericLensName, mentionsBrand } from './lensSignature';
import { parseLensName, type LensOptics, type ParsedLensName } from './parseLensName';

interface NamedLens extends GearSpecification {
  brand: string;
  model: string;
  exifNames?: readonly string[];
}

/** Cameras encode f/1.2 as 1.2 or 1.24, and f/6.3 as 6.35. The closest distinct values are 6 % apart. */
const APERTURE_TOLERANCE = 0.04;

function isSameAperture(left: number | undefined, right: number | undefined): boolean {
  return left === undefined || right === undefined || Math.abs(left / right - 1) <= APERTURE_TOLERANCE;
}

/** An aperture that either side lacks does not count as a difference. */
export function hasSameOptics(lens: GearSpecification, optics: LensOptics): boolean {
  return (
    lens.focalMinMm === optics.focalMinMm &&
    (lens.focalMaxMm ?? lens.focalMinMm) === optics.focalMaxMm &&
    isSameAperture(lens.maxAperture, optics.maxAperture) &&
    isSameAperture(lens.maxApertureTele, optics.maxApertureTele)
  );
}

function isSameName(name: ParsedLensName, knownName: ParsedLensName, brand: string): boolean {
  const tamronCode = brand === 'Tamron' ? findTamronCode(name) : undefined;
  const knownTamronCode = tamronCode && findTamronCode(knownName);
  if (knownTamronCode) return tamronCode === knownTamronCode;
  return getLensSignature(name, brand) === getLensSignature(knownName, brand);
}

/** Returns true if `name` denotes `lens` and no other version of it. */
export function isLensNamed(lens: NamedLens, name: ParsedLensName): boolean {
  // Without its brand, a name needs a distinguishing word: `E 23mm F1.4` could be any maker's lens.
  const isDistinctive = !isGenericLensName(name) && getLensSignature(name, lens.brand) !== '';
  if (!isDistinctive && !mentionsBrand(name, lens.brand)) return false;
  return [lens.model, ...(lens.exifNames ?? [])].some((text) => {
    const knownName = parseLensName(text);
    return (
      knownName && hasSameOptics(knownName.optics, name.optics) && isSameName(name, knownName, lens.brand)
    );
  });
}
