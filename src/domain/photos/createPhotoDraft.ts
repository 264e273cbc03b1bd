import type { PhotoDraft } from '@/types/photo';

import { computeEv100 } from '../exposure/computeEv100';
import type { PhotoMetadata } from '../metadata/photoMetadata';

type FileIdentity = Pick<PhotoDraft, 'id' | 'fileName' | 'fingerprint'>;

/** Returns a photo without stored files, rating or linked gear. */
export function createPhotoDraft(metadata: PhotoMetadata, identity: FileIdentity): PhotoDraft {
  const { shutterS, aperture, iso } = metadata;
  const hasExposure = shutterS !== null && aperture !== null && iso !== null;
  return {
    ...identity,
    uri: null,
    thumbnailKey: null,
    format: metadata.format,
    takenAt: metadata.takenAt,
    shutterS,
    aperture,
    iso,
    ev100: hasExposure ? computeEv100({ shutterS, aperture, iso }) : null,
    focalMm: metadata.focalMm,
    focal35Mm: metadata.focal35Mm,
    metering: metadata.metering,
    expComp: metadata.expComp,
    flash: metadata.flash,
    lat: metadata.lat,
    lon: metadata.lon,
    exifMake: metadata.make,
    exifModel: metadata.model,
    exifLens: metadata.lens,
    lensMake: metadata.lensMake,
    lensInfo: metadata.lensInfo,
    bodySerial: metadata.bodySerial,
    lensSerial: metadata.lensSerial,
    gearIds: [],
  };
}
