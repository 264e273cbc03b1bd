import { z } from 'zod/v3';

import { entitySchema, latitudeSchema, longitudeSchema } from './common';

export const geoLocationSchema = z.object({
  label: z.string().min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** IANA time zone name. */
  timeZone: z.string().min(1),
});

export const savedLocationSchema = entitySchema.merge(geoLocationSchema);

/** The location that Home shows. It is local to the device and is not synced. */
export const locationSelectionSchema = z.object({
  location: geoLocationSchema.nullable(),
  /** While true, the device position replaces `location`. */
  followsDevice: z.boolean(),
  /** The saved location that `location` was copied from. */
  savedLocationId: z.string().nullable(),
});

export type LocationSelection = z.infer<typeof locationSelectionSchema>;
export type GeoLocation = z.infer<typeof geoLocationSchema>;
export type SavedLocation = z.infer<typeof savedLocationSchema>;
