import { z } from 'zod/v3';

import { entitySchema, latitudeSchema, longitudeSchema } from './common';

export const MAX_MINUTES_BEFORE = 120;

export const reminderSchema = entitySchema.extend({
  phase: z.enum(['golden', 'blue']),
  edge: z.enum(['morning', 'evening']),
  minutesBefore: z.number().int().min(0).max(MAX_MINUTES_BEFORE),
  placeLabel: z.string().min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** IANA time zone in which `weekdays` apply. */
  timeZone: z.string().min(1),
  /** 0 is Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)).min(1),
  enabled: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;
