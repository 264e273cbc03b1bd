import type { LensInfo, PhotoMeteringMode } from '@/types/photo';

export const PHOTO_FORMATS = [
  'JPEG',
  'HEIF',
  'AVIF',
  'PNG',
  'WebP',
  'TIFF',
  'DNG',
  'CR2',
  'CR3',
  'NEF',
  'ARW',
  'RAF',
  'ORF',
  'RW2',
  'PEF',
] as const;

export type PhotoFormat = (typeof PHOTO_FORMATS)[number];

/** A field is null where the photo lacks it or holds a placeholder. */
export interface PhotoMetadata {
  format: PhotoFormat;
  /** The file ends inside its metadata, so a null field may have had a value. */
  isTruncated: boolean;
  make: string | null;
  model: string | null;
  /** The name that the camera wrote; see `lensInfo` where it wrote none. */
  lens: string | null;
  lensMake: string | null;
  lensInfo: LensInfo | null;
  bodySerial: string | null;
  lensSerial: string | null;
  shutterS: number | null;
  aperture: number | null;
  iso: number | null;
  focalMm: number | null;
  focal35Mm: number | null;
  metering: PhotoMeteringMode | null;
  expComp: number | null;
  /** Whether the flash fired. */
  flash: boolean | null;
  /** EXIF orientation, 1 to 8. */
  orientation: number | null;
  /** Camera local time without an offset, as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: string | null;
  lat: number | null;
  lon: number | null;
}
