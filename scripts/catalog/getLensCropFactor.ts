import { MOUNTS } from '@/domain/catalog/mounts';

/** Crop factors of the mounts that have one sensor size. */
const CROP_FACTORS_BY_MOUNT: Readonly<Record<string, number>> = {
  [MOUNTS.MFT]: 2,
  [MOUNTS.FT]: 2,
  [MOUNTS.X]: 1.5,
  [MOUNTS.NX]: 1.5,
  [MOUNTS.EFM]: 1.6,
  [MOUNTS.CX]: 2.7,
  [MOUNTS.NXM]: 2.7,
  [MOUNTS.Q]: 5.6,
  [MOUNTS.G]: 0.79,
  [MOUNTS.XCD]: 0.79,
  'Mamiya 645': 0.62,
};

const APS_C_MARKINGS: Readonly<Record<string, RegExp>> = {
  Canon: /^(EF|RF)-S/,
  Leica: /-TL\b/,
  Nikon: /\bDX\b/,
  Pentax: /\bDA\b/,
  Samyang: /\bCS\b/,
  Sigma: /\bDC\b|^(?!.*DG).*\bDN\b/,
  Sony: /(^| )(E|DT) /,
  Tamron: /Di (II|III-A)\b/,
  Tokina: /\b(DX|CF)\b/,
  Zeiss: /^Touit/,
};

const MIRRORLESS_MOUNTS: readonly string[] = [MOUNTS.E, MOUNTS.RF, MOUNTS.Z, MOUNTS.L];

interface LensDescription {
  brand: string;
  model: string;
  mounts: readonly string[];
  /** The smallest crop factor among the cameras that Lensfun calibrated the lens on. */
  calibrationCropFactor?: number;
}

/** Returns the crop factor of the format that a lens is designed to cover. */
export function getLensCropFactor({
  brand,
  model,
  mounts,
  calibrationCropFactor = 1,
}: LensDescription): number {
  const mountCropFactors = mounts.flatMap((mount) => CROP_FACTORS_BY_MOUNT[mount] ?? []);
  if (mountCropFactors.length === mounts.length) return Math.min(...mountCropFactors);
  const marking = APS_C_MARKINGS[brand];
  if (marking?.test(model)) return brand === 'Canon' ? 1.6 : 1.5;
  // Without a naming scheme, calibration is the only evidence; SLR lenses are often calibrated on APS-C.
  const isMirrorless = mounts.some((mount) => MIRRORLESS_MOUNTS.includes(mount));
  return !marking && isMirrorless && calibrationCropFactor > 1.2 ? 1.5 : 1;
}
