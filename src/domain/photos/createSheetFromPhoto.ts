import type { RecordDraft } from '@/types/collections';
import type { PhotoDraft, PhotoMeteringMode } from '@/types/photo';
import type { MeteringMode } from '@/types/sheet';

const SHEET_METERING_MODES: Record<PhotoMeteringMode, MeteringMode> = {
  average: 'matrix',
  matrix: 'matrix',
  center: 'center',
  spot: 'spot',
  multiSpot: 'spot',
  partial: 'spot',
};

/** A setting that the photo lacks stays null. EXIF has no standard tag for autofocus mode or colour temperature. */
export function createSheetFromPhoto(photo: PhotoDraft, name: string): RecordDraft<'sheets'> {
  return {
    name,
    shutterS: photo.shutterS,
    aperture: photo.aperture,
    iso: photo.iso === null ? null : Math.round(photo.iso),
    metering: photo.metering && SHEET_METERING_MODES[photo.metering],
    afMode: null,
    whiteBalanceK: null,
    // Cameras record 1/3 EV as 0.3 or 0.33; sixths also cover those that step in halves.
    expComp: photo.expComp === null ? null : Math.round(photo.expComp * 6) / 6 + 0,
    sourcePhotoId: photo.id,
  };
}

export function hasCameraSettings({ shutterS, aperture, iso }: PhotoDraft): boolean {
  return shutterS !== null || aperture !== null || iso !== null;
}
