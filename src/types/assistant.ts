import { z } from 'zod/v3';

import { entitySchema, idSchema, positiveNumberSchema } from './common';
import { cameraSettingsSchema } from './sheet';
import { weatherSnapshotSchema } from './weather';

/** Assistant subjects, which are also the session genres. */
export const SUBJECTS = [
  'portrait',
  'landscape',
  'wildlife',
  'sport',
  'street',
  'architecture',
  'macro',
  'event',
  'food',
  'water',
  'nightSky',
  'moon',
] as const;
export const LIGHTS = ['sun', 'overcast', 'shade', 'indoor', 'night', 'moon'] as const;
export const MOTIONS = ['static', 'slow', 'fast', 'veryFast'] as const;
export const INTENTS = ['freeze', 'blur', 'shallowDoF', 'deepDoF'] as const;
export const STYLES = ['neutral', 'bright', 'moody'] as const;
export const SUPPORTS = ['handheld', 'tripod'] as const;
export const LIGHT_DIRECTIONS = ['front', 'side', 'back'] as const;
export const SOLAR_PHASES = ['day', 'golden', 'blue', 'twilight', 'night'] as const;

export const assistantInputsSchema = z.object({
  subject: z.enum(SUBJECTS),
  light: z.enum(LIGHTS),
  motion: z.enum(MOTIONS),
  intent: z.enum(INTENTS),
  style: z.enum(STYLES),
  support: z.enum(SUPPORTS),
  bodyId: idSchema.optional(),
  lensId: idSchema.optional(),
  focalMm: positiveNumberSchema.optional(),
  expert: z
    .object({
      reflectancePct: z.number().min(3).max(95).optional(),
      lightDir: z.enum(LIGHT_DIRECTIONS).optional(),
      subjectKmh: z.number().finite().nonnegative().optional(),
    })
    .optional(),
  solarPhase: z.enum(SOLAR_PHASES).optional(),
  sunElevationDeg: z.number().min(-90).max(90).optional(),
  weather: weatherSnapshotSchema.optional(),
  measuredEv100: z.number().finite().optional(),
});

export const assistantRequestSchema = entitySchema
  .merge(assistantInputsSchema)
  .extend({ result: cameraSettingsSchema });

export type Subject = (typeof SUBJECTS)[number];
export type SolarPhase = (typeof SOLAR_PHASES)[number];
export type AssistantInputs = z.infer<typeof assistantInputsSchema>;
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
