import { z } from 'zod/v3';

import {
  entitySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  mediaKeySchema,
  positiveNumberSchema,
  ratingSchema,
} from './common';

export const PHOTO_METERING_MODES = ['average', 'center', 'spot', 'multiSpot', 'matrix', 'partial'] as const;

/** A metadata field is null where the file lacks it. */
export const photoSchema = entitySchema.extend({
  /** `MediaStore` key of the image; null while the file could not be stored. */
  uri: mediaKeySchema.nullable(),
  /** `MediaStore` key of the thumbnail; null for a format that the device cannot decode. */
  thumbnailKey: mediaKeySchema.nullable(),
  /** Camera local time without an offset, as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: z
    .string()
    .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/)
    .nullable(),
  shutterS: positiveNumberSchema.nullable(),
  aperture: positiveNumberSchema.nullable(),
  iso: positiveNumberSchema.nullable(),
  focalMm: positiveNumberSchema.nullable(),
  focal35Mm: positiveNumberSchema.nullable(),
  metering: z.enum(PHOTO_METERING_MODES).nullable(),
  expComp: z.number().finite().nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  exifMake: z.string().nullable(),
  exifModel: z.string().nullable(),
  exifLens: z.string().nullable(),
  ev100: z.number().finite().nullable(),
  rating: ratingSchema.optional(),
  gearIds: z.array(idSchema),
  sceneLabel: z.string().optional(),
  sceneConfidence: z.number().min(0).max(1).optional(),
  narrative: z.string().optional(),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoMeteringMode = (typeof PHOTO_METERING_MODES)[number];
