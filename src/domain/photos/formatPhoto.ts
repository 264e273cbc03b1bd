import type { PhotoDraft } from '@/types/photo';

import { normalizeBrand, removeBrandPrefix } from '../catalog/bodyNames';
import { formatApertureRange, formatFocalRange } from '../gear/gearNames';
import { formatDate } from '../time/formatDate';
import { formatTime } from '../time/formatTime';

/** `NIKON CORPORATION` and `NIKON Z 8` give `Nikon Z 8`. */
export function formatExifCamera({ exifMake, exifModel }: PhotoDraft): string | null {
  const brand = normalizeBrand(exifMake ?? '', exifModel ?? '');
  const model = brand ? removeBrandPrefix(exifModel ?? '', brand) : (exifModel ?? '');
  return `${brand} ${model}`.trim() || null;
}

/** Without a name, builds one from the lens specification: `70–200mm f/2.8`. */
export function formatExifLens({ exifLens, lensInfo }: PhotoDraft): string | null {
  if (exifLens !== null || !lensInfo) return exifLens;
  const roundAperture = (aperture: number | null) => (aperture ? Number(aperture.toFixed(2)) : undefined);
  const apertureRange = formatApertureRange({
    maxAperture: roundAperture(lensInfo.maxAperture),
    maxApertureTele: roundAperture(lensInfo.maxApertureTele),
  });
  const focalRange = formatFocalRange({ focalMinMm: lensInfo.focalMinMm, focalMaxMm: lensInfo.focalMaxMm });
  return `${focalRange}mm ${apertureRange ?? ''}`.trim();
}

export function formatFocalLength(focalMm: number): string {
  return `${Number(focalMm.toFixed(1))} mm`;
}

export function formatTakenDate(takenAt: string): string {
  return formatDate(takenAt.slice(0, 'YYYY-MM-DD'.length));
}

/** Parsing and formatting both in UTC keeps the camera's clock reading, whatever the phone's time zone. */
export function formatTakenAt(takenAt: string, uses24HourClock: boolean): string {
  const time = formatTime(Date.parse(`${takenAt}Z`), { timeZone: 'UTC', uses24HourClock });
  return `${formatTakenDate(takenAt)}, ${time}`;
}
