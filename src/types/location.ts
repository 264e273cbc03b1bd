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

export type GeoLocation = z.infer<typeof geoLocationSchema>;
export type SavedLocation = z.infer<typeof savedLocationSchema>;
