import { z } from 'zod/v3';

import { type WeatherSnapshot, weatherSnapshotSchema } from '@/types/weather';

const METRES_PER_KM = 1000;

/** A weather model that lacks a variable omits its series or fills it with null. */
const seriesSchema = z.array(z.number().nullable()).optional();

const variablesSchema = z.object({
  temperature_2m: seriesSchema,
  cloud_cover: seriesSchema,
  precipitation_probability: seriesSchema,
  wind_speed_10m: seriesSchema,
  visibility: seriesSchema,
  weather_code: seriesSchema,
});

export const HOURLY_VARIABLES = Object.keys(variablesSchema.shape);

const responseSchema = z.object({
  hourly: variablesSchema
    .extend({ time: z.array(z.number().int()).min(1) })
    .refine(
      (hourly) => Object.values(hourly).every((series) => series.length === hourly.time.length),
      'every hourly series must have the length of hourly.time',
    ),
});

/** Returns null for a missing or out-of-range `value`, so that one bad value does not discard the forecast. */
function readField(field: Exclude<keyof WeatherSnapshot, 'time'>, value: number | null | undefined) {
  return weatherSnapshotSchema.shape[field].safeParse(value).data ?? null;
}

/** Converts an Open-Meteo body that was requested with `timeformat=unixtime`. Throws on any other text. */
export function parseForecastResponse(body: string): WeatherSnapshot[] {
  const { hourly } = responseSchema.parse(JSON.parse(body));
  return hourly.time.map((timeS, index) => {
    const visibilityM = readField('visibilityKm', hourly.visibility?.[index]);
    return {
      time: timeS * 1000,
      tempC: readField('tempC', hourly.temperature_2m?.[index]),
      cloudCoverPct: readField('cloudCoverPct', hourly.cloud_cover?.[index]),
      precipProbPct: readField('precipProbPct', hourly.precipitation_probability?.[index]),
      windKmh: readField('windKmh', hourly.wind_speed_10m?.[index]),
      visibilityKm: visibilityM === null ? null : visibilityM / METRES_PER_KM,
      code: readField('code', hourly.weather_code?.[index]),
    };
  });
}
