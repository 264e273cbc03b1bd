import { z } from 'zod/v3';

import { timestampSchema } from './common';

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
