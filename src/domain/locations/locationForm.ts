import { z } from 'zod/v3';

import { t } from '@/i18n';
import type { GeoLocation } from '@/types/location';

import { formatCoordinates } from './formatCoordinates';
import { parseCoordinates } from './parseCoordinates';

const MAX_NAME_LENGTH = 80;
/** About 0.1 m, so that saving an unchanged form does not move the location. */
const FORM_DECIMAL_COUNT = 6;

export const locationFormSchema = z
  .object({
    label: z
      .string()
      .trim()
      .min(1, t('common.field.required'))
      .max(MAX_NAME_LENGTH, t('common.field.tooLong', { max: MAX_NAME_LENGTH })),
    coordinates: z.string().transform((text, context) => {
      const result = parseCoordinates(text);
      if ('coordinates' in result) return result.coordinates;
      context.addIssue({ code: 'custom', message: t(`locations.coordinatesError.${result.error}`) });
      return z.NEVER;
    }),
    timeZone: z.string(),
  })
  .transform(({ label, coordinates, timeZone }): GeoLocation => ({ label, ...coordinates, timeZone }));

export type LocationFormValues = z.input<typeof locationFormSchema>;

export function toLocationFormValues(location: GeoLocation): LocationFormValues {
  return {
    label: location.label,
    coordinates: formatCoordinates(location, FORM_DECIMAL_COUNT),
    timeZone: location.timeZone,
  };
}
