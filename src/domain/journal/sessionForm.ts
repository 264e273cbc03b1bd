import { z } from 'zod/v3';

import { t } from '@/i18n';
import type { RecordDraft } from '@/types/collections';
import { calendarDateSchema, latitudeSchema, longitudeSchema } from '@/types/common';
import type { GeoLocation } from '@/types/location';
import { MAX_SESSION_YEAR, MIN_SESSION_YEAR, sessionSchema, type Session } from '@/types/session';
import type { WeatherSnapshot } from '@/types/weather';

import { createTextField, MAX_NOTES_LENGTH } from '../input/fieldSchemas';
import type { DecimalSeparator } from '../input/parseTypedNumber';
import { formatTime } from '../time/formatTime';
import { getLocalDate, getTimestamp } from '../time/timeZone';
import { getYear } from './calendarMonth';
import { getCoordinates, mergeIds } from './sessionLinks';
import { getSessionTimeZone } from './sessionTime';
import {
  createBlankWeatherValues,
  createWeatherSchema,
  weatherValuesSchema,
  type WeatherUnits,
} from './weatherForm';

export const sessionValuesSchema = sessionSchema
  .pick({ timeZone: true, genre: true, gearIds: true, photoIds: true, sheetIds: true, notes: true })
  .extend({
    title: z.string(),
    /** `date` and `time` are local to `timeZone`. */
    date: z.string(),
    time: z.string().regex(/^\d\d:\d\d$/),
    /** True while `date` and `time` stand for the moment at which the editor opened. */
    isTimeAutomatic: z.boolean(),
    /** True until the user edits the position, so that a late position fix can still fill it in. */
    isPlaceAutomatic: z.boolean(),
    placeLabel: z.string(),
    coordinates: z.object({ lat: latitudeSchema, lon: longitudeSchema }).nullable(),
    rating: sessionSchema.shape.rating.unwrap().nullable(),
    /** `forecast` follows the time and the position; `stored` keeps the session's own snapshot. */
    weatherSource: z.enum(['forecast', 'stored', 'typed']),
    /** Blank unless `weatherSource` is `typed`. */
    typedWeather: weatherValuesSchema,
  });

export type SessionValues = z.infer<typeof sessionValuesSchema>;
type TimeValues = Pick<SessionValues, 'date' | 'time' | 'timeZone'>;

export function isSessionDate(date: string): boolean {
  const year = Number(getYear(date));
  return calendarDateSchema.safeParse(date).success && year >= MIN_SESSION_YEAR && year <= MAX_SESSION_YEAR;
}

export function createTimeValues(time: number, timeZone: string): TimeValues {
  return {
    date: getLocalDate(time, timeZone),
    time: formatTime(time, { timeZone, uses24HourClock: true }),
    timeZone,
  };
}

export function getStartAt({ date, time, timeZone }: TimeValues): number {
  return getTimestamp({ date, hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) }, timeZone);
}

function createStoredValues(session: Session): Omit<SessionValues, 'typedWeather'> {
  const { title, genre, gearIds, photoIds, sheetIds, notes, place } = session;
  return {
    ...createTimeValues(session.startAt, getSessionTimeZone(session)),
    title,
    isTimeAutomatic: false,
    isPlaceAutomatic: false,
    placeLabel: place.label,
    coordinates: getCoordinates(place),
    genre,
    gearIds,
    photoIds,
    sheetIds,
    notes,
    rating: session.rating ?? null,
    weatherSource: 'stored',
  };
}

export function createSessionValues(session: Session, units: WeatherUnits): SessionValues {
  return { ...createStoredValues(session), typedWeather: createBlankWeatherValues(units) };
}

/** Moves the session to `location`. An automatic time keeps its instant; any other keeps its clock reading. */
export function applyLocation(
  values: SessionValues,
  { label, lat, lon, timeZone }: GeoLocation,
): SessionValues {
  const timeValues = values.isTimeAutomatic ? createTimeValues(getStartAt(values), timeZone) : { timeZone };
  return { ...values, ...timeValues, placeLabel: label, coordinates: { lat, lon } };
}

/** Returns the title of a session whose title is left blank. */
export function suggestTitle({ genre, placeLabel }: Pick<SessionValues, 'genre' | 'placeLabel'>): string {
  const genreName = t(`exposure.subject.${genre}`);
  const place = placeLabel.trim();
  return place === '' ? genreName : t('journal.editor.suggestedTitle', { genre: genreName, place });
}

export function createSessionSchema(units: WeatherUnits, decimalSeparator: DecimalSeparator) {
  const yearMessage = t('journal.editor.invalidYear', { min: MIN_SESSION_YEAR, max: MAX_SESSION_YEAR });
  return sessionValuesSchema.extend({
    title: createTextField(),
    date: z.string().refine(isSessionDate, yearMessage),
    placeLabel: createTextField(),
    notes: createTextField({ maxLength: MAX_NOTES_LENGTH }),
    typedWeather: createWeatherSchema(units, decimalSeparator),
  });
}

export type ParsedSessionValues = z.output<ReturnType<typeof createSessionSchema>>;
type WeatherSources = Record<'forecast' | 'stored', WeatherSnapshot | undefined>;

export function createSessionFields(
  values: ParsedSessionValues,
  sources: WeatherSources,
): RecordDraft<'sessions'> {
  const { timeZone, genre, gearIds, photoIds, sheetIds, notes, weatherSource, typedWeather } = values;
  const startAt = getStartAt(values);
  return {
    title: values.title || suggestTitle(values),
    startAt,
    timeZone,
    place: { label: values.placeLabel, ...values.coordinates },
    genre,
    gearIds,
    photoIds,
    sheetIds,
    notes,
    rating: values.rating ?? undefined,
    weather:
      weatherSource === 'typed' ? typedWeather && { ...typedWeather, time: startAt } : sources[weatherSource],
  };
}

/** Returns the fields of `current` that differ from those of `original`. */
export function findChangedFields<Fields extends object>(original: Fields, current: Fields): Partial<Fields> {
  const names = Object.keys(current) as (keyof Fields)[];
  const changedNames = names.filter(
    (name) => JSON.stringify(original[name]) !== JSON.stringify(current[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, current[name]])) as Partial<Fields>;
}

/**
 * Returns the changes from `session` to `fields`. A field that the user left alone is absent, so it keeps its
 * seconds, its unsupported time zone, or an edit that sync delivered while the editor was open. An edited
 * list of ids also keeps the additions and removals from `session` to `latestSession`.
 */
export function findSessionChanges(
  session: Session,
  fields: RecordDraft<'sessions'>,
  latestSession: Session,
) {
  const unchangedFields = createSessionFields(
    { ...createStoredValues(session), typedWeather: undefined },
    { stored: session.weather, forecast: undefined },
  );
  const changes = findChangedFields(unchangedFields, fields);
  for (const name of ['gearIds', 'photoIds', 'sheetIds'] as const) {
    if (!changes[name]) continue;
    const removedIds = session[name].filter(
      (id) => !fields[name].includes(id) || !latestSession[name].includes(id),
    );
    changes[name] = mergeIds(fields[name], latestSession[name]).filter((id) => !removedIds.includes(id));
  }
  return changes;
}
