import { z } from 'zod/v3';

import { latitudeSchema, longitudeSchema, timestampSchema } from './common';

const percentageSchema = z.number().min(0).max(100);

/** A value is null where the forecast lacks it. */
export const weatherSnapshotSchema = z.object({
  time: timestampSchema,
  tempC: z.number().finite().nullable(),
  cloudCoverPct: percentageSchema.nullable(),
  precipProbPct: percentageSchema.nullable(),
  windKmh: z.number().finite().nonnegative().nullable(),
  visibilityKm: z.number().finite().nonnegative().nullable(),
  /** WMO weather interpretation code. */
  code: z.number().int().nullable(),
});

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

/** The forecast of one location. `lat` and `lon` are rounded to 2 decimals. */
export const forecastCacheSchema = z.object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  fetchedAt: timestampSchema,
  hours: z.array(weatherSnapshotSchema),
});

export type ForecastCache = z.infer<typeof forecastCacheSchema>;
