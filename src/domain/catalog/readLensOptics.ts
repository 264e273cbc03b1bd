import type { PhotoGearFields } from './gearMatch';
import { parseLensName, type LensOptics } from './parseLensName';

/** EXIF holds rationals such as 2.799999. */
export function roundToHundredth(value: number): number {
  return Math.round(value * 100) / 100;
}

function readLensInfo({ lensInfo }: PhotoGearFields): LensOptics | undefined {
  if (!lensInfo) return undefined;
  const { focalMinMm, focalMaxMm, maxAperture, maxApertureTele } = lensInfo;
  const optics: LensOptics = {
    focalMinMm: roundToHundredth(focalMinMm),
    focalMaxMm: roundToHundredth(focalMaxMm),
  };
  if (maxAperture) optics.maxAperture = roundToHundredth(maxAperture);
  if (maxApertureTele && focalMaxMm > focalMinMm) optics.maxApertureTele = roundToHundredth(maxApertureTele);
  return optics;
}

/** Returns the optics in the photo's lens name, completed from its LensInfo tag. */
export function readLensOptics(photo: PhotoGearFields): LensOptics | undefined {
  const namedOptics = parseLensName(photo.lens ?? '')?.optics;
  const taggedOptics = readLensInfo(photo);
  return namedOptics?.maxAperture || !taggedOptics ? namedOptics : { ...taggedOptics, ...namedOptics };
}
