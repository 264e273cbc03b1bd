import { z } from 'zod/v3';

import { t } from '@/i18n';
import { type GeoLocation, geoLocationSchema } from '@/types/location';
import { reminderSchema } from '@/types/reminder';

import { getReminderLocation, type ReminderRule } from './reminderOccurrences';

export const reminderFormSchema = reminderSchema
  .pick({ phase: true, edge: true, minutesBefore: true })
  .extend({
    weekdays: z.array(z.number()).min(1, t('reminders.weekdays.required')),
    location: geoLocationSchema.nullable().transform((location, context) => {
      if (location) return location;
      context.addIssue({ code: 'custom', message: t('reminders.location.required') });
      return z.NEVER;
    }),
  })
  .transform(({ location: { label, ...position }, ...timing }): ReminderRule => ({
    ...timing,
    ...position,
    placeLabel: label,
  }));

export type ReminderFormValues = z.input<typeof reminderFormSchema>;

/** The route parameters of a new reminder. */
export const reminderPresetSchema = reminderSchema
  .pick({ phase: true, edge: true })
  .extend({ weekday: z.coerce.number().pipe(reminderSchema.shape.weekdays.element) })
  .partial();

export type ReminderPreset = z.output<typeof reminderPresetSchema>;

export function createReminderFormValues(
  location: GeoLocation | null,
  { phase = 'golden', edge = 'evening', weekday }: ReminderPreset = {},
): ReminderFormValues {
  const weekdays = weekday === undefined ? [0, 1, 2, 3, 4, 5, 6] : [weekday];
  return { phase, edge, minutesBefore: 30, weekdays, location };
}

export function toReminderFormValues(rule: ReminderRule): ReminderFormValues {
  const { phase, edge, minutesBefore, weekdays } = rule;
  return { phase, edge, minutesBefore, weekdays, location: getReminderLocation(rule) };
}
