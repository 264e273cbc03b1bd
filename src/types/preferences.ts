import { z } from 'zod/v3';

export const THEME_PREFERENCES = ['system', 'light', 'dark', 'night'] as const;

export const preferencesSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  /** Applies to speeds too. */
  distanceUnit: z.enum(['metric', 'imperial']),
  uses24HourClock: z.boolean(),
  /** Currency of new gear. */
  currency: z.string(),
  /** Name on the insurance report. */
  ownerName: z.string(),
  hasSeenIntroduction: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
