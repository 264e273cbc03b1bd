import type { GearSpecification } from '@/types/gear';

import type { PhotoGearFields } from './gearMatch';
import { getSensorFormat } from './getSensorFormat';
import { readLensOptics, roundToHundredth } from './readLensOptics';

/** The catalogue lists the interchangeable-lens bodies with smaller sensors (Nikon 1, Pentax Q). */
const MAX_SYSTEM_CROP_FACTOR = 2.5;
const MIN_SYSTEM_FOCAL_MM = 6;

const PHONE_MAKES =
  /^(apple|google|huawei|honor|xiaomi|redmi|oneplus|oppo|vivo|realme|motorola|nokia|hmd|htc|lge?|asus|nothing|dji|gopro)\b/i;
const PHONE_MODELS = /^(SM-|GT-|Galaxy [^N]|Galaxy Note|XQ-|Xperia|L\dD-)/i;
const COMPACT_MODELS =
  /PowerShot|IXUS|IXY|Coolpix|FinePix|DiMAGE|Optio|\b(DSC|TG|WG|EX)-|\bDM?C-(FZ|LX|TZ|ZS)|\bX100|\bGR\b|\bQ\d|-Lux/i;

/** Returns true for a phone's own lens name: `iPhone 15 Pro back triple camera 6.765mm f/1.78`. */
function isPhoneLensName(lensName: string | null | undefined): boolean {
  return /\b(back|front|rear)\b.*\bcamera\b/i.test(lensName ?? '');
}

function measureCropFactor({ focalMm, focal35Mm }: PhotoGearFields): number | undefined {
  return focalMm && focal35Mm ? Math.round((focal35Mm / focalMm) * 10) / 10 || undefined : undefined;
}

function isPhone({ make, model, lens }: PhotoGearFields): boolean {
  return PHONE_MAKES.test(make ?? '') || PHONE_MODELS.test(model ?? '') || isPhoneLensName(lens);
}

/** Decides from the metadata alone whether a body that the catalogue lacks has a built-in lens. */
export function hasBuiltInLens(photo: PhotoGearFields): boolean {
  return (
    isPhone(photo) ||
    COMPACT_MODELS.test(photo.model ?? '') ||
    (measureCropFactor(photo) ?? 1) > MAX_SYSTEM_CROP_FACTOR ||
    (!photo.lens && (photo.focalMm ?? Infinity) < MIN_SYSTEM_FOCAL_MM)
  );
}

/** A phone's lens range spans several camera modules, so only the module that took the photo is used. */
function describeBuiltInLens(photo: PhotoGearFields): GearSpecification {
  const optics = readLensOptics(photo);
  if (optics && !isPhone(photo)) return optics;
  if (!photo.focalMm) return {};
  const focalMm = roundToHundredth(photo.focalMm);
  const maxAperture = isPhone(photo) && photo.aperture ? roundToHundredth(photo.aperture) : undefined;
  return { focalMinMm: focalMm, focalMaxMm: focalMm, maxAperture };
}

/** Returns what a photo reveals about a body that the catalogue lacks. */
export function describeUnknownBody(photo: PhotoGearFields): GearSpecification {
  const cropFactor = measureCropFactor(photo);
  return {
    ...(cropFactor ? { cropFactor, sensorFormat: getSensorFormat(cropFactor) } : {}),
    ...(hasBuiltInLens(photo) ? describeBuiltInLens(photo) : {}),
  };
}
