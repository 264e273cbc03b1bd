import { z } from 'zod/v3';

import type { WeatherSnapshot } from '@/types/weather';

import { createNumberField } from '../input/fieldSchemas';
import { formatDecimalInput, type DecimalSeparator } from '../input/parseTypedNumber';
import { convertFromCelsius, convertFromKm, convertToCelsius, convertToKm } from '../units/units';

const MIN_TEMP_C = -90;
const MAX_TEMP_C = 60;
const MAX_WIND_KMH = 400;
const MAX_VISIBILITY_KM = 500;

/** The weather as typed text. It names its units, so that a draft survives a change of the preferences. */
export const weatherValuesSchema = z.object({
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  distanceUnit: z.enum(['metric', 'imperial']),
  code: z.number().int().nullable(),
  temperature: z.string(),
  cloudCover: z.string(),
  precipitation: z.string(),
  wind: z.string(),
  visibility: z.string(),
});

type WeatherValues = z.infer<typeof weatherValuesSchema>;
export type WeatherUnits = Pick<WeatherValues, 'temperatureUnit' | 'distanceUnit'>;
type WeatherReadings = Omit<WeatherSnapshot, 'time'>;

function mapValue(value: number | null | undefined, convert: (value: number) => number): number | null {
  return value === null || value === undefined ? null : convert(value);
}

export function createBlankWeatherValues(units: WeatherUnits): WeatherValues {
  return createWeatherValues(undefined, units, '.');
}

export function createWeatherValues(
  weather: WeatherSnapshot | undefined,
  { temperatureUnit, distanceUnit }: WeatherUnits,
  decimalSeparator: DecimalSeparator,
): WeatherValues {
  const formatValue = (value: number | null | undefined) =>
    formatDecimalInput(
      mapValue(value, (number) => Math.round(number * 10) / 10),
      decimalSeparator,
    );
  const convertDistance = (valueKm: number) => convertFromKm(valueKm, distanceUnit);
  return {
    temperatureUnit,
    distanceUnit,
    code: weather?.code ?? null,
    temperature: formatValue(mapValue(weather?.tempC, (tempC) => convertFromCelsius(tempC, temperatureUnit))),
    cloudCover: formatValue(weather?.cloudCoverPct),
    precipitation: formatValue(weather?.precipProbPct),
    wind: formatValue(mapValue(weather?.windKmh, convertDistance)),
    visibility: formatValue(mapValue(weather?.visibilityKm, convertDistance)),
  };
}

/** Parses `WeatherValues` into metric readings, or into undefined when every field is blank. */
export function createWeatherSchema(
  { temperatureUnit, distanceUnit }: WeatherUnits,
  decimalSeparator: DecimalSeparator,
) {
  const createField = (min: number, max: number, example: string) =>
    createNumberField({ decimalSeparator, min: Math.floor(min), max: Math.ceil(max), example });
  const convertDistance = (value: number) => convertToKm(value, distanceUnit);
  return weatherValuesSchema
    .extend({
      temperature: createField(
        convertFromCelsius(MIN_TEMP_C, temperatureUnit),
        convertFromCelsius(MAX_TEMP_C, temperatureUnit),
        '18',
      ),
      cloudCover: createField(0, 100, '40'),
      precipitation: createField(0, 100, '10'),
      wind: createField(0, convertFromKm(MAX_WIND_KMH, distanceUnit), '12'),
      visibility: createField(0, convertFromKm(MAX_VISIBILITY_KM, distanceUnit), '20'),
    })
    .transform((fields): WeatherReadings | undefined => {
      const readings = {
        code: fields.code,
        tempC: mapValue(fields.temperature, (value) => convertToCelsius(value, temperatureUnit)),
        cloudCoverPct: fields.cloudCover ?? null,
        precipProbPct: fields.precipitation ?? null,
        windKmh: mapValue(fields.wind, convertDistance),
        visibilityKm: mapValue(fields.visibility, convertDistance),
      };
      return Object.values(readings).some((value) => value !== null) ? readings : undefined;
    });
}
