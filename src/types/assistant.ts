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
export const LIGHT_DETAILS = [
  'snowOrSand',
  'hazy',
  'lowSun',
  'sunset',
  'blueHour',
  'heavyOvercast',
  'forest',
  'dimRoom',
  'home',
  'office',
  'stage',
  'litStreet',
  'floodlitBuilding',
  'skyline',
  'moonlitLand',
  'aurora',
  'darkSky',
] as const;
export const MOTIONS = ['static', 'slow', 'fast', 'veryFast'] as const;
export const INTENTS = ['freeze', 'blur', 'shallowDoF', 'deepDoF'] as const;
export const STYLES = ['neutral', 'bright', 'moody'] as const;
export const SUPPORTS = ['handheld', 'tripod'] as const;
export const LIGHT_DIRECTIONS = ['front', 'side', 'back'] as const;
export const SOLAR_PHASES = ['day', 'golden', 'blue', 'twilight', 'night'] as const;

export const MIN_REFLECTANCE_PCT = 3;
export const MAX_REFLECTANCE_PCT = 95;

export const assistantInputsSchema = z.object({
  subject: z.enum(SUBJECTS),
  light: z.enum(LIGHTS),
  /** Ignored unless it is a detail of `light`. */
  lightDetail: z.enum(LIGHT_DETAILS).optional(),
  /** Derives the light from `sunElevationDeg` and `weather` instead of `light`. */
  isOutsideNow: z.boolean().optional(),
  motion: z.enum(MOTIONS),
  intent: z.enum(INTENTS),
  style: z.enum(STYLES),
  support: z.enum(SUPPORTS),
  bodyId: idSchema.optional(),
  lensId: idSchema.optional(),
  /** Physical focal length. Defaults to the subject's, within the range of the lens. */
  focalMm: positiveNumberSchema.optional(),
  expert: z
    .object({
      reflectancePct: z.number().min(MIN_REFLECTANCE_PCT).max(MAX_REFLECTANCE_PCT).optional(),
      lightDir: z.enum(LIGHT_DIRECTIONS).optional(),
      subjectKmh: z.number().finite().nonnegative().optional(),
    })
    .optional(),
  /** Supplies a typical elevation when `sunElevationDeg` is absent. */
  solarPhase: z.enum(SOLAR_PHASES).optional(),
  sunElevationDeg: z.number().min(-90).max(90).optional(),
  weather: weatherSnapshotSchema.optional(),
  /** Illuminated fraction of the Moon's disc. */
  moonIllumination: z.number().min(0).max(1).optional(),
  /** EV100 of a photo's exposure. Takes precedence over every other light input. */
  measuredEv100: z.number().finite().optional(),
  /** Exposure bias of that photo, which `measuredEv100` already includes. */
  measuredExpComp: z.number().finite().optional(),
  /** Histogram findings of scene analysis. */
  scene: z.object({ isBacklit: z.boolean(), hasClippedHighlights: z.boolean() }).optional(),
  /** Darkens the exposure to keep highlight detail. */
  highlightShiftEv: z.number().min(-3).max(0).optional(),
  /** Strength of the fitted ND filter. */
  ndStops: z.number().finite().nonnegative().optional(),
  /** Values fixed by the user. The remaining values balance the exposure. */
  overrides: cameraSettingsSchema.pick({ shutterS: true, aperture: true, iso: true }).partial().optional(),
});

export const assistantRequestSchema = entitySchema
  .merge(assistantInputsSchema)
  .extend({ result: cameraSettingsSchema });

export type Subject = (typeof SUBJECTS)[number];
export type Light = (typeof LIGHTS)[number];
export type LightDetail = (typeof LIGHT_DETAILS)[number];
export type Motion = (typeof MOTIONS)[number];
export type Intent = (typeof INTENTS)[number];
export type Style = (typeof STYLES)[number];
export type SolarPhase = (typeof SOLAR_PHASES)[number];
export type AssistantInputs = z.infer<typeof assistantInputsSchema>;
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
