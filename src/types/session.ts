import { z } from 'zod/v3';

import { SUBJECTS } from './assistant';
import {
  entitySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  ratingSchema,
  timestampSchema,
} from './common';
import { weatherSnapshotSchema } from './weather';

/** `gearIds`, `photoIds` and `sheetIds` can name deleted records; readers skip those. */
export const sessionSchema = entitySchema.extend({
  title: z.string().min(1),
  startAt: timestampSchema,
  /** IANA time zone in which `startAt` is displayed. */
  timeZone: z.string().min(1),
  place: z.object({
    label: z.string(),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  }),
  gearIds: z.array(idSchema),
  genre: z.enum(SUBJECTS),
  weather: weatherSnapshotSchema.optional(),
  notes: z.string(),
  rating: ratingSchema.optional(),
  photoIds: z.array(idSchema),
  sheetIds: z.array(idSchema),
});

export type Session = z.infer<typeof sessionSchema>;
