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

export const MIN_SESSION_YEAR = 1800;
export const MAX_SESSION_YEAR = 2999;

/** `gearIds`, `photoIds` and `sheetIds` can name deleted records; readers skip those. */
export const sessionSchema = entitySchema.extend({
  title: z.string().min(1),
  // One spare year at each end admits every time zone. Calendar formatting requires four-digit years.
  startAt: timestampSchema.min(Date.UTC(MIN_SESSION_YEAR - 1, 0)).max(Date.UTC(MAX_SESSION_YEAR + 2, 0)),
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

/** The records to link to a session. */
export type SessionLinks = Pick<Session, 'photoIds' | 'sheetIds'>;
