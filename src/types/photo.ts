import { z } from 'zod/v3';

import {
  type Entity,
  entitySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  mediaKeySchema,
  positiveNumberSchema,
  ratingSchema,
} from './common';

/** In the order of EXIF MeteringMode codes 1 to 6. */
export const PHOTO_METERING_MODES = ['average', 'center', 'spot', 'multiSpot', 'matrix', 'partial'] as const;

/** The EXIF LensSpecification tag, under the field names of a gear item. */
const lensInfoSchema = z.object({
  focalMinMm: positiveNumberSchema,
  focalMaxMm: positiveNumberSchema,
  maxAperture: positiveNumberSchema.nullable(),
  maxApertureTele: positiveNumberSchema.nullable(),
});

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
    .refine((takenAt) => !Number.isNaN(Date.parse(`${takenAt}Z`)), 'Invalid date or time')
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
  lensMake: z.string().nullish(),
  lensInfo: lensInfoSchema.nullish(),
  bodySerial: z.string().nullish(),
  lensSerial: z.string().nullish(),
  flash: z.boolean().nullish(),
  ev100: z.number().finite().nullable(),
  fileName: z.string().nullish(),
  /** Detected by signature: `JPEG`, `CR3`. */
  format: z.string().optional(),
  /** Equal for copies of one file. */
  fingerprint: z.string().optional(),
  /** Upright width divided by height; absent for a format that the device cannot decode. */
  aspectRatio: positiveNumberSchema.optional(),
  /** Stored on the free tier for a session. The gallery lists such a photo only with Pro. */
  isSessionOnly: z.boolean().optional(),
  rating: ratingSchema.optional(),
  gearIds: z.array(idSchema),
  sceneLabel: z.string().optional(),
  sceneConfidence: z.number().min(0).max(1).optional(),
  narrative: z.string().optional(),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoMeteringMode = (typeof PHOTO_METERING_MODES)[number];
export type LensInfo = z.infer<typeof lensInfoSchema>;

/** A photo that was read, and may or may not be stored. */
export type PhotoDraft = Omit<Photo, Exclude<keyof Entity, 'id'>>;
